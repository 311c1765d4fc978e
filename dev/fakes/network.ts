import { createStore } from 'zustand/vanilla';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Network } from '../../apps/mobile/src/interfaces/network';

/** The "Offline" switch of the dev panel. It survives a reload, so that an offline launch can be tried. */
export const airplaneMode = createStore(
  persist(() => ({ isOn: false }), { name: 'dev-airplane-mode', storage: createJSONStorage(() => localStorage) }),
);

export function createFakeNetwork(): Network {
  const isOnline = (): boolean => navigator.onLine && !airplaneMode.getState().isOn;
  return {
    fetch: (url, options) =>
      isOnline() ? fetch(url, options) : Promise.reject(new TypeError('Network request failed')),
    subscribe(listener) {
      const reportState = (): void => listener(isOnline());
      const subscription = new AbortController();
      for (const eventName of ['online', 'offline'])
        window.addEventListener(eventName, reportState, { signal: subscription.signal });
      subscription.signal.addEventListener('abort', airplaneMode.subscribe(reportState));
      reportState();
      return () => subscription.abort();
    },
  };
}
