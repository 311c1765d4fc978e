import type { PushPlatform } from '@pressure-log/core/alerts';
import type { Notifications as NotificationLibrary } from 'react-native-notifications';
import type * as Permissions from 'react-native-permissions';
import type { Notifications } from '../interfaces/notifications';
import { createPushClient } from './push-client';

export function createNotifications(
  library: typeof NotificationLibrary,
  permissions: typeof Permissions,
  platform: PushPlatform,
): Notifications {
  return {
    ...createPushClient(library, platform),
    hasPermission: async () => (await permissions.checkNotifications()).status === 'granted',
    requestPermission: async () => (await permissions.requestNotifications(['alert', 'sound'])).status === 'granted',
    openSettings: () => permissions.openSettings('notifications'),
  };
}
