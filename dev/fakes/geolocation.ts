import type { Geolocation } from '../../apps/mobile/src/interfaces/geolocation';

export function createFakeGeolocation(): Geolocation {
  return {};
}
