import type { PlanId, Store } from '@pressure-log/core/billing';

export interface TrialLength {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: PlanId;
  /** The recurring price, as the store formats it. */
  formattedPrice: string;
  /** Null if the plan has no free trial or the user is not eligible. */
  trial: TrialLength | null;
}

/** A paid purchase. The store reports it as unfinished until `finishTransaction` resolves. */
export interface StorePurchase {
  receipt: string;
  finishTransaction(): Promise<void>;
}

/** `suspended`: the store account has a subscription that is paused, or on hold after a failed payment. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' | 'alreadyOwned' | 'suspended' };

/** Each asynchronous method rejects if the store fails. */
export interface Billing {
  store: Store;
  fetchPlans(): Promise<Plan[]>;
  /** Shows the payment sheet. The store passes `accountId` on to the server in its notifications. */
  purchasePlan(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Returns the active subscriptions. The store may ask the user to sign in. */
  restorePurchases(): Promise<StorePurchase[]>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchasePlan`. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
