import { getCellKey, GRID_STEP_DEGREES, snapToGrid, type GridCell } from '@pressure-log/core/pressure';
import type { City } from './cities';
import { buildCityIndex } from './city-index';

/** Two cells in each direction: about 55 km. */
const NEIGHBOUR_OFFSETS_DEGREES = [-2, -1, 0, 1, 2].map((cellCount) => cellCount * GRID_STEP_DEGREES);

export type CellIndex = ReadonlyMap<string, City[]>;

/** Maps a longitude or a difference of longitudes to [-180, 180). */
function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

export function buildCellIndex(cities: readonly City[]): Promise<CellIndex> {
  return buildCityIndex(cities, (city) => ({
    item: city,
    keys: city.isDistrict ? [] : [getCellKey(snapToGrid(city))],
  }));
}

/** Returns the most populous city inside the cell, otherwise the nearest one around it, otherwise null. */
export function findCellCity(index: CellIndex, cell: GridCell): City | null {
  const listCities = (latOffset: number, lonOffset: number): City[] =>
    index.get(getCellKey({ lat: cell.lat + latOffset, lon: wrapLongitude(cell.lon + lonOffset) })) ?? [];
  const measureDistance = ({ lat, lon }: City): number =>
    Math.hypot(lat - cell.lat, wrapLongitude(lon - cell.lon) * Math.cos((cell.lat * Math.PI) / 180));
  const nearbyCities = NEIGHBOUR_OFFSETS_DEGREES.flatMap((latOffset) =>
    NEIGHBOUR_OFFSETS_DEGREES.flatMap((lonOffset) => listCities(latOffset, lonOffset)),
  );
  return (
    listCities(0, 0)[0] ??
    nearbyCities.sort((first, second) => measureDistance(first) - measureDistance(second))[0] ??
    null
  );
}
