import { addDays, listDates, type DateRange, type LocalDate } from '../time';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
const EPOCH_YEAR = 1970;

/** Returns the number of whole months from January 1970 to the month of `date`. */
export function toEpochMonth(date: LocalDate): number {
  const utcDate = new Date(date);
  return (utcDate.getUTCFullYear() - EPOCH_YEAR) * MONTHS_PER_YEAR + utcDate.getUTCMonth();
}

export function getMonthRange(epochMonth: number): DateRange {
  const getFirstDate = (month: number): LocalDate => new Date(Date.UTC(EPOCH_YEAR, month)).toISOString().slice(0, 10);
  return { startDate: getFirstDate(epochMonth), endDate: addDays(getFirstDate(epochMonth + 1), -1) };
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

/**
 * Returns the whole weeks that cover `range`, so the first and last week can hold dates outside it.
 *
 * @param firstDayOfWeek 0 is Sunday.
 */
export function listCalendarWeeks(range: DateRange, firstDayOfWeek: number): LocalDate[][] {
  const leadingDayCount = (new Date(range.startDate).getUTCDay() - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weeks: LocalDate[][] = [];
  let startDate = addDays(range.startDate, -leadingDayCount);
  for (; startDate <= range.endDate; startDate = addDays(startDate, DAYS_PER_WEEK)) {
    weeks.push(listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) }));
  }
  return weeks;
}
