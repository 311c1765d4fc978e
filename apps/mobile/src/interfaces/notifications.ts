import type { ANDROID_CHANNEL_IDS, DeviceToken } from '@pressure-log/core/alerts';

/** The names under which Android's settings list the notification channels. */
type ChannelNames = Record<keyof typeof ANDROID_CHANNEL_IDS, string>;

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's notification page in the system settings. */
  openSettings(): Promise<void>;
  /** Needs the permission. Rejects if the push service does not answer in time. */
  getDeviceToken(): Promise<DeviceToken>;
  /** Creates the channels, and shows pushes while the app is in the foreground. Returns the function that stops. */
  startDisplay(channelNames: ChannelNames): () => void;
  /** Reports the payload of each tapped push, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (payload: unknown) => void): () => void;
}
