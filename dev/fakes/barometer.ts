import { createStore } from 'zustand/vanilla';
import type { Barometer } from '../../apps/mobile/src/interfaces/barometer';

/** What the fake sensor reports: 987.6 hPa, or null for a phone without a barometer. */
export const barometerSensor = createStore<{ pressureTenths: number | null }>(() => ({ pressureTenths: 9876 }));

export function createFakeBarometer(): Barometer {
  return { readPressureTenths: async () => barometerSensor.getState().pressureTenths };
}
