import { useEffect } from 'react';
import type { StorePurchase } from '../../interfaces/billing';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import { useIsOnline } from '../../services/hooks';
import { deliverPurchases } from './purchases';

/** Delivers unfinished purchases at launch, on reconnection, at each return to the foreground and as they arrive. */
export function usePurchaseRecovery(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const { billing } = services.adapters;
    function startDelivery(purchases: Promise<StorePurchase[]>): void {
      purchases
        // Every device of a store account receives each renewal, so a transfer would alternate between their accounts.
        .then((list) => deliverPurchases(services, list, { allowsTransfer: false }))
        // The purchases stay unfinished, so the next recovery sends them again.
        .catch(() => undefined);
    }
    const startRecovery = (): void => startDelivery(billing.listUnfinishedPurchases());
    const unsubscribeFunctions = [
      billing.subscribeToPurchases((purchase) => startDelivery(Promise.resolve([purchase]))),
      subscribeToForeground(startRecovery),
    ];
    startRecovery();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services, isOnline]);
}
