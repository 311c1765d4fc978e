import type { AccountState } from '@pressure-log/core/accounts';
import { isProActive } from '@pressure-log/core/tiers';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { accounts, sessions, type AccountRow } from '../database/schema/accounts';
import { createUnauthorizedError } from './authenticator';

export function toAccountState(account: AccountRow, now: number): AccountState {
  const { id, email, consentGiven, consentChangedAt } = account;
  const proExpiresAt = account.proExpiresAt?.getTime() ?? null;
  return { id, email, consentGiven, consentChangedAt, proExpiresAt, isPro: isProActive(proExpiresAt, now) };
}

/**
 * Serializes the changes to an account and its records. If a concurrent request has merged or deleted the account,
 * it throws a 401: the token refresh that follows tells the phone which of the two happened.
 */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<AccountRow> {
  const [account] = await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update');
  if (account === undefined) throw createUnauthorizedError();
  return account;
}

/** Makes each phone of the account pull every record again and upload those that the server lacks. */
export async function invalidateCursors(transaction: Transaction, accountId: string): Promise<void> {
  await transaction
    .update(sessions)
    .set({ cursorEpoch: sql`gen_random_uuid()`, cursorVersion: 0 })
    .where(eq(sessions.accountId, accountId));
}
