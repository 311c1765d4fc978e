import type { ConsentRequest } from '@pressure-log/core/sync';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { accounts, sessions, type AccountRow } from '../database/schema/accounts';
import { entries } from '../database/schema/records';
import { HttpError } from '../http/errors';
import { invalidateCursors, lockAccount } from './account-state';
import type { Caller } from './authenticator';

/**
 * A grant applies only if it is the latest choice, so a late retry cannot undo a withdrawal. A withdrawal applies
 * whatever its timestamp, but only from a phone that has pulled every entry, so that it never deletes the only copy.
 */
export function changeConsent(database: Database, caller: Caller, request: ConsentRequest): Promise<AccountRow> {
  const { consentGiven, consentChangedAt, cursor } = request;
  return database.transaction(async (transaction) => {
    const account = await lockAccount(transaction, caller.accountId);
    const isWithdrawal = account.consentGiven && !consentGiven;
    if (!isWithdrawal && consentChangedAt <= account.consentChangedAt) return account;

    if (isWithdrawal) {
      const [session] = await transaction.select().from(sessions).where(eq(sessions.id, caller.sessionId));
      if (cursor?.version !== account.syncVersion || cursor.epoch !== session?.cursorEpoch) {
        throw new HttpError(409, 'cursor_outdated', 'cursor does not cover every record; sync before withdrawing');
      }
      await transaction.delete(entries).where(eq(entries.accountId, account.id));
      await invalidateCursors(transaction, account.id);
    }
    const changes = {
      consentGiven,
      consentChangedAt: Math.max(consentChangedAt, account.consentChangedAt + 1),
      ...(isWithdrawal && { recordCounts: { ...account.recordCounts, entry: 0 } }),
    };
    await transaction.update(accounts).set(changes).where(eq(accounts.id, account.id));
    return { ...account, ...changes };
  });
}
