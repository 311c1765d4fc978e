import type { PlanId } from '@pressure-log/core/billing';
import { DAY_MS, type Clock } from '@pressure-log/core/time';
import { v4 as createUuid } from 'uuid';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Billing, Plan, StorePurchase } from '../../apps/mobile/src/interfaces/billing';
import { formatFakeReceipt, type FakeSubscription } from './receipt';

const PLANS: Plan[] = [
  { id: 'yearly', formattedPrice: '$29.99', trial: { unit: 'day', count: 14 } },
  { id: 'weekly', formattedPrice: '$1.99', trial: { unit: 'day', count: 3 } },
];
const PLAN_DURATION_DAYS: Record<PlanId, number> = { yearly: 365, weekly: 7 };

export const STORE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'suspended', 'failed', 'unreachable'] as const;

interface FakeStoreState {
  /** A pending purchase completes when this becomes `purchased`. */
  outcome: (typeof STORE_OUTCOMES)[number];
  pendingPlanId: PlanId | null;
  /** It does not renew. */
  subscription: FakeSubscription | null;
  isFinished: boolean;
}

/** The user's account at the store. Like a real one, it outlives a relaunch and the deletion of the app's data. */
export const fakeStoreAccount = createStore(
  persist((): FakeStoreState => ({ outcome: 'purchased', pendingPlanId: null, subscription: null, isFinished: true }), {
    name: 'dev-store-account',
    storage: createJSONStorage(() => localStorage),
  }),
);

function toPurchase(subscription: FakeSubscription): StorePurchase {
  return {
    receipt: formatFakeReceipt(subscription),
    async finishTransaction() {
      fakeStoreAccount.setState({ isFinished: true });
    },
  };
}

function readReachableState(): FakeStoreState {
  const state = fakeStoreAccount.getState();
  if (state.outcome === 'unreachable') throw new Error('The fake store has the outcome "unreachable"');
  return state;
}

export function createFakeBilling(clock: Clock): Billing {
  function startSubscription(planId: PlanId): StorePurchase {
    const purchasedAt = clock.getTime();
    const expiresAt = purchasedAt + PLAN_DURATION_DAYS[planId] * DAY_MS;
    const subscription = { subscriptionId: createUuid(), purchasedAt, expiresAt };
    fakeStoreAccount.setState({ subscription, isFinished: false, pendingPlanId: null });
    return toPurchase(subscription);
  }

  return {
    store: 'app-store',
    async fetchPlans() {
      return readReachableState().subscription === null ? PLANS : PLANS.map((plan) => ({ ...plan, trial: null }));
    },
    async purchasePlan(planId) {
      const { outcome, subscription } = fakeStoreAccount.getState();
      if (outcome === 'failed' || outcome === 'unreachable') throw new Error(`The fake purchase is "${outcome}"`);
      if (subscription !== null && subscription.expiresAt > clock.getTime()) return { status: 'alreadyOwned' };
      if (outcome === 'purchased') return { status: outcome, purchase: startSubscription(planId) };
      if (outcome === 'pending') fakeStoreAccount.setState({ pendingPlanId: planId });
      return { status: outcome };
    },
    async restorePurchases() {
      const { subscription } = readReachableState();
      return subscription !== null && subscription.expiresAt > clock.getTime() ? [toPurchase(subscription)] : [];
    },
    async listUnfinishedPurchases() {
      const { subscription, isFinished } = readReachableState();
      return subscription === null || isFinished ? [] : [toPurchase(subscription)];
    },
    subscribeToPurchases: (listener) =>
      fakeStoreAccount.subscribe(({ outcome, pendingPlanId }) => {
        if (outcome === 'purchased' && pendingPlanId !== null) listener(startSubscription(pendingPlanId));
      }),
    async openSubscriptionManagement() {
      alert("A phone opens the store's subscription page here.");
    },
  };
}
