import { Platform } from 'react-native';
import { Notifications as NotificationLibrary } from 'react-native-notifications';
import { checkNotifications, openSettings, requestNotifications, RESULTS } from 'react-native-permissions';
import type { Notifications } from '../interfaces/notifications';
import { createPushClient } from './push-client';

export function createNotifications(): Notifications {
  return {
    ...createPushClient(NotificationLibrary, Platform.OS === 'ios' ? 'ios' : 'android'),
    hasPermission: async () => (await checkNotifications()).status === RESULTS.GRANTED,
    requestPermission: async () => (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED,
    openSettings: () => openSettings('notifications'),
  };
}
