import { describe, expect, it } from 'vitest';
import { DROP_DAY_RULE, findDrops, findLargestDrop, getAlertDropTenths } from './drops';

/** Returns a series of constant pressure whose six-hour drop at each key of `dropsByHour` is its value. */
function createSeries(hourCount, dropsByHour) {
  const tenths = Array.from({ length: hourCount }, (_, hour) => 10_241 - (dropsByHour[hour - 6] ?? 0));
  return { startHour: 0, tenths };
}

describe('findDrops', () => {
  const series = createSeries(40, { 1: 39, 2: 40, 3: 55, 4: 55, 20: 55 });

  it('joins consecutive alert hours, and takes the first steepest hour', () => {
    const drops = findDrops(series, { startHour: 0, endHour: 24 }, DROP_DAY_RULE);
    expect(drops).toEqual([
      { startHour: 2, endHour: 10, steepestHour: 3, dropTenths: 55 },
      { startHour: 20, endHour: 26, steepestHour: 20, dropTenths: 55 },
    ]);
    expect(findLargestDrop(drops)).toBe(drops[0]);
  });

  it('cuts a drop at the bounds of the range', () => {
    expect(findDrops(series, { startHour: 3, endHour: 4 }, DROP_DAY_RULE)).toMatchObject([
      { startHour: 3, endHour: 9 },
    ]);
  });

  it('finds no drop at a missing hour or at the end of the series', () => {
    const tenths = [...Array(8).fill(10_100), null, 10_100];
    expect(findDrops({ startHour: 0, tenths }, { startHour: 0, endHour: 24 }, DROP_DAY_RULE)).toEqual([]);
  });
});

it.each([
  { scenario: 'exactly 2.0 hPa above the mean', history: Array(30).fill(25), expected: 45 },
  { scenario: 'just under 2.0 hPa above the mean', history: [26, ...Array(29).fill(25)], expected: null },
  { scenario: 'six earlier values', history: Array(6).fill(45), expected: 45 },
  { scenario: 'seven earlier values', history: Array(7).fill(45), expected: null },
  { scenario: 'a large drop 31 days earlier', history: [300, ...Array(30).fill(25)], expected: 45 },
])('the tide filter returns $expected for $scenario', ({ history, expected }) => {
  const hour = history.length * 24;
  const series = createSeries(hour + 7, Object.fromEntries([...history, 45].map((tenths, day) => [day * 24, tenths])));
  expect(getAlertDropTenths(series, hour, { thresholdTenths: 40, isTideFilterOn: true })).toBe(expected);
  expect(getAlertDropTenths(series, hour, DROP_DAY_RULE)).toBe(45);
});
