import { describe, expect, it } from 'vitest';
import { buildMessage } from '../../../../../test/mocks/grib-messages';
import { ARCHIVE_GRID } from '../archive/global-field';
import { parseMessage } from '../grib/message';
import { decodeField } from './decode-field';
import { interpolateField } from './interpolation';

describe('interpolateField', () => {
  const interpolateCell = (steps, getTenths, step) =>
    interpolateField(
      steps.map((knownStep) => ({ step: knownStep, tenths: Int16Array.of(getTenths(knownStep)) })),
      step,
    )[0];

  it('follows a trough between two steps', () => {
    expect(interpolateCell([0, 6, 12, 18], (step) => 9000 + (step - 9) ** 2, 9)).toBe(9000);
  });

  it.each([
    [119, 120, 123, 126],
    [141, 144, 150, 156],
    [258, 261, 264, 264],
  ])('keeps a constant rate of change across the steps %i, %i, %i, %i', (...steps) => {
    const getTenths = (step) => 11_000 - 10 * step;
    expect(interpolateCell(steps, getTenths, steps[1] + 1)).toBe(getTenths(steps[1] + 1));
  });

  it('leaves a cell missing if one of the steps lacks it', () => {
    expect(interpolateCell([0, 3, 6, 9], (step) => (step === 9 ? 0 : 9000), 4)).toBe(0);
  });
});

describe('decodeField', () => {
  const decodePressure = (options) =>
    decodeField(parseMessage(buildMessage(options)), { divisor: 10, minimum: 2500, maximum: 11_500 }, ARCHIVE_GRID);

  it('rounds to tenths and moves Greenwich to column 0', () => {
    const offsets = new Uint16Array(1440 * 721);
    offsets.set([14, 25], 1440 + 719);
    const field = decodePressure({ referenceValue: 100_000, offsets, firstLon: 180 });
    expect([field[1440], field[1441], field[1440 + 1439]]).toEqual([10_003, 10_000, 10_001]);
  });

  it('rejects an implausible value and a regional grid', () => {
    expect(() => decodePressure({ referenceValue: 0 })).toThrow('Implausible value 0');
    expect(() => decodePressure({ referenceValue: 100_000, rowCount: 100 })).toThrow('Expected a global 0.25° grid');
  });
});
