import type { Notifications } from '../interfaces/notifications';

export function createNotifications(): Notifications {
  return {};
}
