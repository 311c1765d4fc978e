import { expect, it } from 'vitest';
import { classifyDay } from './day-classification';
import { toPressureTenths } from './units';

function classifyValues(getHectopascals) {
  const tenths = Array.from({ length: 36 }, (_, index) => getHectopascals(index - 6)).map(
    (value) => value && toPressureTenths(value),
  );
  return classifyDay({ startHour: -6, tenths }, { startHour: 0, endHour: 24 });
}

it.each([
  { scenario: 'exactly 4.0 hPa', getValue: (hour) => (hour < 10 ? 1024.1 : 1020.1), expected: true },
  { scenario: '3.9 hPa', getValue: (hour) => (hour < 10 ? 1024 : 1020.1), expected: false },
  { scenario: 'a drop from the last hour of the day', getValue: (hour) => (hour < 29 ? 1010 : 1005), expected: true },
  { scenario: '18 defined drops', getValue: (hour) => (hour < 6 ? null : 1010), expected: false },
  { scenario: '17 defined drops', getValue: (hour) => (hour < 7 ? null : 1010), expected: null },
])('sets isDropDay to $expected for $scenario', ({ getValue, expected }) => {
  expect(classifyValues(getValue).isDropDay).toBe(expected);
});

it('measures a rise from the hours before the day', () => {
  expect(classifyValues((hour) => (hour < -5 ? 1000 : 1004))).toMatchObject({ isRiseDay: true, dailyRangeTenths: 0 });
});

it('needs 20 values for the daily range', () => {
  expect(classifyValues((hour) => (hour < 4 ? null : 1000 + hour)).dailyRangeTenths).toBe(190);
  expect(classifyValues((hour) => (hour < 5 ? null : 1000 + hour)).dailyRangeTenths).toBeNull();
});
