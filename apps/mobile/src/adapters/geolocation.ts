import type { Geolocation } from '../interfaces/geolocation';

export function createGeolocation(): Geolocation {
  return {};
}
