import { expect, it } from 'vitest';
import { fromEpochDay, HOUR_MS, toEpochDay } from '../time';
import { createEntryTime, groupNewestEntriesByDay } from '.';

const LATEST_INSTANT = Date.parse('2027-01-13T20:00Z');
/** Three entries a day. */
const ENTRIES = Array.from({ length: 11_000 }, (_, index) =>
  createEntryTime(LATEST_INSTANT - index * 8 * HOUR_MS, 'UTC'),
);

it('returns whole days, and reads no entry far beyond them', () => {
  const unreadableEntry = {
    get loggedFor() {
      throw new Error('entries[20] was read');
    },
  };
  const page = groupNewestEntriesByDay(ENTRIES.with(20, unreadableEntry), {
    minEntryCount: 4,
    earliestEpochDay: -Infinity,
  });
  expect(page.days.map((day) => day.entries)).toEqual([ENTRIES.slice(0, 3), ENTRIES.slice(3, 6)]);
  expect(page.olderEntries).toBe('available');
});

it.each([
  { entryCount: 0, earliestDate: '2027-01-12', dayCount: 0, olderEntries: 'none' },
  { entryCount: 6, earliestDate: '2027-01-12', dayCount: 2, olderEntries: 'none' },
  { entryCount: 7, earliestDate: '2027-01-12', dayCount: 2, olderEntries: 'hidden' },
  { entryCount: 7, earliestDate: '2027-02-01', dayCount: 0, olderEntries: 'hidden' },
])('limits $entryCount entries to $earliestDate', ({ entryCount, earliestDate, dayCount, olderEntries }) => {
  const page = groupNewestEntriesByDay(ENTRIES.slice(0, entryCount), {
    minEntryCount: 100,
    earliestEpochDay: toEpochDay(earliestDate),
  });
  expect(page).toMatchObject({ days: { length: dayCount }, olderEntries });
});

it('lists each date once and in order after travel across the date line', () => {
  const entries = [
    createEntryTime(Date.parse('2027-01-13T20:00-10:00'), 'Pacific/Honolulu'),
    createEntryTime(Date.parse('2027-01-14T00:30+13:00'), 'Pacific/Auckland'),
    createEntryTime(Date.parse('2027-01-13T00:30+13:00'), 'Pacific/Auckland'),
  ];
  const { days } = groupNewestEntriesByDay(entries, { minEntryCount: 1, earliestEpochDay: -Infinity });
  expect(days.map((day) => [fromEpochDay(day.epochDay), day.entries.length])).toEqual([
    ['2027-01-14', 1],
    ['2027-01-13', 2],
  ]);
});
