import { isProProduct } from '@pressure-log/core/billing';
import { z } from 'zod';
import type { SubscriptionPeriod, VerifiedSubscription } from './store-verifier';

/** CANCELED means that renewal is off; the paid period still runs. */
const STATES_WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((name) => `SUBSCRIPTION_STATE_${name}`);
const CURRENT_TOKEN_SEQUENCE = 0;
/** Higher than that of any read, so a replaced token stays without access whatever Play reports for it. */
const REPLACED_TOKEN_SEQUENCE = 1;

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })).default([]),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  testPurchase: z.object({}).optional(),
});

interface SubscriptionRead {
  purchaseToken: string;
  observedAt: Date;
  acknowledgeProduct: (productId: string) => Promise<void>;
}

export function createExpiredPeriod({ purchaseToken, observedAt }: SubscriptionRead): SubscriptionPeriod {
  const sequence = CURRENT_TOKEN_SEQUENCE;
  return { subscriptionId: purchaseToken, kind: 'paid', sequence, observedAt, expiresAt: null, isSandbox: false };
}

/** Converts a `SubscriptionPurchaseV2` resource. Returns null if it holds no Pro product. */
export function parsePlaySubscription(resource: unknown, read: SubscriptionRead): VerifiedSubscription | null {
  const purchase = subscriptionPurchaseSchema.parse(resource);
  const { linkedPurchaseToken, outOfAppPurchaseContext } = purchase;
  const lineItem = purchase.lineItems.find(({ productId }) => isProProduct(productId));
  if (lineItem === undefined) return null;

  const hasAccess = STATES_WITH_ACCESS.includes(purchase.subscriptionState);
  const paidPeriod = {
    ...createExpiredPeriod(read),
    expiresAt: hasAccess ? (lineItem.expiryTime ?? null) : null,
    isSandbox: purchase.testPurchase !== undefined,
  };
  const identifiers = purchase.externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const needsAcknowledgement = hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  return {
    paidPeriod,
    // A pending purchase that was cancelled also has the link, and must not end the older subscription.
    relatedPeriods:
      hasAccess && linkedPurchaseToken !== undefined
        ? [{ ...paidPeriod, subscriptionId: linkedPurchaseToken, sequence: REPLACED_TOKEN_SEQUENCE, expiresAt: null }]
        : [],
    purchaserAccountId: identifiers?.obfuscatedExternalAccountId,
    predecessorId: linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken,
    acknowledgePurchase: needsAcknowledgement ? () => read.acknowledgeProduct(lineItem.productId) : undefined,
  };
}
