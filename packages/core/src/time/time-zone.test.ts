import { describe, expect, it } from 'vitest';
import { getDayHours, getUtcOffsetMinutes, isKnownTimeZone, toInstant } from './time-zone';

describe('toInstant', () => {
  it.each([
    {
      scenario: 'after a DST start',
      zone: 'America/Denver',
      date: '2027-03-14',
      time: '07:00',
      expected: '2027-03-14T13:00Z',
    },
    {
      scenario: 'that is skipped',
      zone: 'America/Denver',
      date: '2027-03-14',
      time: '02:30',
      expected: '2027-03-14T09:30Z',
    },
    {
      scenario: 'that repeats',
      zone: 'America/Denver',
      date: '2026-11-01',
      time: '01:30',
      expected: '2026-11-01T07:30Z',
    },
    {
      scenario: 'at a 45-minute offset',
      zone: 'Asia/Kathmandu',
      date: '2027-01-01',
      time: '00:00',
      expected: '2026-12-31T18:15Z',
    },
  ])('resolves a time $scenario', ({ zone, date, time, expected }) => {
    expect(toInstant({ date, time }, zone)).toBe(Date.parse(expected));
  });
});

describe('getDayHours', () => {
  it.each([
    { zone: 'America/Denver', date: '2026-11-01', expected: 25 },
    { zone: 'America/Denver', date: '2027-03-14', expected: 23 },
    { zone: 'America/Santiago', date: '2026-09-06', expected: 23 },
    { zone: 'America/Havana', date: '2025-11-02', expected: 25 },
    { zone: 'Asia/Kathmandu', date: '2027-01-01', expected: 24 },
  ])('gives $date in $zone $expected hours', ({ zone, date, expected }) => {
    const { startHour, endHour } = getDayHours(date, zone);
    expect(endHour - startHour).toBe(expected);
  });
});

it('uses tzdata in which Vancouver stays at UTC−7 in January 2027', () => {
  expect(getUtcOffsetMinutes(Date.parse('2027-01-15'), 'America/Vancouver')).toBe(-420);
});

it.each(['', 'Mars/Olympus', 'constructor', '__proto__'])('does not accept "%s" as a time zone', (name) => {
  expect(isKnownTimeZone(name)).toBe(false);
});
