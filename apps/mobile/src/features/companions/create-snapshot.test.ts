import { pressureSnapshotSchema } from '@pressure-log/core/companions';
import { DROP_DAY_RULE } from '@pressure-log/core/pressure';
import { HOUR_MS, toEpochHour } from '@pressure-log/core/time';
import { expect, it } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { createSnapshot } from './create-snapshot';

/** Wednesday, 12:20 in Tokyo. */
const NOW = Date.parse('2027-01-13T03:20:00Z');
/** Falls 1 hPa an hour from hour 30 to hour 36. */
const getFrontTenths = (offset) => 10130 - 10 * Math.min(Math.max(offset - 30, 0), 6);

function createTestSnapshot(getTenths, { language = 'en', unit = 'hPa' } = {}) {
  const tenths = Array.from({ length: 100 }, (_, index) => getTenths(index - 10));
  const snapshot = createSnapshot({
    forecast: { series: { startHour: toEpochHour(NOW) - 10, tenths }, updatedAt: NOW - HOUR_MS },
    locationName: '',
    alertRule: DROP_DAY_RULE,
    hasWidgetGraph: false,
    now: NOW,
    timeZone: 'Asia/Tokyo',
    formatter: createFormatter({ language, unit, regionCode: 'US', uses24HourClock: true }),
    t: createI18n(language).t,
  });
  return pressureSnapshotSchema.nullable().parse(snapshot);
}

it('gives each hour its own value, trend and outlook', () => {
  const snapshot = createTestSnapshot(getFrontTenths);
  expect(snapshot).toMatchObject({
    locationName: 'Current location',
    staleTime: NOW + 5 * HOUR_MS,
    updatedText: 'Updated Jan 13, 11:20',
    minimumText: '1005.0',
    maximumText: '1015.0',
  });
  expect([0, 20, 33, 47].map((index) => snapshot.hours[index])).toMatchObject([
    { timeText: '12:00', valueText: '1013.0', level: 0.8, outlookText: 'No sharp drop in the next 24 hours' },
    { trendText: 'Steady', isInDrop: false, outlookText: 'Falls 6.0 hPa from Thu 18:00' },
    { trendText: 'Falling', isInDrop: true, outlookText: 'A drop of 6.0 hPa, until Fri 00:00' },
    { valueText: '1007.0', level: 0.2, isInDrop: false, endTime: Date.parse('2027-01-15T03:00:00Z') },
  ]);
});

it('never understates a drop that enters the 24-hour outlook', () => {
  const texts = createTestSnapshot(getFrontTenths)
    .hours.slice(0, 30)
    .map((hour) => hour.outlookText);
  expect([...new Set(texts)]).toEqual(['No sharp drop in the next 24 hours', 'Falls 6.0 hPa from Thu 18:00']);
});

it("uses the user's language and unit", () => {
  const { unit, hours } = createTestSnapshot(getFrontTenths, { language: 'ja', unit: 'inHg' });
  expect([unit, hours[20].valueText, hours[20].outlookText]).toEqual(['inHg', '29.91', '木曜 18:00から0.18 inHg低下']);
});

it('states no value, trend or calm outlook across a missing hour', () => {
  const { hours } = createTestSnapshot((offset) => (offset === 2 ? null : 10131));
  expect([hours[0], hours[2], hours[5]]).toMatchObject([
    { outlookText: '', level: 0.5 },
    { valueText: '–', level: null },
    { trendSymbol: '', trendText: '' },
  ]);
});

it('returns null for a forecast that has ended', () => {
  expect(createTestSnapshot((offset) => (offset < 0 ? 10130 : null))).toBeNull();
});
