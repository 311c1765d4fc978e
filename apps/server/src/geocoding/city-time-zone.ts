import { find as findTimeZones, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { City } from './cities';

/** The library's default cache is unbounded, and grows to hundreds of megabytes. */
const MAX_CACHED_BOUNDARY_COUNT = 100;

setCache({ store: new LRUCache({ max: MAX_CACHED_BOUNDARY_COUNT }) });

/** The zone in the city table can be outdated, so it decides only offshore and where boundaries overlap. */
export function resolveCityTimeZone({ lat, lon, timeZone }: City): string {
  const landZones = findTimeZones(lat, lon).filter((zone) => !zone.startsWith('Etc/'));
  return landZones.includes(timeZone) ? timeZone : (landZones[0] ?? timeZone);
}
