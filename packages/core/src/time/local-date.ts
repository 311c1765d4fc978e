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

/** Returns the dates of the range, oldest first; none if `endDate` precedes `startDate`. */
export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const startDay = toEpochDay(startDate);
  const length = Math.max(0, toEpochDay(endDate) - startDay + 1);
  return Array.from({ length }, (_, index) => fromEpochDay(startDay + index));
}

/** Returns the wall-clock reading of `instant` at a fixed offset east of UTC. */
export function applyUtcOffset(instant: number, utcOffsetMinutes: number): LocalDateTime {
  const isoText = new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}
