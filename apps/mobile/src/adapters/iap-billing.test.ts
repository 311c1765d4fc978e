import { PRODUCT_IDS } from '@pressure-log/core/billing';
import { describe, expect, it, vi } from 'vitest';
import { createIapBilling } from './iap-billing';

const PURCHASE = { productId: PRODUCT_IDS.yearly, purchaseState: 'purchased', purchaseToken: 'receipt' };
const PAID_PHASE = { formattedPrice: '¥3,000', priceAmountMicros: '3000000000', billingPeriod: 'P1Y' };
const createPlayOffer = (offerTokenAndroid, ...phases) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList: [...phases, PAID_PHASE] },
});
const createTrialOffer = (billingPeriod) =>
  createPlayOffer('trial', { formattedPrice: 'Free', priceAmountMicros: '0', billingPeriod });
const createPlayProduct = (...subscriptionOffers) => ({
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers,
});
const PLAY_PRODUCT = createPlayProduct(createPlayOffer('base'), createTrialOffer('P1W'));
const APP_STORE_PRODUCT = {
  type: 'subs',
  platform: 'ios',
  displayPrice: '¥3,000',
  subscriptionGroupIdIOS: 'group',
  subscriptionOffers: [
    { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 1 } },
    { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'day', value: 3 }, periodCount: 1 },
  ],
};

/** A stand-in for react-native-iap that sells only the yearly plan. */
function createLibrary(product, overrides = {}) {
  const listeners = { purchase: new Set(), error: new Set() };
  const createSubscriber = (eventName) => (listener) => {
    listeners[eventName].add(listener);
    return { remove: () => listeners[eventName].delete(listener) };
  };
  const iap = {
    initConnection: async () => true,
    fetchProducts: async ({ skus }) => (skus.includes(PRODUCT_IDS.yearly) ? [product] : []),
    purchaseUpdatedListener: createSubscriber('purchase'),
    purchaseErrorListener: createSubscriber('error'),
    getAvailablePurchases: async () => [],
    requestPurchase: vi.fn(),
    finishTransaction: vi.fn(),
    ...overrides,
  };
  const emitEvent = async (eventName, value) => listeners[eventName].forEach((listener) => listener(value));
  return { iap, emitEvent, billing: createIapBilling(iap, product.platform === 'ios' ? 'app-store' : 'google-play') };
}

describe('createIapBilling', () => {
  it.each([
    ['an App Store trial', APP_STORE_PRODUCT, true, { unit: 'day', count: 3 }],
    ['a used App Store trial', APP_STORE_PRODUCT, false, null],
    ['a Play trial', PLAY_PRODUCT, false, { unit: 'week', count: 1 }],
    ['a Play trial in weeks and days', createPlayProduct(createTrialOffer('P4W2D')), false, { unit: 'day', count: 30 }],
    [
      'a Play discount',
      createPlayProduct(createPlayOffer('discount', PAID_PHASE), createPlayOffer('base')),
      false,
      null,
    ],
  ])('lists the recurring price and the trial for %s', async (_scenario, product, isEligible, trial) => {
    const { billing } = createLibrary(product, { isEligibleForIntroOfferIOS: async () => isEligible });
    expect(await billing.fetchPlans()).toEqual([{ id: 'yearly', formattedPrice: '¥3,000', trial }]);
  });

  it('buys the trial offer, leaves it unfinished and reports only later purchases to subscribers', async () => {
    const { billing, iap, emitEvent } = createLibrary(PLAY_PRODUCT);
    const reportedReceipts = [];
    billing.subscribeToPurchases(({ receipt }) => reportedReceipts.push(receipt));
    iap.requestPurchase.mockImplementation(() => emitEvent('purchase', PURCHASE));
    const { purchase } = await billing.purchasePlan('yearly', 'account-id');
    expect(purchase.receipt).toBe('receipt');
    expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject({
      apple: { appAccountToken: 'account-id' },
      google: { obfuscatedAccountId: 'account-id', subscriptionOffers: [{ offerToken: 'trial' }] },
    });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    await purchase.finishTransaction();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
    await emitEvent('purchase', { ...PURCHASE, purchaseToken: 'renewal' });
    expect(reportedReceipts).toEqual(['renewal']);
  });

  it.each([
    ['purchase', { ...PURCHASE, purchaseState: 'pending' }, 'pending'],
    ['error', { code: 'deferred-payment' }, 'pending'],
    ['error', { code: 'user-cancelled' }, 'cancelled'],
    ['error', { code: 'already-owned' }, 'alreadyOwned'],
    ['error', { code: 'network-error' }, 'rejected'],
  ])('maps the %s event %j to %s', async (eventName, value, expected) => {
    const { billing, iap, emitEvent } = createLibrary(PLAY_PRODUCT);
    iap.requestPurchase.mockImplementation(() => emitEvent(eventName, value));
    expect(await billing.purchasePlan('yearly', 'account-id').catch(() => ({ status: 'rejected' }))).toEqual({
      status: expected,
    });
  });

  it.each([
    ['alreadyOwned', {}],
    ['pending', { purchaseState: 'pending' }],
    ['suspended', { isSuspendedAndroid: true }],
  ])('does not sell a plan while the other one is %s', async (status, fields) => {
    const existing = { ...PURCHASE, productId: PRODUCT_IDS.weekly, ...fields };
    const getAvailablePurchases = async (options) =>
      existing.isSuspendedAndroid && !options?.includeSuspendedAndroid ? [] : [existing];
    const { billing, iap } = createLibrary(PLAY_PRODUCT, { getAvailablePurchases });
    expect(await billing.purchasePlan('yearly', 'account-id')).toEqual({ status });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('lists only paid and unacknowledged Play purchases as unfinished', async () => {
    const purchases = [
      PURCHASE,
      { ...PURCHASE, isAcknowledgedAndroid: true },
      { ...PURCHASE, purchaseState: 'pending' },
    ];
    const { billing } = createLibrary(PLAY_PRODUCT, {
      getAvailablePurchases: async () => purchases,
      restorePurchases: async () => {},
    });
    expect(await billing.listUnfinishedPurchases()).toHaveLength(1);
    expect(await billing.restorePurchases()).toHaveLength(2);
  });
});
