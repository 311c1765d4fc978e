import { ANDROID_CHANNEL_IDS, type DeviceToken, type PushPlatform } from '@pressure-log/core/alerts';
import type { Notification, Notifications as NotificationLibrary } from 'react-native-notifications';
import type { Notifications } from '../interfaces/notifications';

/** On Android a failed token request emits no event. */
const TOKEN_TIMEOUT_MS = 30_000;
/** NotificationManager.IMPORTANCE_HIGH and IMPORTANCE_LOW. */
const CHANNEL_IMPORTANCE = { audible: 4, silent: 2 } as const;

type PushClient = Pick<Notifications, 'getDeviceToken' | 'startDisplay' | 'subscribeToTaps'>;

export function createPushClient(library: typeof NotificationLibrary, platform: PushPlatform): PushClient {
  const events = library.events();
  return {
    getDeviceToken() {
      let subscriptions: { remove: () => void }[];
      let timeout: ReturnType<typeof setTimeout>;
      return new Promise<DeviceToken>((resolve, reject) => {
        subscriptions = [
          events.registerRemoteNotificationsRegistered(({ deviceToken }) => resolve({ platform, token: deviceToken })),
          events.registerRemoteNotificationsRegistrationFailed(({ code }) =>
            reject(new Error(`Push registration failed with code ${code}`)),
          ),
        ];
        timeout = setTimeout(() => reject(new Error('Push registration timed out')), TOKEN_TIMEOUT_MS);
        library.registerRemoteNotifications();
      }).finally(() => {
        clearTimeout(timeout);
        for (const subscription of subscriptions) subscription.remove();
      });
    },

    startDisplay(channelNames) {
      for (const channel of platform === 'android' ? (['audible', 'silent'] as const) : []) {
        library.setNotificationChannel({
          channelId: ANDROID_CHANNEL_IDS[channel],
          name: channelNames[channel],
          importance: CHANNEL_IMPORTANCE[channel],
        });
      }
      const subscription = events.registerNotificationReceivedForeground((notification, complete) => {
        // Android displays nothing in the foreground. The library passes this object to native code as it is.
        if (platform === 'android') library.postLocalNotification(notification.payload as Notification);
        // iOS plays only the sound that the push names, so a silent push stays silent.
        complete({ alert: true, sound: true, badge: false });
      });
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      const subscription = events.registerNotificationOpened((notification, complete) => {
        listener(notification.payload);
        complete();
      });
      void library.getInitialNotification().then((notification) => notification && listener(notification.payload));
      return () => subscription.remove();
    },
  };
}
