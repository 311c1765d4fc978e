import { resolveRecordId } from '@pressure-log/core/imports';
import {
  areRecordsEqual,
  MAX_SYNC_BODY_BYTES,
  mergeRecords,
  SYNC_PAGE_RECORD_COUNT,
  type SyncRecord,
  type SyncResponse,
} from '@pressure-log/core/sync';
import type { RecordStore, StoredRecord } from '../storage/record-store';
import type { StoredSession } from './stored-session';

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

export function isUploadAllowed(
  { record, deletedType, isAnonymousOnly }: StoredRecord,
  session: StoredSession,
): boolean {
  const hasConsent = session.consentGiven && !session.isConsentPending;
  if (record.type === 'entry') return hasConsent;
  if (record.type !== 'tombstone' || deletedType === 'location') return true;
  if (isAnonymousOnly && session.email !== null) return false;
  // The tombstone of an entry discloses that the entry existed, so it goes only to an account that stores entries.
  return hasConsent || session.isConsentUnconfirmed;
}

/** Whether a restore or an import has recreated the deleted record under a new ID. */
function hasSuccessor(store: RecordStore, deletedId: string): boolean {
  const findRecord = (id: string): SyncRecord | undefined => store.findItem(id)?.record;
  return findRecord(resolveRecordId(deletedId, findRecord)) !== undefined;
}

/** Returns the items that change when the server's records are merged in. An item that the server lacks stays pending. */
export function prepareMergedItems(store: RecordStore, { records, account }: SyncResponse): StoredRecord[] {
  return records.flatMap((serverRecord) => {
    const local = store.findItem(serverRecord.id);
    const isAnonymous = account.email === null;
    // The server does not store the scope of a tombstone, so after a reinstall the narrower one is assumed.
    const isAnonymousOnly = local === undefined ? serverRecord.type === 'tombstone' : local.isAnonymousOnly;
    const scope = isAnonymous && isAnonymousOnly && { isAnonymousOnly };
    if (local === undefined) return { record: serverRecord, pendingSync: false, ...scope };
    if (areRecordsEqual(local.record, serverRecord)) {
      return local.pendingSync ? { record: local.record, pendingSync: false, ...scope } : [];
    }
    if (isAnonymousOnly && !isAnonymous && !hasSuccessor(store, serverRecord.id)) {
      return { record: serverRecord, pendingSync: false };
    }
    const record = mergeRecords(serverRecord, local.record);
    return { record, pendingSync: !areRecordsEqual(record, serverRecord), ...scope };
  });
}
