export function PaywallScreen(): null {
  return null;
}

export function SubscriptionSettingsRow(): null {
  return null;
}

export function usePurchaseRecovery(): void {}
