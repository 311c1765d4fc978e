import { isProProduct, PLAN_IDS, PRODUCT_IDS, type PlanId, type Store } from '@pressure-log/core/billing';
import type * as Iap from 'react-native-iap';
import type { Billing, PurchaseResult, StorePurchase } from '../interfaces/billing';
import { selectAppStoreOffer, selectPlayOffer, type StoreOffer } from './iap-offers';

const STATUSES_BY_ERROR_CODE: Partial<Record<`${Iap.ErrorCode}`, Exclude<PurchaseResult['status'], 'purchased'>>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'alreadyOwned',
  'duplicate-purchase': 'alreadyOwned',
};

export function createIapBilling(iap: typeof Iap, store: Store): Omit<Billing, 'openSubscriptionManagement'> {
  let requestedProductId: string | null = null;

  /** The library keeps an open connection, and Play can close it at any time. */
  async function openConnection(): Promise<void> {
    if (!(await iap.initConnection())) throw new Error(`initConnection returned false for ${store}`);
  }

  /** Returns no element for a pending purchase or another product. */
  function toPaidPurchases(purchase: Iap.Purchase): StorePurchase[] {
    const { productId, purchaseState, purchaseToken } = purchase;
    if (!isProProduct(productId) || purchaseState !== 'purchased' || !purchaseToken) return [];
    return [
      { receipt: purchaseToken, finishTransaction: () => iap.finishTransaction({ purchase, isConsumable: false }) },
    ];
  }

  async function fetchOffer(planId: PlanId): Promise<StoreOffer | null> {
    const [product] = (await iap.fetchProducts({ skus: [PRODUCT_IDS[planId]], type: 'subs' })) ?? [];
    if (product?.type !== 'subs') return null;
    if (product.platform === 'android') return selectPlayOffer(product);
    const groupId = product.subscriptionGroupIdIOS;
    const isEligibleForTrial = groupId ? await iap.isEligibleForIntroOfferIOS(groupId) : false;
    return selectAppStoreOffer(product, { isEligibleForTrial });
  }

  /** The outcome arrives through the listeners, not through the promise of `requestPurchase`. */
  async function requestSubscription(sku: string, accountId: string, offer: StoreOffer): Promise<PurchaseResult> {
    const listeners: Iap.EventSubscription[] = [];
    const subscriptionOffers = offer.offerToken === undefined ? [] : [{ sku, offerToken: offer.offerToken }];
    const request = {
      apple: { sku, appAccountToken: accountId },
      google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers },
    };
    requestedProductId = sku;
    try {
      const storePurchase = await new Promise<Iap.Purchase>((resolve, reject) => {
        // The App Store answers the purchase of an active subscription with a transaction that it delivered before.
        const options = { dedupeTransactionIOS: false };
        listeners.push(
          iap.purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve(purchase), options),
          iap.purchaseErrorListener(reject),
        );
        iap.requestPurchase({ type: 'subs', request }).catch(reject);
      });
      const [purchase] = toPaidPurchases(storePurchase);
      return purchase === undefined ? { status: 'pending' } : { status: 'purchased', purchase };
    } catch (error) {
      const status = STATUSES_BY_ERROR_CODE[(error as Iap.PurchaseError).code];
      if (status === undefined) throw error;
      return { status };
    } finally {
      requestedProductId = null;
      for (const listener of listeners) listener.remove();
    }
  }

  return {
    store,
    async fetchPlans() {
      await openConnection();
      const offers = await Promise.all(PLAN_IDS.map(fetchOffer));
      return PLAN_IDS.flatMap((id, index) => {
        const offer = offers[index];
        return offer ? { id, formattedPrice: offer.formattedPrice, trial: offer.trial } : [];
      });
    },
    async purchasePlan(planId, accountId) {
      await openConnection();
      // Play would sell the second plan beside the first, and charge for both. A suspended one resumes by itself.
      const purchases: Iap.PurchaseAndroid[] = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
      const existing = purchases.find(({ productId }) => isProProduct(productId));
      if (existing?.isSuspendedAndroid) return { status: 'suspended' };
      if (existing !== undefined) return { status: existing.purchaseState === 'pending' ? 'pending' : 'alreadyOwned' };
      const offer = await fetchOffer(planId);
      if (offer === null) throw new Error(`${store} has no offer for planId "${planId}"`);
      return requestSubscription(PRODUCT_IDS[planId], accountId, offer);
    },
    async restorePurchases() {
      await openConnection();
      await iap.restorePurchases();
      return (await iap.getAvailablePurchases()).flatMap(toPaidPurchases);
    },
    async listUnfinishedPurchases() {
      await openConnection();
      if (store === 'app-store') return (await iap.getPendingTransactionsIOS()).flatMap(toPaidPurchases);
      const purchases: Iap.PurchaseAndroid[] = await iap.getAvailablePurchases();
      return purchases.filter((purchase) => purchase.isAcknowledgedAndroid !== true).flatMap(toPaidPurchases);
    },
    subscribeToPurchases(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId !== requestedProductId) toPaidPurchases(purchase).forEach((paid) => listener(paid));
      });
      return () => subscription.remove();
    },
  };
}
