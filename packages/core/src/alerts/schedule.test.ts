import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CURRENT_LOCATION_ID } from '../locations';
import { DEFAULT_SETTINGS } from '../settings';
import { DAY_MS, MINUTE_MS } from '../time';
import { listAlertSlots, listWallClockRanges } from './schedule';

function listSlotsAt(time, changes, locationTimeZone = changes.timeZone) {
  const now = Date.parse(time);
  return listAlertSlots({ ...DEFAULT_SETTINGS, ...changes }, { timeZone: locationTimeZone }, { startTime: now, now });
}

it.each([
  ['07:00 after the spring change', '2027-03-14T13:00Z', '07:00', ['2027-03-14']],
  ['a skipped 02:30, which moves to 03:30', '2027-03-14T09:30Z', '02:30', ['2027-03-14']],
  ['the first 01:30 of the autumn change', '2027-11-07T07:30Z', '01:30', ['2027-11-07']],
  ['the second 01:30 of the autumn change', '2027-11-07T08:30Z', '01:30', []],
])('schedules Denver for %s', (_scenario, time, morningTime, expected) => {
  expect(listSlotsAt(time, { timeZone: 'America/Denver', morningTime }).map((slot) => slot.dropDate)).toEqual(expected);
});

it("takes the time from the phone's zone and dropDate from the location's", () => {
  expect(listSlotsAt('2027-01-14T07:00+09:00', { timeZone: 'Asia/Tokyo' }, 'America/Denver')).toMatchObject([
    { kind: 'morning', dropDate: '2027-01-13' },
  ]);
});

it('lists no heads-up whose drop has started', () => {
  const window = { startTime: Date.parse('2027-01-14T10:00Z'), now: Date.parse('2027-01-14T12:00Z') };
  const slots = listAlertSlots(
    { ...DEFAULT_SETTINGS, headsUpOn: true, headsUpHours: 1 },
    { id: CURRENT_LOCATION_ID, timeZone: 'UTC' },
    window,
  );
  expect(slots.map((slot) => slot.scheduledAt)).toEqual([window.now]);
});

it('finds each day exactly once in consecutive windows across an offset change, inside the wall-clock ranges', () => {
  const offsetChanges = fc.constantFrom(
    ['America/Denver', '2027-03-14'],
    ['America/Denver', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-10-03'],
  );
  const times = fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:15', '03:00', '07:00', '23:30', '23:59');
  fc.assert(
    fc.property(offsetChanges, times, fc.integer({ min: 20, max: 120 }), ([timeZone, date], time, minuteCount) => {
      const schedule = { ...DEFAULT_SETTINGS, timeZone, morningTime: time };
      const stepMs = minuteCount * MINUTE_MS;
      const dropDates = [];
      for (let startTime = Date.parse(date) - DAY_MS; startTime < Date.parse(date) + 2 * DAY_MS; startTime += stepMs) {
        const window = { startTime, now: startTime + stepMs - 1 };
        for (const slot of listAlertSlots(schedule, { timeZone }, window).filter(({ kind }) => kind === 'morning')) {
          dropDates.push(slot.dropDate);
          expect(listWallClockRanges(window, timeZone).some(([start, end]) => start <= time && time <= end)).toBe(true);
        }
      }
      expect(dropDates.filter((dropDate) => dropDate === date)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 150 },
  );
});
