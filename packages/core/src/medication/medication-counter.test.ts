import { describe, expect, it } from 'vitest';
import { createDailyEntries, createEntryOn } from '../../../../test/support/dated-entries';
import { addDays } from '../time';
import { countMedicationUse } from './medication-counter';

const TODAY = '2027-01-13';

const createDoses = (medicationClass, name = 'Medicine') => [{ name, class: medicationClass, count: 2 }];
const createDoseDays = (medicationClass, dayCount, newestDayAge = 0) =>
  createDailyEntries(addDays(TODAY, -newestDayAge), dayCount, { doses: createDoses(medicationClass) });
const getStatuses = (entries) => countMedicationUse(entries, TODAY).groups.map((use) => use.status);

describe.each([
  { medicationClass: 'painkiller', group: 'painkiller', limitDays: 15 },
  { medicationClass: 'triptan', group: 'triptanOrSimilar', limitDays: 10 },
  { medicationClass: 'combination', group: 'triptanOrSimilar', limitDays: 10 },
  { medicationClass: 'opioid', group: 'triptanOrSimilar', limitDays: 10 },
  { medicationClass: 'ergot', group: 'triptanOrSimilar', limitDays: 10 },
])('the limit of $medicationClass', ({ medicationClass, group, limitDays }) => {
  it.each([
    { offsets: [-1], status: 'belowLimit' },
    { offsets: [0], status: 'limitMet' },
    { offsets: [1], status: 'limitMet' },
    { offsets: [0, 0, 0, 0], status: 'sustained' },
    { offsets: [0, 0, 0, -1, 5], status: 'limitMet' },
    { offsets: [0, 5, -1, 5], status: 'limitMet' },
    { offsets: [0, -1, 5, 5], status: 'limitMet' },
    { offsets: [-1, 5, 5, 5], status: 'belowLimit' },
  ])('is $status when the blocks differ from it by $offsets days', ({ offsets, status }) => {
    const entries = offsets.flatMap((offset, index) => createDoseDays(medicationClass, limitDays + offset, index * 30));
    const use = countMedicationUse(entries, TODAY);
    expect(use.groups).toContainEqual({ group, limitDays, dayCount: limitDays + offsets[0], status });
    expect(use.hasFrequentCombinedUse).toBe(false);
  });
});

it('shows no notice for 30 days of propranolol', () => {
  const entries = createDailyEntries(TODAY, 30, { doses: createDoses('other', 'Propranolol') });
  expect(countMedicationUse(entries, TODAY)).toMatchObject({ combinedDayCount: 0, hasFrequentCombinedUse: false });
  expect(getStatuses(entries)).toEqual(['belowLimit', 'belowLimit']);
});

it('pools triptans and similar classes, and counts a date once', () => {
  const triptanDays = createDoseDays('triptan', 5);
  expect(getStatuses([...triptanDays, ...createDoseDays('opioid', 5, 5)])).toEqual(['belowLimit', 'limitMet']);
  expect(getStatuses([...triptanDays, ...createDoseDays('opioid', 5, 4)])).toEqual(['belowLimit', 'belowLimit']);
});

it.each([
  { scenario: '9 days together', triptanCount: 4, triptanDayAge: 5, expected: false },
  { scenario: '10 days together', triptanCount: 5, triptanDayAge: 5, expected: true },
  { scenario: '10 doses on 9 dates', triptanCount: 5, triptanDayAge: 4, expected: false },
  { scenario: 'a group at its limit', triptanCount: 10, triptanDayAge: 5, expected: false },
])('hasFrequentCombinedUse is $expected for $scenario', ({ triptanCount, triptanDayAge, expected }) => {
  const entries = [...createDoseDays('painkiller', 5), ...createDoseDays('triptan', triptanCount, triptanDayAge)];
  expect(countMedicationUse(entries, TODAY).hasFrequentCombinedUse).toBe(expected);
});

// In Denver, 2026-11-01 has 25 hours and 2027-03-14 has 23.
it.each([
  { today: '2026-11-30', date: '2026-11-01', time: '00:00', expectedCount: 1 },
  { today: '2026-11-30', date: '2026-10-31', time: '23:59', expectedCount: 0 },
  { today: '2026-12-01', date: '2026-11-01', time: '23:59', expectedCount: 0 },
  { today: '2026-12-01', date: '2026-11-02', time: '00:00', expectedCount: 1 },
  { today: '2026-11-01', date: '2026-11-01', time: '23:59', expectedCount: 1 },
  { today: '2027-04-12', date: '2027-03-14', time: '00:00', expectedCount: 1 },
  { today: '2027-04-12', date: '2027-03-13', time: '23:59', expectedCount: 0 },
  { today: '2027-04-13', date: '2027-03-14', time: '23:59', expectedCount: 0 },
  { today: '2027-04-13', date: '2027-03-15', time: '00:00', expectedCount: 1 },
])('counts $expectedCount days on $today for a dose at $date $time', ({ today, date, time, expectedCount }) => {
  const entry = createEntryOn(date, { time, doses: createDoses('triptan') });
  expect(countMedicationUse([entry], today).combinedDayCount).toBe(expectedCount);
});
