import type { Barometer } from '../../apps/mobile/src/interfaces/barometer';

export function createFakeBarometer(): Barometer {
  return {};
}
