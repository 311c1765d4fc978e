import { getGraphBounds, TIER_LIMITS } from '@pressure-log/core/tiers';
import { getDayHours } from '@pressure-log/core/time';
import { expect, it } from 'vitest';
import { clampRange, getAdjacentRange } from './graph-range';

const timeZone = 'America/Denver';

it.each([
  { tier: 'free', startDate: '2027-01-06', forecastHourCount: 48 },
  { tier: 'pro', startDate: '2026-10-15', forecastHourCount: 240 },
])('lets $tier see from $startDate to $forecastHourCount hours ahead', ({ tier, startDate, forecastHourCount }) => {
  const currentHour = getDayHours('2027-01-13', timeZone).startHour + 10;
  expect(getGraphBounds({ today: '2027-01-13', currentHour, timeZone }, TIER_LIMITS[tier])).toEqual({
    startHour: getDayHours(startDate, timeZone).startHour,
    endHour: currentHour + forecastHourCount,
  });
});

it.each([
  { startHour: 120, endHour: 140, expected: { startHour: 120, endHour: 140 } },
  { startHour: 90, endHour: 110, expected: { startHour: 100, endHour: 120 } },
  { startHour: 190, endHour: 210, expected: { startHour: 180, endHour: 200 } },
  { startHour: 0, endHour: 500, expected: { startHour: 100, endHour: 200 } },
])('clamps $startHour–$endHour to $expected', ({ expected, ...range }) => {
  expect(clampRange(range, { startHour: 100, endHour: 200 })).toEqual(expected);
});

it.each([
  { date: '2026-11-02', direction: -1, expected: '2026-11-01' },
  { date: '2026-11-01', direction: -1, expected: '2026-10-31' },
  { date: '2027-03-14', direction: 1, expected: '2027-03-15' },
])('steps from $date to the whole of $expected', ({ date, direction, expected }) => {
  expect(getAdjacentRange(getDayHours(date, timeZone), direction, timeZone)).toEqual(getDayHours(expected, timeZone));
});
