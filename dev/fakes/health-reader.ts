import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pressure-log/core/time';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { HealthAccess, HealthReader, TimeInterval } from '../../apps/mobile/src/interfaces/health-reader';

/** The answer to the permission prompt. A test sets it in localStorage: `{"state":{"access":"denied"},"version":0}`. */
export const healthPermission = createStore(
  persist((): { access: HealthAccess } => ({ access: 'granted' }), {
    name: 'dev-health-permission',
    storage: createJSONStorage(() => localStorage),
  }),
);

/** Returns 07:00 in the device's zone on each day of the interval. `epochDay` determines that day's values. */
function listMornings({ startTime, endTime }: TimeInterval): { epochDay: number; time: number }[] {
  const firstDay = Math.floor(startTime / DAY_MS) - 1;
  return Array.from({ length: Math.ceil(endTime / DAY_MS) - firstDay + 1 }, (_, index) => {
    const epochDay = firstDay + index;
    const utcTime = epochDay * DAY_MS + 7 * HOUR_MS;
    return { epochDay, time: utcTime + new Date(utcTime).getTimezoneOffset() * MINUTE_MS };
  }).filter(({ time }) => time >= startTime && time < endTime);
}

export function createFakeHealthReader(): HealthReader {
  return {
    requestAccess: async () => healthPermission.getState().access,
    async readHealthData(interval) {
      if (healthPermission.getState().access !== 'granted') return null;
      const mornings = listMornings(interval);
      return {
        sleepIntervals: mornings.map(({ epochDay, time }) => ({
          startTime: time - (345 + ((epochDay * 47) % 150)) * MINUTE_MS,
          endTime: time,
        })),
        heartRateVariability: {
          method: 'sdnn',
          samples: mornings.map(({ epochDay, time }) => ({ time, value: 34 + ((epochDay * 13) % 23) })),
        },
        restingHeartRates: mornings.map(({ epochDay, time }) => ({ time, value: 57 + ((epochDay * 7) % 11) })),
        headaches: mornings
          .filter(({ epochDay }) => epochDay % 6 === 0)
          .map(({ time }) => ({ startTime: time, endTime: time + 3 * HOUR_MS })),
      };
    },
  };
}
