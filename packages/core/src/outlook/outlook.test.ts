import { describe, expect, it } from 'vitest';
import { findDropOutlook, findEndedDrop, findPressureTrend, findSeaLevelTenths } from '.';

const NOW_HOUR = 40 * 24;
const FORECAST_RANGE = { startHour: NOW_HOUR, endHour: NOW_HOUR + 48 };
const RULE = { thresholdTenths: 40, isTideFilterOn: true };

/** `getDecrease` receives hours relative to NOW_HOUR, and returns tenths below 1013 hPa or null. */
function createSeries(getDecrease) {
  const decreases = Array.from({ length: NOW_HOUR + 240 }, (_, hour) => getDecrease(hour - NOW_HOUR));
  return { startHour: 0, tenths: decreases.map((decrease) => (decrease === null ? null : 10130 - decrease)) };
}
const getFrontDecrease = (hour, startHour) => 10 * Math.min(6, Math.max(0, hour - startHour));
const getTideDecrease = (hour) => 7 * Math.max(0, 6 - Math.abs(((hour + NOW_HOUR) % 24) - 16));

describe('findDropOutlook', () => {
  it.each([
    { scenario: 'a drop tomorrow', startHour: 21, expected: { dropTenths: 60, steepestHour: NOW_HOUR + 21 } },
    { scenario: 'a drop in its last hour', startHour: -5, expected: { dropTenths: 60, steepestHour: NOW_HOUR - 5 } },
  ])('finds $scenario', ({ startHour, expected }) => {
    const series = createSeries((hour) => getFrontDecrease(hour, startHour));
    expect(findDropOutlook(series, FORECAST_RANGE, RULE)).toMatchObject({ nextDrop: expected, dailyDip: null });
  });

  it.each([
    { scenario: 'has ended', startHour: -8 },
    { scenario: 'has ended inside a window that is still open', startHour: -6 },
    { scenario: 'lies beyond the range', startHour: 60 },
  ])('ignores a drop that $scenario', ({ startHour }) => {
    const series = createSeries((hour) => getFrontDecrease(hour, startHour));
    const expected = { nextDrop: null, dailyDip: null, coveredHourCount: 48 };
    expect(findDropOutlook(series, FORECAST_RANGE, RULE)).toEqual(expected);
  });

  it('names a skipped drop as the daily dip, and as the next drop without the tide filter', () => {
    const series = createSeries(getTideDecrease);
    const dip = { dropTenths: 42, steepestHour: NOW_HOUR + 10 };
    expect(findDropOutlook(series, FORECAST_RANGE, RULE)).toMatchObject({ nextDrop: null, dailyDip: dip });
    expect(findDropOutlook(series, FORECAST_RANGE, { ...RULE, isTideFilterOn: false })).toMatchObject({
      nextDrop: dip,
      dailyDip: null,
    });
  });

  it('does not call a front that coincides with the tide a daily dip', () => {
    const series = createSeries((hour) => getTideDecrease(hour) + getFrontDecrease(hour, 10));
    expect(findDropOutlook(series, FORECAST_RANGE, RULE)).toMatchObject({
      nextDrop: { dropTenths: 102 },
      dailyDip: null,
    });
  });

  it.each([
    { missingHour: 20, expected: 19 },
    { missingHour: 7, expected: 6 },
    { missingHour: 6, expected: null },
    { missingHour: 0, expected: null },
  ])('covers $expected hours if hour $missingHour is missing', ({ missingHour, expected }) => {
    const series = createSeries((hour) => (hour === missingHour ? null : 0));
    expect(findDropOutlook(series, FORECAST_RANGE, RULE)).toMatchObject({ nextDrop: null, coveredHourCount: expected });
  });
});

describe('findEndedDrop', () => {
  it.each([
    { startHour: -5, expected: undefined },
    { startHour: -6, expected: 60 },
    { startHour: -17, expected: 60 },
    { startHour: -18, expected: undefined },
  ])('returns $expected for the last 12 hours and a drop from hour $startHour', ({ startHour, expected }) => {
    const series = createSeries((hour) => getFrontDecrease(hour, startHour));
    const range = { startHour: NOW_HOUR - 12, endHour: NOW_HOUR };
    expect(findEndedDrop(series, range, { ...RULE, thresholdTenths: 60 })?.dropTenths).toBe(expected);
  });
});

describe('findPressureTrend', () => {
  it.each([
    { tenths: [10130, 10130, 10130, 10120], expected: { direction: 'falling', changeTenths: -10 } },
    { tenths: [10130, 10130, 10130, 10121], expected: { direction: 'steady', changeTenths: -9 } },
    { tenths: [10130, null, null, 10140], expected: { direction: 'rising', changeTenths: 10 } },
    { tenths: [null, 10130, 10130, 10130], expected: null },
  ])('returns $expected for $tenths', ({ tenths, expected }) => {
    expect(findPressureTrend({ startHour: 0, tenths }, 3)).toEqual(expected);
  });
});

describe('findSeaLevelTenths', () => {
  it.each([
    // The standard atmosphere has 845.6 hPa at 1,500 m.
    { surfaceTenths: 8456, elevationMeters: 1500, expected: 10133 },
    { surfaceTenths: 10000, elevationMeters: 101, expected: 10121 },
    { surfaceTenths: 10000, elevationMeters: 100, expected: null },
    { surfaceTenths: 10000, elevationMeters: null, expected: null },
  ])('returns $expected at $elevationMeters m', ({ surfaceTenths, elevationMeters, expected }) => {
    expect(findSeaLevelTenths(surfaceTenths, elevationMeters)).toBe(expected);
  });
});
