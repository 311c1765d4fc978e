import { isDeepStrictEqual } from 'node:util';
import { ARCHIVE_GRID, createGlobalField, type GlobalField } from '../archive/global-field';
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

function quantizeValues(values: Float64Array, greenwichColumn: number, quantization: Quantization): GlobalField {
  const { divisor, minimum, maximum } = quantization;
  const { columnCount } = ARCHIVE_GRID;
  const field = createGlobalField();
  for (let rowStart = 0; rowStart < field.length; rowStart += columnCount) {
    for (let column = 0, sourceColumn = greenwichColumn; column < columnCount; column++, sourceColumn++) {
      if (sourceColumn === columnCount) sourceColumn = 0;
      // Math.round branches on the fraction, which is unpredictable here and triples the time of this loop.
      const value = Math.floor(values[rowStart + sourceColumn]! / divisor + 0.5);
      if (value < minimum || value > maximum) {
        throw new GribError(
          `Implausible value ${value * divisor}, expected ${minimum * divisor} to ${maximum * divisor}`,
        );
      }
      // The array converts NaN, a missing point, to MISSING_TENTHS.
      field[rowStart + column] = value;
    }
  }
  return field;
}

/** Decodes a message on a global 0.25° grid, whatever its first longitude, to rounded values on the archive's grid. */
export function decodeField(message: GribMessage, quantization: Quantization): GlobalField {
  const grid = parseGrid(message);
  if (!isDeepStrictEqual({ ...grid, firstLon: Math.abs(grid.firstLon % grid.lonStep) }, ARCHIVE_GRID)) {
    throw new GribError(`Expected a global 0.25° grid, found ${JSON.stringify(grid)}`);
  }
  return quantizeValues(decodeValues(message), getPointIndex(grid, { lat: grid.firstLat, lon: 0 }), quantization);
}
