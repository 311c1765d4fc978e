import { DAY_MS } from '@pressure-log/core/time';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { accounts, deletionMarkers, sessions } from '../database/schema/accounts';
import type { BaseDependencies } from '../feature';

/** Two years with a leap day, plus the one day by which `lastUsedAt` can lag. */
const MAX_IDLE_MS = (2 * 365 + 2) * DAY_MS;
const REMOVAL_BATCH_SIZE = 100;

/** Deletes the account, if it exists, with all of its rows, and leaves a deletion marker for each of its phones. */
export async function deleteAccount(
  transaction: Transaction,
  key: { id: string } | { email: string },
): Promise<boolean> {
  const [account] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where('id' in key ? eq(accounts.id, key.id) : eq(accounts.email, key.email))
    .for('update');
  if (account === undefined) return false;
  await transaction
    .insert(deletionMarkers)
    .select(
      transaction
        .select({ refreshTokenHash: sessions.refreshTokenHash })
        .from(sessions)
        .where(eq(sessions.accountId, account.id)),
    );
  await transaction.delete(accounts).where(eq(accounts.id, account.id));
  return true;
}

/** Leaves no deletion marker, so a phone that returns keeps its data and uploads it again. */
export async function removeIdleAccounts({ database, clock }: BaseDependencies, signal: AbortSignal): Promise<void> {
  const idleAccountIds = database
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(isNull(accounts.email), lt(accounts.lastUsedAt, new Date(clock.getTime() - MAX_IDLE_MS))))
    .limit(REMOVAL_BATCH_SIZE)
    .for('update', { skipLocked: true });
  while (!signal.aborted) {
    const { rowCount } = await database.delete(accounts).where(inArray(accounts.id, idleAccountIds));
    if (rowCount === 0) return;
  }
}
