import type { Barometer } from '../interfaces/barometer';

export function createBarometer(): Barometer {
  return {};
}
