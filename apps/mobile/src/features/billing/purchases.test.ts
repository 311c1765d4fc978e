import { expect, it, vi } from 'vitest';
import { buyPlan } from './purchases';

it.each([
  { scenario: 'an active', verifyReceipt: async () => ({ isPro: true }), outcome: 'activated', finishCount: 1 },
  { scenario: 'an expired', verifyReceipt: async () => ({ isPro: false }), outcome: 'purchaseFailed', finishCount: 1 },
  {
    scenario: 'an unverified',
    verifyReceipt: () => Promise.reject(new Error('503')),
    outcome: 'unconfirmed',
    finishCount: 0,
  },
])('resolves to $outcome for $scenario transaction', async ({ verifyReceipt, outcome, finishCount }) => {
  const purchase = { receipt: 'receipt', finishTransaction: vi.fn(async () => {}) };
  const services = {
    adapters: { billing: { store: 'app-store', purchasePlan: async () => ({ status: 'purchased', purchase }) } },
    http: { requestJson: async ({ method }) => (method === 'GET' ? { accountId: 'account-id' } : verifyReceipt()) },
    session: { runAuthenticated: (sendRequest) => sendRequest('access-token'), syncNow: async () => {} },
  };
  expect(await buyPlan(services, 'yearly')).toBe(outcome);
  expect(purchase.finishTransaction).toHaveBeenCalledTimes(finishCount);
});
