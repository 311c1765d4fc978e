export { PaywallScreen } from './PaywallScreen';
export { SubscriptionSettingsRow } from './SubscriptionSettingsRow';
export { usePurchaseRecovery } from './use-purchase-recovery';
