import type { Coordinates } from '@pressure-log/core/pressure';
import { GribError } from './grib-error';
import type { GribMessage } from './message';

const MICRODEGREES_PER_DEGREE = 1e6;
const NORTH_TO_SOUTH_SCAN_MODE = 0;
const SOUTH_TO_NORTH_SCAN_MODE = 0x40;

/** A regular latitude/longitude grid, stored row by row from west to east. Angles are in degrees. */
export interface GribGrid {
  columnCount: number;
  rowCount: number;
  firstLat: number;
  firstLon: number;
  /** Negative if rows run from north to south. */
  latStep: number;
  lonStep: number;
}

export function parseGrid({ gridSection }: GribMessage): GribGrid {
  const template = gridSection.readUnsigned(13, 2);
  if (template !== 0) throw new GribError(`Unsupported grid template 3.${template}`);
  const scanMode = gridSection.readUnsigned(72, 1);
  if (scanMode !== NORTH_TO_SOUTH_SCAN_MODE && scanMode !== SOUTH_TO_NORTH_SCAN_MODE) {
    throw new GribError(`Unsupported scan mode ${scanMode}`);
  }
  const columnCount = gridSection.readUnsigned(31, 4);
  const rowCount = gridSection.readUnsigned(35, 4);
  const pointCount = gridSection.readUnsigned(7, 4);
  if (columnCount * rowCount !== pointCount) {
    throw new GribError(`A grid of ${columnCount} × ${rowCount} cannot have ${pointCount} points`);
  }
  const readDegrees = (octet: number): number => gridSection.readSigned(octet, 4) / MICRODEGREES_PER_DEGREE;
  return {
    columnCount,
    rowCount,
    firstLat: readDegrees(47),
    firstLon: readDegrees(51),
    latStep: scanMode === NORTH_TO_SOUTH_SCAN_MODE ? -readDegrees(68) : readDegrees(68),
    lonStep: readDegrees(64),
  };
}

/** Returns the storage index of the grid point nearest to coordinates inside the grid. */
export function getPointIndex(grid: GribGrid, { lat, lon }: Coordinates): number {
  const row = Math.round((lat - grid.firstLat) / grid.latStep);
  const eastwardDegrees = (((lon - grid.firstLon) % 360) + 360) % 360;
  return row * grid.columnCount + (Math.round(eastwardDegrees / grid.lonStep) % grid.columnCount);
}
