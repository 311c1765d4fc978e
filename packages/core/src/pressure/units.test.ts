import { expect, it } from 'vitest';
import { formatPressure } from './units';

it.each([
  [10084, 'hPa', '1008.4 hPa'],
  [10084, 'inHg', '29.78 inHg'],
  [40, 'inHg', '0.12 inHg'],
  [40, 'mmHg', '3.0 mmHg'],
  [-1, 'inHg', '0.00 inHg'],
])('formats %i tenths in %s as %s', (tenths, unit, expected) => {
  expect(formatPressure(tenths, unit)).toBe(expected);
});
