import { isDeepStrictEqual } from 'node:util';
import { ARCHIVE_GRID, CELL_COUNT, type GlobalField } from '../archive/global-field';
import { GribError } from '../grib/grib-error';
import { getPointIndex, parseGrid, type GribGrid } from '../grib/grid';
import type { GribMessage } from '../grib/message';
import { decodeValues } from '../grib/values';

export interface Quantization {
  /** The number of the message's units in one stored unit. */
  divisor: number;
  /** The plausible range in stored units. GRIB has no checksum, so only the values reveal corrupt data. */
  minimum: number;
  maximum: number;
}

/** Reused, because allocating it takes about as long as decoding into it. */
const valueBuffer = new Float64Array(CELL_COUNT);

/** Returns the index of the first implausible value, at which it stops, or -1. */
function quantizeValues(
  values: Float64Array,
  { divisor, minimum, maximum }: Quantization,
  output: GlobalField,
): number {
  const factor = 1 / divisor;
  // An Int16Array truncates and then reduces modulo 65536, so adding this rounds, much faster than Math.round.
  const roundingOffset = 65_536.5;
  for (let index = 0; index < output.length; index++) {
    const value = values[index]! * factor;
    if (value < minimum || value > maximum) return index;
    // The array converts NaN, a missing point, to MISSING_TENTHS.
    output[index] = value + roundingOffset;
  }
  return -1;
}

function rotateRows(field: GlobalField, firstColumn: number): void {
  for (let rowStart = 0; rowStart < field.length; rowStart += ARCHIVE_GRID.columnCount) {
    const row = field.subarray(rowStart, rowStart + ARCHIVE_GRID.columnCount);
    const leadingValues = row.slice(0, firstColumn);
    row.copyWithin(0, firstColumn).set(leadingValues, row.length - firstColumn);
  }
}

/** Decodes a message to rounded values on `archiveGrid`, from which its own grid may differ only in the first longitude. */
export function decodeField(message: GribMessage, quantization: Quantization, archiveGrid: GribGrid): GlobalField {
  const grid = parseGrid(message);
  if (!isDeepStrictEqual({ ...grid, firstLon: Math.abs(grid.firstLon % grid.lonStep) }, archiveGrid)) {
    throw new GribError(`Expected a global 0.25° grid, found ${JSON.stringify(grid)}`);
  }
  const values = decodeValues(message, valueBuffer);
  const field = new Int16Array(values.length);
  const invalidIndex = quantizeValues(values, quantization, field);
  if (invalidIndex !== -1) {
    const { divisor, minimum, maximum } = quantization;
    throw new GribError(
      `Implausible value ${values[invalidIndex]}, expected ${minimum * divisor} to ${maximum * divisor}`,
    );
  }
  if (grid.firstLon !== 0) rotateRows(field, getPointIndex(grid, { lat: grid.firstLat, lon: 0 }));
  return field;
}
