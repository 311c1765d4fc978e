import { DAY_MS, MINUTE_MS } from '@pressure-log/core/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { subscriptionPeriods as periods } from '../database/schema/billing';
import type { BaseDependencies } from '../feature';
import { applySubscriptionUpdate } from './entitlements';
import type { StoreVerifier } from './store-verifier';

const REFRESH_LEAD_MS = 15 * MINUTE_MS;
const REFRESH_CONCURRENCY = 4;
/** Longer than the yearly plan, so every receipt that a deleted row overruled has expired. */
const PERIOD_RETENTION_MS = 400 * DAY_MS;

/**
 * Play can extend a subscription without a notification, so each one is read from shortly before its expiry until
 * Play reports a later expiry or a state without access.
 */
export async function refreshExpiringPlaySubscriptions(
  { database, clock, logger }: BaseDependencies,
  verifier: StoreVerifier,
  signal: AbortSignal,
): Promise<void> {
  const store = 'google-play';
  const expiringPeriods = await database
    .select({ subscriptionId: periods.subscriptionId })
    .from(periods)
    .where(and(eq(periods.store, store), lt(periods.expiresAt, new Date(clock.getTime() + REFRESH_LEAD_MS))));
  await pLimit(REFRESH_CONCURRENCY).map(expiringPeriods, async ({ subscriptionId }) => {
    if (signal.aborted) return;
    try {
      const subscription = await verifier.verifyReceipt(subscriptionId);
      await applySubscriptionUpdate(database, { store, subscription, claimant: null });
    } catch (error) {
      logger.warn({ err: error }, 'Google Play subscription refresh failed');
    }
  });
}

export async function deleteObsoletePeriods({ database, clock }: BaseDependencies): Promise<void> {
  const cutoff = new Date(clock.getTime() - PERIOD_RETENTION_MS);
  await database.delete(periods).where(lt(sql`greatest(${periods.observedAt}, ${periods.expiresAt})`, cutoff));
}
