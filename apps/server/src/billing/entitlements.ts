/** Keeps `accounts.proExpiresAt` equal to the latest expiry among the subscriptions that the account owns. */
import type { Store } from '@pressure-log/core/billing';
import { idSchema } from '@pressure-log/core/schema';
import { isProActive } from '@pressure-log/core/tiers';
import { and, eq, inArray, max, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import { accounts } from '../database/schema/accounts';
import { subscriptionOwners as owners, subscriptionPeriods as periods } from '../database/schema/billing';
import type { AccountMergeHandler, BaseDependencies } from '../feature';
import type { SubscriptionPeriod, VerifiedSubscription } from './store-verifier';

interface SubscriptionUpdate {
  store: Store;
  subscription: VerifiedSubscription;
  /** The account that presented the receipt; null if the statement came from the store. */
  claimant: { accountId: string; allowsTransfer: boolean } | null;
}

export async function isAccountPro(
  { database, clock }: Pick<BaseDependencies, 'database' | 'clock'>,
  accountId: string,
): Promise<boolean> {
  const [account] = await database
    .select({ proExpiresAt: accounts.proExpiresAt })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  return isProActive(account?.proExpiresAt?.getTime() ?? null, clock.getTime());
}

async function savePeriod(transaction: Transaction, store: Store, period: SubscriptionPeriod): Promise<void> {
  await transaction
    .insert(periods)
    .values({ store, ...period })
    .onConflictDoUpdate({
      target: [periods.store, periods.subscriptionId, periods.kind],
      set: period,
      setWhere: sql`(${periods.sequence}, ${periods.observedAt}) <= (excluded.sequence, excluded.observed_at)`,
    });
}

async function isSuperseded(transaction: Transaction, store: Store, period: SubscriptionPeriod): Promise<boolean> {
  const [stored] = await transaction
    .select({ sequence: periods.sequence })
    .from(periods)
    .where(and(eq(periods.store, store), eq(periods.subscriptionId, period.subscriptionId), eq(periods.kind, 'paid')));
  return stored !== undefined && stored.sequence > period.sequence;
}

async function updateProExpiry(transaction: Transaction, accountIds: string[]): Promise<void> {
  for (const accountId of new Set(accountIds)) {
    const latestExpiry = transaction
      .select({ expiresAt: max(periods.expiresAt) })
      .from(periods)
      .innerJoin(owners, and(eq(owners.store, periods.store), eq(owners.subscriptionId, periods.subscriptionId)))
      .where(eq(owners.accountId, accountId));
    await transaction
      .update(accounts)
      .set({ proExpiresAt: sql`${latestExpiry}` })
      .where(eq(accounts.id, accountId));
  }
}

/** Returns the IDs of those accounts that exist. The fixed lock order prevents deadlocks. */
async function lockAccounts(transaction: Transaction, candidateIds: (string | undefined)[]): Promise<string[]> {
  const validIds = candidateIds.flatMap((id) => idSchema.safeParse(id).data ?? []);
  const rows = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(inArray(accounts.id, validIds))
    .orderBy(accounts.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

/** Records a verified statement, in any order and any number of times. Returns whether an account owns it. */
export function applySubscriptionUpdate(
  database: Database,
  { store, subscription, claimant }: SubscriptionUpdate,
): Promise<{ hasOwner: boolean }> {
  const { paidPeriod, relatedPeriods, purchaserAccountId, predecessorId } = subscription;
  const { subscriptionId } = paidPeriod;
  return database.transaction(async (transaction) => {
    async function findOwnerId(id: string | undefined): Promise<string | undefined> {
      if (id === undefined) return undefined;
      const condition = and(eq(owners.store, store), eq(owners.subscriptionId, id));
      return (await transaction.select().from(owners).where(condition))[0]?.accountId;
    }

    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${subscriptionId}))`);
    const lockedIds = await lockAccounts(transaction, [
      claimant?.accountId,
      purchaserAccountId,
      await findOwnerId(subscriptionId),
      await findOwnerId(predecessorId),
    ]);
    // The owners are read again, because an account merge can move them until the accounts are locked.
    const previousOwnerId = await findOwnerId(subscriptionId);
    const predecessorOwnerId = await findOwnerId(predecessorId);

    const isClaimAccepted =
      claimant !== null &&
      (claimant.allowsTransfer || previousOwnerId === undefined || claimant.accountId === purchaserAccountId) &&
      !(await isSuperseded(transaction, store, paidPeriod));
    const accountId = isClaimAccepted
      ? claimant.accountId
      : (previousOwnerId ?? predecessorOwnerId ?? lockedIds.find((id) => id === purchaserAccountId));

    for (const period of [paidPeriod, ...relatedPeriods]) await savePeriod(transaction, store, period);
    if (accountId === undefined) return { hasOwner: false };
    await transaction
      .insert(owners)
      .values({ store, subscriptionId, accountId })
      .onConflictDoUpdate({ target: [owners.store, owners.subscriptionId], set: { accountId } });
    const affectedIds = [accountId, previousOwnerId, predecessorOwnerId].filter((id) => id !== undefined);
    await updateProExpiry(transaction, affectedIds);
    return { hasOwner: true };
  });
}

export const moveSubscriptions: AccountMergeHandler = async (transaction, { mergedAccountId, survivingAccountId }) => {
  await transaction.update(owners).set({ accountId: survivingAccountId }).where(eq(owners.accountId, mergedAccountId));
};
