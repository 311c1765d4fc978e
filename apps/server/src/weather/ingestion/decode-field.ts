import { isDeepStrictEqual } from 'node:util';
import { ARCHIVE_GRID, CELL_COUNT, createGlobalField, type GlobalField } from '../archive/global-field';
import { GribError } from '../grib/grib-error';
import { getPointIndex, parseGrid } from '../grib/grid';
import type { GribMessage } from '../grib/message';
import { decodeValues } from '../grib/values';

export interface Quantization {
  /** The number of the message's units in one stored unit. */
  divisor: number;
  /** The plausible range in stored units. GRIB has no checksum, so only the values reveal corrupt data. */
  minimum: number;
  maximum: number;
}

/** An Int16Array truncates and then reduces modulo 65536, so adding this rounds, several times faster than Math.round. */
const ROUNDING_OFFSET = 65_536.5;
/** Reused, because allocating it takes about as long as decoding into it. */
const valueBuffer = new Float64Array(CELL_COUNT);

function quantizeValues(values: Float64Array, { divisor, minimum, maximum }: Quantization): GlobalField {
  const factor = 1 / divisor;
  const field = createGlobalField();
  let index = 0;
  for (; index < field.length; index++) {
    const value = values[index]! * factor;
    if (value < minimum || value > maximum) break;
    // The array converts NaN, a missing point, to MISSING_TENTHS.
    field[index] = value + ROUNDING_OFFSET;
  }
  if (index === field.length) return field;
  // Inside the loop, this message would double the time of every iteration.
  throw new GribError(`Implausible value ${values[index]}, expected ${minimum * divisor} to ${maximum * divisor}`);
}

function rotateRows(field: GlobalField, firstColumn: number): void {
  for (let rowStart = 0; rowStart < field.length; rowStart += ARCHIVE_GRID.columnCount) {
    const row = field.subarray(rowStart, rowStart + ARCHIVE_GRID.columnCount);
    const leadingValues = row.slice(0, firstColumn);
    row.copyWithin(0, firstColumn).set(leadingValues, row.length - firstColumn);
  }
}

/** Decodes a message on a global 0.25° grid, whatever its first longitude, to rounded values on the archive's grid. */
export function decodeField(message: GribMessage, quantization: Quantization): GlobalField {
  const grid = parseGrid(message);
  if (!isDeepStrictEqual({ ...grid, firstLon: Math.abs(grid.firstLon % grid.lonStep) }, ARCHIVE_GRID)) {
    throw new GribError(`Expected a global 0.25° grid, found ${JSON.stringify(grid)}`);
  }
  const field = quantizeValues(decodeValues(message, valueBuffer), quantization);
  if (grid.firstLon !== 0) rotateRows(field, getPointIndex(grid, { lat: grid.firstLat, lon: 0 }));
  return field;
}
