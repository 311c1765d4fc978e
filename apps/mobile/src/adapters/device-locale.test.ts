import { expect, it } from 'vitest';
import { createDeviceLocale } from './device-locale';

const calendarSettings = { getFirstDayOfWeek: () => 1 };
const createLibrary = (country) => ({
  getCountry: () => country,
  getLocales: () => [{ languageTag: 'ja-JP' }, { languageTag: 'en-JP' }],
  getTimeZone: () => 'Asia/Tokyo',
  uses24HourClock: () => true,
});

it('reads the current system settings at each call', () => {
  const library = createLibrary('JP');
  const deviceLocale = createDeviceLocale(library, calendarSettings);
  expect(deviceLocale.getSettings()).toEqual({
    languageTags: ['ja-JP', 'en-JP'],
    regionCode: 'JP',
    timeZone: 'Asia/Tokyo',
    uses24HourClock: true,
    firstDayOfWeek: 1,
  });
  library.getTimeZone = () => 'America/Denver';
  expect(deviceLocale.getSettings().timeZone).toBe('America/Denver');
});

it.each([
  ['in', 'IN'],
  ['001', 'ZZ'],
  ['GLOBAL', 'ZZ'],
  ['', 'ZZ'],
])('maps the country "%s" to the region code %s', (country, expected) => {
  expect(createDeviceLocale(createLibrary(country), calendarSettings).getSettings().regionCode).toBe(expected);
});
