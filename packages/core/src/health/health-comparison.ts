import groupBy from 'lodash/groupBy.js';
import mean from 'lodash/mean.js';
import meanBy from 'lodash/meanBy.js';
import type { ClassifiedDay } from '../counts';
import type { RangeSummary } from '../summary';
import { HOUR_MS, isDateInRange, listDates, MINUTE_MS, toLocalDate, type LocalDate } from '../time';

/** Sleep that ends at 18:00 or later belongs to the next date, so a night that spans midnight stays whole. */
const SLEEP_DATE_OFFSET_MS = 6 * HOUR_MS;

interface Interval {
  startTime: number;
  endTime: number;
}

export type DailyValues = ReadonlyMap<LocalDate, number>;

/** `mean` is null if `dayCount`, the number of days with a value, is 0. */
export interface DailyMean {
  mean: number | null;
  dayCount: number;
}

interface HeadacheCount {
  headacheCount: number;
  dayCount: number;
}

/** Returns minutes asleep by the date of waking. `intervals` must not overlap. */
export function sumDailySleepMinutes(intervals: readonly Interval[], timeZone: string): DailyValues {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { startTime, endTime } of intervals) {
    const date = toLocalDate(endTime + SLEEP_DATE_OFFSET_MS, timeZone);
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + (endTime - startTime) / MINUTE_MS);
  }
  return minutesByDate;
}

/** Returns one mean per date, so that a day with many samples weighs no more than a day with one. */
export function averageDailySamples(
  samples: readonly { time: number; value: number }[],
  timeZone: string,
): DailyValues {
  const samplesByDate = groupBy(samples, ({ time }) => toLocalDate(time, timeZone));
  return new Map(Object.entries(samplesByDate).map(([date, daySamples]) => [date, meanBy(daySamples, 'value')]));
}

/** Averages the values in the range of `summary` over its unwell dates and over all its other dates. */
export function compareDailyValues(
  values: DailyValues,
  summary: RangeSummary,
): { unwellDays: DailyMean; otherDays: DailyMean } {
  const unwellDates = new Set(summary.loggedDays.filter((day) => day.isUnwell).map((day) => day.date));
  const averageDays = (isUnwell: boolean): DailyMean => {
    const dayValues = [...values]
      .filter(([date]) => isDateInRange(date, summary) && unwellDates.has(date) === isUnwell)
      .map(([, value]) => value);
    return { mean: dayValues.length === 0 ? null : mean(dayValues), dayCount: dayValues.length };
  };
  return { unwellDays: averageDays(true), otherDays: averageDays(false) };
}

/** Returns the dates that a health record touches, and those on which the diary has a headache. */
export function collectHeadacheDates(
  headaches: readonly Interval[],
  summary: RangeSummary,
  timeZone: string,
): Set<LocalDate> {
  const recordedDates = headaches.flatMap(({ startTime, endTime }) =>
    listDates({
      startDate: toLocalDate(startTime, timeZone),
      // endTime is exclusive, except that a record without a duration still has a date.
      endDate: toLocalDate(Math.max(startTime, endTime - 1), timeZone),
    }),
  );
  return new Set([...recordedDates, ...summary.loggedDays.filter((day) => day.hasHeadache).map((day) => day.date)]);
}

export function compareHeadacheDays(
  headacheDates: ReadonlySet<LocalDate>,
  days: readonly Pick<ClassifiedDay, 'date' | 'isDropDay'>[],
): { dropDays: HeadacheCount; otherDays: HeadacheCount } {
  const countHeadacheDays = (isDropDay: boolean): HeadacheCount => {
    const kindDays = days.filter((day) => day.isDropDay === isDropDay);
    return { headacheCount: kindDays.filter((day) => headacheDates.has(day.date)).length, dayCount: kindDays.length };
  };
  return { dropDays: countHeadacheDays(true), otherDays: countHeadacheDays(false) };
}
