import { z } from 'zod';
import { instantSchema } from '../schema';
import { DAY_MS } from '../time';

const CONFIRMATION_LIFETIME_MS = 7 * DAY_MS;

/** The server's last answer. `confirmedAt` is the phone's clock at that time. */
export const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  proExpiresAt: instantSchema.nullable(),
  confirmedAt: instantSchema,
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** Ignores `proExpiresAt`: the subscription may have renewed while the server was unreachable. */
export function isCachedEntitlementActive(entitlement: CachedEntitlement | null, now: number): boolean {
  return (
    entitlement !== null && entitlement.isPro && Math.abs(now - entitlement.confirmedAt) <= CONFIRMATION_LIFETIME_MS
  );
}
