import type { ReactNode } from 'react';
import { ActiveSubscription } from './ActiveSubscription';
import { SubscriptionOffer } from './SubscriptionOffer';
import { useSubscriptionStatus } from './use-subscription-status';

export function PaywallScreen(): ReactNode {
  const status = useSubscriptionStatus();
  return status === null ? <SubscriptionOffer /> : <ActiveSubscription status={status} />;
}
