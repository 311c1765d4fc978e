export function NotificationSettingsScreen(): null {
  return null;
}

export function AlertsCard(): null {
  return null;
}

export function NotificationsDeniedBanner(): null {
  return null;
}

export function useAlertTasks(): void {}
