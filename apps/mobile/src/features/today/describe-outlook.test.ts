import { toEpochHour } from '@pressure-log/core/time';
import { expect, it } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { describeOutlook } from './describe-outlook';

/** Wednesday, 12:30 in New York. */
const NOW = Date.parse('2027-01-13T17:30:00Z');
const NO_DROP = { nextDrop: null, dailyDip: null, endedDrop: null, coveredHourCount: 48 };

function createContext({ language = 'en', unit = 'hPa', timeZone = 'America/New_York' } = {}) {
  const formatter = createFormatter({ language, regionCode: 'US', uses24HourClock: true, unit });
  return { t: createI18n(language).t, formatter, now: NOW, timeZone };
}
const createDrop = (hoursAhead) => ({ dropTenths: 62, steepestHour: toEpochHour(NOW) + hoursAhead });

it.each([
  { hoursAhead: 0, expected: 'A drop of 6.2 hPa is under way, 12:00–18:00' },
  { hoursAhead: 11, expected: 'Pressure falls 6.2 hPa today, 23:00–05:00' },
  { hoursAhead: 21, expected: 'Pressure falls 6.2 hPa tomorrow, 09:00–15:00' },
  { hoursAhead: 6 * 24, expected: 'Pressure falls 6.2 hPa on Tuesday, 12:00–18:00' },
  { hoursAhead: 7 * 24, expected: 'Pressure falls 6.2 hPa on Jan 20, 12:00–18:00' },
  { hoursAhead: 21, unit: 'inHg', expected: 'Pressure falls 0.18 inHg tomorrow, 09:00–15:00' },
  { hoursAhead: 2, timeZone: 'Asia/Kathmandu', expected: 'Pressure falls 6.2 hPa tomorrow, 00:45–06:45' },
  { hoursAhead: 21, language: 'ja', expected: '明日の09:00〜15:00に、気圧が6.2 hPa下がります' },
])('says "$expected"', ({ hoursAhead, expected, ...options }) => {
  expect(describeOutlook({ ...NO_DROP, nextDrop: createDrop(hoursAhead) }, createContext(options)).headline).toBe(
    expected,
  );
});

it.each([
  { coveredHourCount: 48, expected: 'No sharp drop expected in the next 48 hours' },
  { coveredHourCount: 230, expected: 'No sharp drop expected in the next 9 days' },
  { coveredHourCount: null, expected: 'No forecast for the next few hours' },
])('says "$expected"', ({ coveredHourCount, expected }) => {
  expect(describeOutlook({ ...NO_DROP, coveredHourCount }, createContext()).headline).toBe(expected);
});

it('names the usual daily dip', () => {
  expect(describeOutlook({ ...NO_DROP, dailyDip: createDrop(22) }, createContext())).toEqual({
    headline: 'No unusual drop expected in the next 48 hours',
    notes: ['The usual daily dip: 6.2 hPa tomorrow, 10:00–16:00.'],
  });
});

it.each([
  { hoursAhead: -12, expected: 'Pressure fell 6.2 hPa earlier today, 00:00–06:00.' },
  { hoursAhead: -14, expected: 'Pressure fell 6.2 hPa overnight, 22:00–04:00.' },
])('adds "$expected"', ({ hoursAhead, expected }) => {
  expect(describeOutlook({ ...NO_DROP, endedDrop: createDrop(hoursAhead) }, createContext())).toEqual({
    headline: 'No further sharp drop expected in the next 48 hours',
    notes: [expected],
  });
});
