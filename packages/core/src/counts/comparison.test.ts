import { describe, expect, it } from 'vitest';
import { compareDropDays } from './comparison';
import { computeDetailedCounts } from './detailed-counts';

const UNDETERMINED_DAY = {
  isLogged: true,
  unwellReason: null,
  isDropDay: null,
  maxDropTenths: null,
  isRiseDay: null,
  dailyRangeTenths: null,
};
const createDays = (dayCount, fields) => Array(dayCount).fill({ ...UNDETERMINED_DAY, ...fields });

describe('compareDropDays', () => {
  it.each([
    { entryCount: 30, dropCount: 5, otherCount: 5, isLogged: true, hasResult: true },
    { entryCount: 29, dropCount: 5, otherCount: 5, isLogged: true, hasResult: false },
    { entryCount: 30, dropCount: 4, otherCount: 50, isLogged: true, hasResult: false },
    { entryCount: 30, dropCount: 50, otherCount: 4, isLogged: true, hasResult: false },
    { entryCount: 500, dropCount: 30, otherCount: 60, isLogged: false, hasResult: false },
  ])(
    'hasResult is $hasResult with $entryCount entries, $dropCount + $otherCount days and isLogged $isLogged',
    ({ entryCount, dropCount, otherCount, isLogged, hasResult }) => {
      const days = [
        ...createDays(dropCount, { isDropDay: true, isLogged }),
        ...createDays(otherCount, { isDropDay: false, isLogged }),
      ];
      expect(compareDropDays(days, entryCount).result !== null).toBe(hasResult);
    },
  );

  it('leaves undetermined days out of both groups, and counts a day without a log as not unwell', () => {
    const days = [
      ...createDays(2, { isDropDay: true, unwellReason: 'sameDay' }),
      ...createDays(1, { isDropDay: true, unwellReason: 'nextDay', isLogged: false }),
      ...createDays(6, { isDropDay: false, isLogged: false }),
      ...createDays(4, { unwellReason: 'sameDay' }),
    ];
    expect(compareDropDays(days, 30)).toMatchObject({
      dropDays: { unwellCount: 3, dayCount: 3 },
      otherDays: { unwellCount: 0, dayCount: 6 },
      windowDayCount: 13,
      loggedDayCount: 6,
      undeterminedDayCount: 4,
    });
  });
});

describe('computeDetailedCounts', () => {
  const createMeasuredDays = (measure, values, unwellValue) =>
    values.flatMap((value) =>
      createDays(1, { [measure]: value, unwellReason: value === unwellValue ? 'sameDay' : null }),
    );

  it('bins drops at 4, 6 and 8 hPa', () => {
    const days = createMeasuredDays('maxDropTenths', [null, -5, 39, 40, 59, 60, 79, 80], 60);
    expect(computeDetailedCounts(days).dropBins).toEqual([
      { minTenths: 40, maxTenths: 59, unwellCount: 0, dayCount: 2 },
      { minTenths: 60, maxTenths: 79, unwellCount: 1, dayCount: 2 },
      { minTenths: 80, maxTenths: null, unwellCount: 0, dayCount: 1 },
    ]);
  });

  it('bins swings at 5 and 10 hPa', () => {
    const days = createMeasuredDays('dailyRangeTenths', [null, 0, 49, 50, 99, 100], 100);
    expect(computeDetailedCounts(days).swingBins).toEqual([
      { minTenths: 0, maxTenths: 49, unwellCount: 0, dayCount: 2 },
      { minTenths: 50, maxTenths: 99, unwellCount: 0, dayCount: 2 },
      { minTenths: 100, maxTenths: null, unwellCount: 1, dayCount: 1 },
    ]);
  });

  it('compares rise days with the determined rest', () => {
    expect(computeDetailedCounts(createMeasuredDays('isRiseDay', [true, false, false, null], true))).toMatchObject({
      riseDays: { unwellCount: 1, dayCount: 1 },
      nonRiseDays: { unwellCount: 0, dayCount: 2 },
    });
  });
});
