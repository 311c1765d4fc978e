import type { Notifications } from '../../apps/mobile/src/interfaces/notifications';

export function createFakeNotifications(): Notifications {
  return {};
}
