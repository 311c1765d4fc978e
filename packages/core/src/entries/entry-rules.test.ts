import { describe, expect, it } from 'vitest';
import { HOUR_MS, toEpochHour, toLocalDate } from '../time';
import {
  createEntryFields,
  filterEntriesByDate,
  findUnloggedYesterdayInstant,
  getEntryDateTime,
  getEntryPressureTenths,
  isAddedLater,
  isUnwell,
  readEntryPressure,
} from '.';

const NEW_YORK = 'America/New_York';

function createEntry(loggedFor, overrides = {}) {
  const instant = Date.parse(loggedFor);
  return createEntryFields({ face: 2, loggedFor: instant, createdAt: instant, timeZone: NEW_YORK, ...overrides });
}

it('counts faces 1 and 2 as unwell', () => {
  expect([1, 2, 3, 4, 5].filter((face) => isUnwell({ face }))).toEqual([1, 2]);
});

it('keeps the date of an entry logged at 00:30 in Auckland when it is read in Kathmandu', () => {
  const entry = createEntry('2027-01-14T00:30+13:00', { timeZone: 'Pacific/Auckland' });
  expect(toLocalDate(entry.loggedFor, 'Asia/Kathmandu')).toBe('2027-01-13');
  expect(getEntryDateTime(entry)).toEqual({ date: '2027-01-14', time: '00:30' });
  expect(filterEntriesByDate([entry], { startDate: '2027-01-14', endDate: '2027-01-14' })).toEqual([entry]);
  expect(filterEntriesByDate([entry], { startDate: '2027-01-01', endDate: '2027-01-13' })).toEqual([]);
  expect(findUnloggedYesterdayInstant([entry], Date.parse('2027-01-15T09:00+05:45'), 'Asia/Kathmandu')).toBeNull();
});

it.each([
  { loggedFor: '2027-01-12T20:00', createdAt: '2027-01-13T12:00', expected: true },
  { loggedFor: '2027-01-12T20:00', createdAt: '2027-01-13T02:00', expected: true },
  { loggedFor: '2027-01-12T20:00', createdAt: '2027-01-13T01:59', expected: false },
  { loggedFor: '2027-01-12T06:00', createdAt: '2027-01-12T23:59', expected: false },
])('isAddedLater is $expected for $loggedFor created at $createdAt', ({ loggedFor, createdAt, expected }) => {
  expect(isAddedLater(createEntry(`${loggedFor}-05:00`, { createdAt: Date.parse(`${createdAt}-05:00`) }))).toBe(
    expected,
  );
});

it('logs yesterday at 21:00 in the offset of yesterday', () => {
  const instant = findUnloggedYesterdayInstant([], Date.parse('2027-03-14T09:00-04:00'), NEW_YORK);
  expect(instant).toBe(Date.parse('2027-03-13T21:00-05:00'));
});

describe('entry pressure', () => {
  const fields = createEntry('2027-01-13T17:59Z', { cell: { lat: 40.75, lon: -74 } });
  const series = { startHour: toEpochHour(fields.loggedFor), tenths: [10084, 10070] };
  const entry = { ...fields, pressure: readEntryPressure(fields, series) };

  it('is the value of the UTC hour that contains loggedFor', () => {
    expect(getEntryPressureTenths(entry)).toBe(10084);
  });

  it('is null for a missing hour, and after the hour or cell changes', () => {
    expect(readEntryPressure(fields, { ...series, tenths: [null, 10070] })).toBeNull();
    expect(getEntryPressureTenths({ ...entry, loggedFor: entry.loggedFor - HOUR_MS })).toBeNull();
    expect(getEntryPressureTenths({ ...entry, cell: { lat: 39.75, lon: -105 } })).toBeNull();
  });
});
