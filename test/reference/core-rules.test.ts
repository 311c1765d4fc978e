import { compareUnwellShares } from '@pressure-log/core/counts';
import { classifyDay, findDrops, findLargestDrop } from '@pressure-log/core/pressure';
import { getDayHours } from '@pressure-log/core/time';
import { expect, it } from 'vitest';
import { readReferenceCsv, readStation, STATIONS } from './reference-data';

it.each(STATIONS)('classifies every day of 2019 at $name', ({ name, timeZone }) => {
  const { series, expectedDays } = readStation(name);
  const actualDays = expectedDays.map(({ date }) => {
    const hours = getDayHours(date, timeZone);
    const day = classifyDay(series, hours);
    const alertDrop = findLargestDrop(findDrops(series, hours, { thresholdTenths: 40, isTideFilterOn: true }));
    return {
      date,
      hour_count: hours.endHour - hours.startHour,
      max_drop_tenths: day.maxDropTenths,
      is_drop_day: day.isDropDay,
      max_rise_tenths: day.maxRiseTenths,
      is_rise_day: day.isRiseDay,
      daily_range_tenths: day.dailyRangeTenths,
      medium_alert_drop_tenths: alertDrop?.dropTenths ?? null,
    };
  });
  expect(actualDays.length).toBeGreaterThan(360);
  expect(actualDays).toEqual(expectedDays);
});

it('matches the exact p-value and verdict of 1,000 tables', () => {
  const rows = readReferenceCsv('fisher_exact.csv');
  expect(rows).toHaveLength(1000);
  for (const row of rows) {
    const { pValue, verdict } = compareUnwellShares(
      { unwellCount: row.drop_unwell_count, dayCount: row.drop_day_count },
      { unwellCount: row.other_unwell_count, dayCount: row.other_day_count },
    );
    expect(pValue / row.p_value).toBeCloseTo(1, 9);
    expect(verdict).toBe(row.verdict);
  }
});
