import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { findEcmwfRange, findGfsRange } from '../../apps/server/src/weather/download/index-files';
import { ARCHIVE_GRID, CELL_COUNT } from '../../apps/server/src/weather/archive/global-field';
import { getPointIndex, parseGrid } from '../../apps/server/src/weather/grib/grid';
import { parseMessage } from '../../apps/server/src/weather/grib/message';
import { decodeValues } from '../../apps/server/src/weather/grib/values';
import { decodeField } from '../../apps/server/src/weather/ingestion/decode-field';
import { getReferencePath } from './reference-data';

const TOLERANCE = 1e-6;
const valueBuffer = new Float64Array(CELL_COUNT);
const readGribFile = (name) => readFileSync(getReferencePath(`grib/${name}`));
const { files, indexFiles, pressureDrop } = JSON.parse(readGribFile('expected.json').toString());

function readMessages(name) {
  const bytes = readGribFile(name);
  return files[name].messages.map((expected) => ({
    expected,
    message: parseMessage(bytes.subarray(expected.offset, expected.offset + expected.length)),
  }));
}

function expectValue(actual, expected) {
  if (expected === null) expect(actual).toBeNaN();
  else expect(Math.abs(actual - expected)).toBeLessThan(TOLERANCE);
}

describe('the GRIB2 decoder agrees with ecCodes', () => {
  it.each(Object.keys(files))('on %s', (name) => {
    for (const { message, expected } of readMessages(name)) {
      expect(message.parameter).toEqual({
        discipline: expected.discipline,
        category: expected.parameterCategory,
        number: expected.parameterNumber,
        surfaceType: expected.typeOfFirstFixedSurface,
      });
      const runDigits = new Date(message.runTime).toISOString().slice(0, 16).replace(/\D/g, '');
      expect(Number(runDigits)).toBe(expected.dataDate * 10_000 + expected.dataTime);
      expect(message.stepHours).toBe(expected.step);

      const values = decodeValues(message, valueBuffer);
      const presentValues = values.filter((value) => !Number.isNaN(value));
      expect(values.length).toBe(expected.pointCount);
      expect(values.length - presentValues.length).toBe(expected.missingCount);
      expectValue(
        presentValues.reduce((first, second) => Math.min(first, second)),
        expected.min,
      );
      expectValue(
        presentValues.reduce((first, second) => Math.max(first, second)),
        expected.max,
      );
      expectValue(presentValues.reduce((sum, value) => sum + value) / presentValues.length, expected.mean);
      for (const point of expected.points) expectValue(values[point.index], point.value);

      if (expected.grid.template !== 0) {
        expect(() => parseGrid(message)).toThrow(`Unsupported grid template 3.${expected.grid.template}`);
        continue;
      }
      const grid = parseGrid(message);
      expect(grid).toMatchObject({ columnCount: expected.grid.Ni, rowCount: expected.grid.Nj });
      for (const point of expected.points) expect(getPointIndex(grid, point)).toBe(point.index);
    }
  });

  it('on the pressure drop of the ICON-EU run', () => {
    const messages = readMessages(pressureDrop.file);
    const [startPa, endPa] = [pressureDrop.startStep, pressureDrop.endStep].map((step) => {
      const { message } = messages.find(({ message }) => message.stepHours === step);
      return decodeValues(message, valueBuffer)[getPointIndex(parseGrid(message), pressureDrop)];
    });
    expectValue(startPa, pressureDrop.startPa);
    expectValue(endPa, pressureDrop.endPa);
    expect((startPa - endPa) / 100).toBeCloseTo(pressureDrop.dropHpa, 2);
  });

  it.each(['gfs_0p25_2023092800_f006_sp_mslet_orog.grib2', 'ecmwf_ifs_0p25_2026101700_24h_msl_ccsds.grib2'])(
    "after moving %s to the archive's grid",
    (name) => {
      const [{ message, expected }] = readMessages(name);
      const field = decodeField(message, { divisor: 10, minimum: 0, maximum: 12_000 }, ARCHIVE_GRID);
      for (const point of expected.points) {
        expect(field[getPointIndex(ARCHIVE_GRID, point)], point.name).toBe(Math.round(point.value / 10));
      }
    },
  );
});

it.each(Object.keys(indexFiles))('finds the byte ranges of %s', (name) => {
  const findRange = name.endsWith('.idx') ? findGfsRange : findEcmwfRange;
  for (const { offset, length, ...key } of indexFiles[name].entries) {
    expect(findRange(readGribFile(name).toString(), key)).toEqual({ offset, length });
  }
});
