import { expect, it } from 'vitest';
import { createEntryOn, DENVER } from '../../../../test/support/dated-entries';
import { summarizeRange } from '../summary';
import {
  averageDailySamples,
  collectHeadacheDates,
  compareDailyValues,
  compareHeadacheDays,
  sumDailySleepMinutes,
} from './health-comparison';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const summary = summarizeRange([createEntryOn('2027-01-05', { face: 2, symptoms: ['headache'] })], JANUARY);

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}-07:00`);
const createInterval = (start, end) => ({ startTime: parseTime(start), endTime: parseTime(end) });

it('assigns every part of a night, and a nap, to the date of waking', () => {
  const intervals = [
    createInterval('04T22:00', '04T23:30'),
    createInterval('04T23:45', '05T06:45'),
    createInterval('05T14:00', '05T14:20'),
    createInterval('05T23:00', '06T05:00'),
  ];
  expect(Object.fromEntries(sumDailySleepMinutes(intervals, DENVER.timeZone))).toEqual({
    '2027-01-05': 530,
    '2027-01-06': 360,
  });
});

it('weighs each date equally, and ignores dates outside the range', () => {
  const samples = Object.entries({
    '04T08:00': 60,
    '04T09:00': 60,
    '04T23:30': 90,
    '05T08:00': 40,
    '06T08:00': 50,
  }).map(([time, value]) => ({ time: parseTime(time), value }));
  const values = averageDailySamples([{ time: parseTime('01T00:00') - 1, value: 999 }, ...samples], DENVER.timeZone);
  expect(compareDailyValues(values, summary)).toEqual({
    unwellDays: { mean: 40, dayCount: 1 },
    otherDays: { mean: 60, dayCount: 2 },
  });
});

it('has no mean for a kind of day without a value', () => {
  expect(compareDailyValues(new Map([['2027-01-06', 50]]), summary).unwellDays).toEqual({ mean: null, dayCount: 0 });
});

it('collects headache dates from health records and the diary', () => {
  const headaches = [
    createInterval('10T22:00', '11T03:00'),
    createInterval('15T00:00', '16T00:00'),
    createInterval('20T00:00', '20T00:00'),
  ];
  expect(collectHeadacheDates(headaches, summary, DENVER.timeZone)).toEqual(
    new Set(['2027-01-05', '2027-01-10', '2027-01-11', '2027-01-15', '2027-01-20']),
  );
});

it('counts headache dates on drop days and other days, without undetermined days', () => {
  const days = [true, true, false, null].map((isDropDay, index) => ({ date: `2027-01-0${index + 1}`, isDropDay }));
  expect(compareHeadacheDays(new Set(['2027-01-02', '2027-01-04']), days)).toEqual({
    dropDays: { headacheCount: 1, dayCount: 2 },
    otherDays: { headacheCount: 0, dayCount: 1 },
  });
});
