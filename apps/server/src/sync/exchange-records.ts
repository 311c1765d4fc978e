import { MAX_DOSES_PER_ENTRY } from '@pressure-log/core/entries';
import {
  SYNC_PAGE_RECORD_COUNT,
  syncRecordSchema,
  type SyncCursor,
  type SyncRejection,
  type SyncRequest,
  type SyncResponse,
} from '@pressure-log/core/sync';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createUnauthorizedError, lockAccount, toAccountState, type Caller } from '../accounts';
import { sessions } from '../database/schema/accounts';
import type { BaseDependencies } from '../feature';
import { listChangedRecords } from './record-tables';
import { RECORD_LIMITS, storeRecords } from './store-records';

/** `doses` is the longest array of any record. */
const MAX_ARRAY_LENGTH = MAX_DOSES_PER_ENTRY;

function hasBoundedArrays(record: unknown): boolean {
  const fieldValues = Object.values((record as { fields?: object } | null)?.fields ?? {});
  return fieldValues.every((value) => !Array.isArray(value) || value.length <= MAX_ARRAY_LENGTH);
}

/** Zod reports every item of an array before it checks the length: 2 MB of invalid items are 2 million issues. */
const pushedRecordSchema = z
  .unknown()
  .refine(hasBoundedArrays, { path: ['fields'], error: `Expected arrays of at most ${MAX_ARRAY_LENGTH} items` })
  .pipe(syncRecordSchema);

/** Returns the cursor to pull from: `requested` if this database has issued it to the phone, otherwise version 0. */
function resolveCursor(requested: SyncCursor | null, highestIssued: SyncCursor): SyncCursor {
  if (requested?.epoch !== highestIssued.epoch) return { epoch: highestIssued.epoch, version: 0 };
  // The database was restored from a backup. The new epoch keeps `requested` invalid even if this reply is lost.
  if (requested.version > highestIssued.version) return { epoch: crypto.randomUUID(), version: 0 };
  return requested;
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue!.path.join('.') || 'record'}: ${issue!.message}`;
}

/** Stores the pushed records and reads the next page of changes, in one transaction. */
export function exchangeRecords(
  { database, clock }: BaseDependencies,
  caller: Caller,
  request: SyncRequest,
): Promise<SyncResponse> {
  const parseResults = request.records.map((record) => pushedRecordSchema.safeParse(record));
  const validRecords = parseResults.flatMap((result) => result.data ?? []);

  return database.transaction(async (transaction) => {
    const account = await lockAccount(transaction, caller.accountId);
    const isCallerSession = eq(sessions.id, caller.sessionId);
    const [highestIssued] = await transaction
      .select({ epoch: sessions.cursorEpoch, version: sessions.cursorVersion })
      .from(sessions)
      .where(isCallerSession);
    if (highestIssued === undefined) throw createUnauthorizedError();
    const { epoch, version: afterVersion } = resolveCursor(request.cursor, highestIssued);

    const { acceptedRecords, rejectionReasons, syncVersion } = await storeRecords(
      transaction,
      account,
      validRecords,
      RECORD_LIMITS,
    );
    let page = acceptedRecords;
    let version = syncVersion;
    // A phone that was up to date lacks only the results of its own push.
    if (afterVersion < account.syncVersion) {
      const limit = SYNC_PAGE_RECORD_COUNT;
      const changes = await listChangedRecords(transaction, account.id, {
        afterVersion,
        maxVersion: syncVersion,
        limit,
      });
      if (changes.length === limit) version = changes.at(-1)!.version;
      // No record above the returned cursor is acknowledged: a restore could lose it without invalidating the cursor.
      page = [...acceptedRecords.filter((accepted) => accepted.version <= afterVersion), ...changes];
    }
    if (epoch !== highestIssued.epoch || version > highestIssued.version) {
      await transaction.update(sessions).set({ cursorEpoch: epoch, cursorVersion: version }).where(isCallerSession);
    }

    return {
      cursor: { epoch, version },
      records: page.map(({ record }) => record),
      hasMore: version < syncVersion,
      rejections: parseResults.flatMap((result, index): SyncRejection[] => {
        if (!result.success) return [{ index, code: 'invalid_record', message: describeFirstIssue(result.error) }];
        const reason = rejectionReasons.get(result.data);
        return reason === undefined ? [] : [{ index, ...reason }];
      }),
      account: toAccountState(account, clock.getTime()),
    };
  });
}
