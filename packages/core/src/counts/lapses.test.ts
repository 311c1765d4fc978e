import { expect, it } from 'vitest';
import { createEntryOn } from '../../../../test/support/dated-entries';
import { addDays } from '../time';
import { listWindowDays } from './count-days';
import { excludeLapses } from './lapses';

const TODAY = '2027-01-13';
const WINDOW_DAYS = 20;

it.each([
  { scenario: 'no entry', dayAges: [], expectedCount: 0 },
  { scenario: 'an inner run of 13 days', dayAges: [15, 1], expectedCount: 15 },
  { scenario: 'an inner run of 14 days', dayAges: [16, 1], expectedCount: 2 },
  { scenario: 'a final run of 13 days', dayAges: [14], expectedCount: 14 },
  { scenario: 'a final run of 14 days', dayAges: [17, 15], expectedCount: 3 },
  { scenario: 'a run of 13 days that begins before the window', dayAges: [30, 16, 8], expectedCount: 20 },
  { scenario: 'a run of 14 days that begins before the window', dayAges: [31, 16, 8], expectedCount: 16 },
  { scenario: 'entries only before the window', dayAges: [100], expectedCount: 0 },
])('excludeLapses keeps $expectedCount days for $scenario', ({ dayAges, expectedCount }) => {
  const entries = dayAges.map((dayAge) => createEntryOn(addDays(TODAY, -dayAge)));
  const days = listWindowDays(entries, TODAY, WINDOW_DAYS);
  const keptDays = excludeLapses(days, entries);
  expect(keptDays).toHaveLength(expectedCount);
  expect(keptDays.filter((day) => day.isLogged)).toEqual(days.filter((day) => day.isLogged));
});
