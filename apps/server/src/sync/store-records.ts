import {
  areRecordsEqual,
  hasReservedIdConflict,
  MAX_ENTRIES_PER_ACCOUNT,
  mergeRecords,
  type SyncRecord,
  type SyncRejection,
} from '@pressure-log/core/sync';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { accounts, type AccountRow } from '../database/schema/accounts';
import { findRecords, writeRecords, type VersionedRecord } from './record-tables';

type RecordCounts = AccountRow['recordCounts'];
type RejectionReason = Omit<SyncRejection, 'index'>;

/** Bounds the storage of one account. The location limit of a tier is applied when alerts are planned. */
export const RECORD_LIMITS: RecordCounts = {
  entry: MAX_ENTRIES_PER_ACCOUNT,
  location: 100,
  tombstone: 10 * MAX_ENTRIES_PER_ACCOUNT,
};

interface StoreResult {
  /** The stored state of each accepted record, changed or not, in version order. */
  acceptedRecords: VersionedRecord[];
  rejectionReasons: Map<SyncRecord, RejectionReason>;
  syncVersion: number;
}

function hasTypeConflict(record: SyncRecord, stored: SyncRecord | undefined): boolean {
  if (hasReservedIdConflict(record)) return true;
  return (
    stored !== undefined && stored.type !== record.type && stored.type !== 'tombstone' && record.type !== 'tombstone'
  );
}

/** Merges `records` into `account`, which must be locked. Only a record that changes gets a new version. */
export async function storeRecords(
  transaction: Transaction,
  account: AccountRow,
  records: SyncRecord[],
  limits: RecordCounts,
): Promise<StoreResult> {
  const storedRecords = await findRecords(
    transaction,
    account.id,
    records.map((record) => record.id),
  );
  const storedById = new Map(storedRecords.map((stored) => [stored.record.id, stored]));
  const acceptedById = new Map<string, VersionedRecord>();
  const rejectionReasons = new Map<SyncRecord, RejectionReason>();
  const recordCounts = { entry: 0, location: 0, settings: 0, tombstone: 0, ...account.recordCounts };
  let { syncVersion } = account;

  function findRejectionReason(record: SyncRecord, stored: SyncRecord | undefined): RejectionReason | null {
    if (record.type === 'entry' && !account.consentGiven) {
      return { code: 'consent_required', message: 'The account has not consented to storing entries' };
    }
    if (hasTypeConflict(record, stored)) {
      return { code: 'invalid_record', message: `id: Not available to a record of type "${record.type}"` };
    }
    const limit = limits[record.type] ?? Infinity;
    if (stored === undefined && recordCounts[record.type] >= limit) {
      return { code: 'limit_exceeded', message: `An account holds at most ${limit} records of type "${record.type}"` };
    }
    return null;
  }

  for (const record of records) {
    const stored = acceptedById.get(record.id) ?? storedById.get(record.id);
    const rejectionReason = findRejectionReason(record, stored?.record);
    if (rejectionReason !== null) {
      rejectionReasons.set(record, rejectionReason);
      continue;
    }
    const merged = stored === undefined ? record : mergeRecords(stored.record, record);
    if (stored !== undefined) recordCounts[stored.record.type] -= 1;
    recordCounts[merged.type] += 1;
    const isUnchanged = stored !== undefined && areRecordsEqual(stored.record, merged);
    acceptedById.set(record.id, isUnchanged ? stored : { record: merged, version: ++syncVersion });
  }

  const acceptedRecords = [...acceptedById.values()].sort((first, second) => first.version - second.version);
  if (syncVersion > account.syncVersion) {
    const changes = acceptedRecords.filter(({ version }) => version > account.syncVersion);
    await writeRecords(transaction, account.id, changes);
    await transaction.update(accounts).set({ syncVersion, recordCounts }).where(eq(accounts.id, account.id));
  }
  return { acceptedRecords, rejectionReasons, syncVersion };
}
