import lookUpTimeZone from '@photostructure/tz-lookup';
import type { City } from './cities';
import { wrapLongitude } from './longitude';

const BORDER_MARGIN_DEGREES = 0.3;
const OFFSETS_DEGREES = [-BORDER_MARGIN_DEGREES, 0, BORDER_MARGIN_DEGREES];

/**
 * The zone column of the city table is exact at borders but has outdated rows. tz-lookup is current but approximate
 * at borders, so it decides only where the whole surrounding area is in one zone.
 */
export function resolveCityTimeZone({ lat, lon, timeZone }: City): string {
  const surroundingZones = new Set(
    OFFSETS_DEGREES.flatMap((latOffset) =>
      OFFSETS_DEGREES.map((lonOffset) => lookUpTimeZone(lat + latOffset, wrapLongitude(lon + lonOffset))),
    ),
  );
  return surroundingZones.size === 1 ? lookUpTimeZone(lat, lon) : timeZone;
}
