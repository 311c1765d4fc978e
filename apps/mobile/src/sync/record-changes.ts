import {
  areRecordsEqual,
  MAX_SYNC_BODY_BYTES,
  mergeRecords,
  SYNC_PAGE_RECORD_COUNT,
  type SyncRecord,
} from '@pressure-log/core/sync';
import type { RecordStore, StoredRecord } from '../storage/record-store';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the fourth part is a margin for the rest of the body. */
const MAX_PAGE_CODE_UNITS = MAX_SYNC_BODY_BYTES / 4;

/** Returns the first pending records that `canUpload` accepts and that fit one request. */
export function selectUploadPage(
  items: readonly StoredRecord[],
  canUpload: (item: StoredRecord) => boolean,
): SyncRecord[] {
  const page: SyncRecord[] = [];
  let codeUnitCount = 0;
  for (const item of items) {
    if (!item.pendingSync || !canUpload(item)) continue;
    codeUnitCount += JSON.stringify(item.record).length;
    if (page.length === SYNC_PAGE_RECORD_COUNT || codeUnitCount > MAX_PAGE_CODE_UNITS) break;
    page.push(item.record);
  }
  return page;
}

/** The tombstone of an entry needs consent too, because it discloses that the entry existed. */
export function requiresConsent({ record, deletedType }: StoredRecord): boolean {
  return record.type === 'tombstone' ? deletedType !== 'location' : record.type === 'entry';
}

/** Returns the items that change when the server's records are merged in. An item that the server lacks stays pending. */
export function prepareMergedItems(store: RecordStore, serverRecords: readonly SyncRecord[]): StoredRecord[] {
  return serverRecords.flatMap((serverRecord) => {
    const local = store.findItem(serverRecord.id);
    if (local === undefined) return { record: serverRecord, pendingSync: false };
    if (areRecordsEqual(local.record, serverRecord)) {
      return local.pendingSync ? { record: local.record, pendingSync: false } : [];
    }
    const record = mergeRecords(serverRecord, local.record);
    return { record, pendingSync: !areRecordsEqual(record, serverRecord) };
  });
}
