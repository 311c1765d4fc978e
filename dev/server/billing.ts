import type { BillingDependencies } from '../../apps/server/src/billing';
import {
  createInvalidNotificationError,
  createInvalidReceiptError,
  type StoreVerifier,
} from '../../apps/server/src/billing/store-verifier';
import type { AdapterContext } from '../../apps/server/src/feature';
import { parseFakeReceipt } from '../fakes/receipt';
import type { StandIn } from './stand-in';

/** Accepts the unsigned receipts of the fake `Billing`. */
export function createBillingStandIn({ clock }: AdapterContext): StandIn<BillingDependencies> {
  const verifier: StoreVerifier = {
    async verifyReceipt(receipt) {
      const subscription = parseFakeReceipt(receipt);
      if (subscription === null) throw createInvalidReceiptError();
      return {
        paidPeriod: {
          subscriptionId: subscription.subscriptionId,
          kind: 'paid',
          sequence: subscription.purchasedAt,
          observedAt: new Date(clock.getTime()),
          expiresAt: new Date(subscription.expiresAt),
          isSandbox: true,
        },
        relatedPeriods: [],
      };
    },
    verifyNotification: () => Promise.reject(createInvalidNotificationError()),
  };
  return { dependencies: { storeVerifiers: { 'app-store': verifier, 'google-play': null } }, registerRoutes() {} };
}
