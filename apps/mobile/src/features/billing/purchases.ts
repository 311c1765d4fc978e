import { purchaseResponseSchema, purchaserSchema, type PlanId, type PurchaseRequest } from '@pressure-log/core/billing';
import type { StorePurchase } from '../../interfaces/billing';
import type { Services } from '../../services/services';

/** `unconfirmed`: the store has a paid purchase, but the server has not confirmed Pro to this phone. */
export type BillingOutcome =
  | 'activated'
  | 'pending'
  | 'cancelled'
  | 'suspended'
  | 'unconfirmed'
  | 'nothingToRestore'
  | 'serverUnavailable'
  | 'purchaseFailed'
  | 'restoreFailed';

/**
 * Sends each purchase to the server and then finishes it, so that the store keeps reporting one that was not
 * verified. Resolves to whether the account is Pro. Rejects if it is not and some purchase was not verified.
 */
export async function deliverPurchases(
  { adapters, http, session }: Services,
  purchases: readonly StorePurchase[],
  { allowsTransfer }: Pick<PurchaseRequest, 'allowsTransfer'>,
): Promise<boolean> {
  const path = `/billing/${adapters.billing.store}/purchases`;
  const deliveries = purchases.map(async (purchase) => {
    const body: PurchaseRequest = { receipt: purchase.receipt, allowsTransfer };
    const { isPro } = await session.runAuthenticated((accessToken) =>
      http.requestJson({ method: 'POST', path, body, accessToken }, purchaseResponseSchema),
    );
    // The entitlement is already recorded, and the next recovery finishes the transaction.
    await purchase.finishTransaction().catch(() => undefined);
    return isPro;
  });
  const results = await Promise.all(deliveries.map((delivery) => delivery.catch(() => false)));
  if (results.includes(true)) {
    await session.syncNow();
    return true;
  }
  await Promise.all(deliveries);
  return false;
}

export async function restoreSubscription(services: Services): Promise<BillingOutcome> {
  try {
    const purchases = await services.adapters.billing.restorePurchases();
    return (await deliverPurchases(services, purchases, { allowsTransfer: true })) ? 'activated' : 'nothingToRestore';
  } catch {
    return 'restoreFailed';
  }
}

export async function buyPlan(services: Services, planId: PlanId): Promise<BillingOutcome> {
  const { adapters, http, session } = services;
  const path = `/billing/${adapters.billing.store}/purchaser`;
  // The payment sheet opens only if the server can verify the purchase.
  const purchaser = await session
    .runAuthenticated((accessToken) => http.requestJson({ method: 'GET', path, accessToken }, purchaserSchema))
    .catch(() => null);
  if (purchaser === null) return 'serverUnavailable';

  const result = await adapters.billing.purchasePlan(planId, purchaser.accountId).catch(() => null);
  if (result === null) return 'purchaseFailed';
  if (result.status === 'alreadyOwned') return restoreSubscription(services);
  if (result.status !== 'purchased') return result.status;
  // The App Store can answer with an expired transaction that was never finished. Nothing was bought in that case.
  return deliverPurchases(services, [result.purchase], { allowsTransfer: true }).then(
    (isPro) => (isPro ? 'activated' : 'purchaseFailed'),
    () => 'unconfirmed',
  );
}
