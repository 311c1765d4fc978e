import { GRID_STEP_DEGREES } from '@pressure-log/core/pressure';
import type { GribGrid } from '../grib/grid';

export const ARCHIVE_GRID: GribGrid = {
  columnCount: 1440,
  rowCount: 721,
  firstLat: 90,
  firstLon: 0,
  latStep: -GRID_STEP_DEGREES,
  lonStep: GRID_STEP_DEGREES,
};

export const CELL_COUNT = ARCHIVE_GRID.columnCount * ARCHIVE_GRID.rowCount;

/** One integer per cell, in the storage order of ARCHIVE_GRID. */
export type GlobalField = Int16Array;

/** Marks a missing value in a pressure field, so a new field is entirely missing. A series has null instead. */
export const MISSING_TENTHS = 0;

export function createGlobalField(): GlobalField {
  return new Int16Array(CELL_COUNT);
}
