import { expect, it } from 'vitest';
import { CURRENT_LOCATION_ID } from '../locations';
import { DROP_DAY_RULE, getCellKey } from '../pressure';
import { DAY_MS, fromEpochDay, getDayHours } from '../time';
import { estimateAlertFrequency, listRecentDayHours } from './alert-frequency';
import { listMonitoredDays, summarizeAlerts, verifyAlert } from './alert-history';

const cell = { lat: 0, lon: 0 };

/** Returns epoch days 0 to 99, with a drop of 5 hPa on those that satisfy `isDropDay`. */
function createSeries(isDropDay) {
  const getTenths = (_, hour) => (hour % 24 === 12 && isDropDay(Math.floor(hour / 24)) ? 10_050 : 10_100);
  return { startHour: 0, tenths: Array.from({ length: 2400 }, getTenths) };
}

it.each([
  [3, { period: 'week', alertDayCount: 2 }],
  [10, { period: 'month', alertDayCount: 3 }],
  [60, { period: 'total', alertDayCount: 2 }],
])('describes a drop every %i days as %j', (interval, expected) => {
  const series = createSeries((day) => day % interval === 0);
  const days = listRecentDayHours(series, fromEpochDay(90), 'UTC');
  expect(days).toHaveLength(90);
  expect(estimateAlertFrequency(series, days, DROP_DAY_RULE)).toEqual(expected);
});

it('gives no frequency for less than a week of data', () => {
  const series = createSeries(() => true);
  expect(estimateAlertFrequency(series, listRecentDayHours(series, fromEpochDay(6), 'UTC'), DROP_DAY_RULE)).toBeNull();
});

it.each([
  [{ maxDropTenths: 40, isDropDay: true }, 40, 'hit'],
  [{ maxDropTenths: -12, isDropDay: false }, 0, 'falseAlarm'],
  [{ maxDropTenths: 10, isDropDay: null }, null, null],
])('verifies %j as %s, %s', (day, updatedDropTenths, outcome) => {
  const hours = { startHour: 0, endHour: 24 };
  expect(verifyAlert(DROP_DAY_RULE, { ...day, hours }, DAY_MS)).toEqual({ updatedDropTenths, outcome });
});

it('summarizes only the days between the setup of alerts and the download of the history', () => {
  const createEvent = (day, outcome, changes) => ({
    dropDate: fromEpochDay(day),
    locationId: CURRENT_LOCATION_ID,
    cell,
    outcome,
    ...changes,
  });
  const events = [
    createEvent(17, 'hit', { locationId: 'saved', cell: { lat: 10, lon: 10 } }),
    createEvent(14, 'falseAlarm'),
    createEvent(12, 'hit', { kind: 'morning' }),
    createEvent(12, 'hit', { kind: 'evening' }),
  ];
  const windowDays = Array.from({ length: 30 }, (_, day) => ({
    date: fromEpochDay(day),
    hours: getDayHours(fromEpochDay(day), 'UTC'),
    cell,
    unwellReason: [5, 12, 17, 25].includes(day) ? 'sameDay' : null,
  }));
  const days = listMonitoredDays({
    history: { events, generatedAt: 20.5 * DAY_MS },
    windowDays,
    currentLocation: { cell, timeZone: 'UTC', createdAt: 10.5 * DAY_MS },
    today: fromEpochDay(30),
  });
  const seriesByCell = new Map([[getCellKey(cell), createSeries((day) => [5, 10, 12, 16, 25].includes(day))]]);
  expect(summarizeAlerts({ events, days, seriesByCell, rule: DROP_DAY_RULE })).toEqual({
    alertDays: { unwellCount: 1, dayCount: 2 },
    otherDays: { unwellCount: 1, dayCount: 7 },
    hitCount: 2,
    falseAlarmCount: 1,
    missedDropCount: 1,
  });
});
