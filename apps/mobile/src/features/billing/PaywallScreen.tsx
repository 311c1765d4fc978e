import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ActiveSubscription } from './ActiveSubscription';
import { SubscriptionOffer } from './SubscriptionOffer';
import { useSubscriptionStatus } from './use-subscription-status';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const status = useSubscriptionStatus();
  const closePaywall = (): void => navigation.goBack();
  return status === null ? (
    <SubscriptionOffer onClose={closePaywall} />
  ) : (
    <ActiveSubscription status={status} onClose={closePaywall} />
  );
}
