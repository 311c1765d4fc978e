import type { Store } from '@pressure-log/core/billing';
import type { subscriptionPeriods } from '../database/schema/billing';
import { HttpError } from '../http/errors';

export type SubscriptionPeriod = Omit<typeof subscriptionPeriods.$inferSelect, 'store'>;

export interface VerifiedSubscription {
  paidPeriod: SubscriptionPeriod;
  /** Its grace period, or the end of the subscription that it replaces. */
  relatedPeriods: SubscriptionPeriod[];
  /** The account ID that the app attached to the purchase. The account may no longer exist. */
  purchaserAccountId?: string;
  /** The earlier subscription whose owner this one inherits. */
  predecessorId?: string;
  /** Present while the store waits for confirmation that the purchase was delivered. */
  acknowledgePurchase?: () => Promise<void>;
}

/** Every method rejects with an `HttpError`: 4xx if the input is not authentic, 503 if the store is unreachable. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedSubscription>;
  /** Returns null for an authentic notification that concerns no Pro subscription. */
  verifyNotification(notification: { body: unknown; authorization?: string }): Promise<VerifiedSubscription | null>;
}

/** Null for a store without credentials. */
export type StoreVerifiers = Record<Store, StoreVerifier | null>;

export function createInvalidReceiptError(): HttpError {
  return new HttpError(422, 'invalid_receipt', 'The receipt is not that of a Pro subscription of this app');
}

export function createInvalidNotificationError(): HttpError {
  return new HttpError(401, 'invalid_notification', 'The notification is not authenticated by the store');
}

export function createStoreUnavailableError(): HttpError {
  return new HttpError(503, 'store_unavailable', 'The store did not answer the verification request');
}
