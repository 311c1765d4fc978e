import type { PushPayload } from '@pressure-log/core/alerts';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Notifications } from '../../apps/mobile/src/interfaces/notifications';

/** Tests dispatch this `CustomEvent` on `window`, with the payload as its `detail`. */
const TAP_EVENT_NAME = 'dev-push-tap';
const TOKEN_STORAGE_KEY = 'dev-device-token';

/** The system's notification switch. Tests deny the permission by writing its key in `localStorage`. */
export const notificationPermission = createStore(
  persist(() => ({ isGranted: true }), {
    name: 'dev-notification-permission',
    storage: createJSONStorage(() => localStorage),
  }),
);

/** Imitates a visit to the system settings, and the return to the app. */
export function setNotificationPermission(isGranted: boolean): void {
  notificationPermission.setState({ isGranted });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function tapPush(payload: PushPayload): void {
  window.dispatchEvent(new CustomEvent(TAP_EVENT_NAME, { detail: payload }));
}

export function createFakeNotifications(): Notifications {
  const hasPermission = async (): Promise<boolean> => notificationPermission.getState().isGranted;
  return {
    hasPermission,
    requestPermission: hasPermission,
    openSettings: async () => setNotificationPermission(true),
    async getDeviceToken() {
      const token = localStorage.getItem(TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
      localStorage.setItem(TOKEN_STORAGE_KEY, token);
      return { platform: 'ios', token };
    },
    // The dev panel displays the pushes.
    startDisplay: () => () => {},
    subscribeToTaps(listener) {
      const reportTap = (event: Event): void => listener((event as CustomEvent<unknown>).detail);
      window.addEventListener(TAP_EVENT_NAME, reportTap);
      return () => window.removeEventListener(TAP_EVENT_NAME, reportTap);
    },
  };
}
