import { DAY_MS, MINUTE_MS } from './durations';

/** A calendar date without a zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** A wall-clock time without a zone, as `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns 0 if `endDate` precedes `startDate`. */
export function countDates({ startDate, endDate }: DateRange): number {
  return Math.max(0, toEpochDay(endDate) - toEpochDay(startDate) + 1);
}

/** Returns the `dayCount` dates that end with `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the dates of the range, oldest first; none if `endDate` precedes `startDate`. */
export function listDates(range: DateRange): LocalDate[] {
  const startDay = toEpochDay(range.startDate);
  return Array.from({ length: countDates(range) }, (_, index) => fromEpochDay(startDay + index));
}

/** Returns the wall-clock reading of `instant` at a fixed offset east of UTC. */
export function applyUtcOffset(instant: number, utcOffsetMinutes: number): LocalDateTime {
  const isoText = new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** The inverse of `applyUtcOffset`. */
export function toInstantAtOffset({ date, time }: LocalDateTime, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}
