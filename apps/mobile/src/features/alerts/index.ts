export { AlertsCard } from './AlertsCard';
export { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { useAlertTasks } from './use-alert-tasks';
