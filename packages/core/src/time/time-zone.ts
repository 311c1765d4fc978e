/** The only module that resolves UTC offsets. It avoids Intl because the tzdata of a runtime can be years old. */
import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS, type HourRange } from './durations';
import {
  addDays,
  applyUtcOffset,
  toInstantAtOffset,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from './local-date';

export function isKnownTimeZone(timeZone: string): boolean {
  // moment-timezone indexes a plain object, so names such as "constructor" must not reach it.
  return !(timeZone.toLowerCase().replaceAll('/', '_') in Object.prototype) && moment.tz.zone(timeZone) !== null;
}

/** Returns the offset of an IANA zone at `instant`, in minutes east of UTC. */
export function getUtcOffsetMinutes(instant: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  // Subtraction instead of negation, which would yield -0 for UTC.
  return 0 - Math.round(zone.utcOffset(instant));
}

export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  return applyUtcOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

export function toLocalDate(instant: number, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

/**
 * Converts a wall-clock reading to epoch milliseconds. A repeated time resolves to its first occurrence, and a
 * skipped time moves forward by the length of the gap.
 */
export function toInstant(dateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = toInstantAtOffset(dateTime, 0);
  const earlierOffset = getUtcOffsetMinutes(wallClockMs - DAY_MS, timeZone);
  const laterOffset = getUtcOffsetMinutes(wallClockMs + DAY_MS, timeZone);
  const isValidOffset = (offset: number): boolean =>
    getUtcOffsetMinutes(wallClockMs - offset * MINUTE_MS, timeZone) === offset;
  const offset = !isValidOffset(earlierOffset) && isValidOffset(laterOffset) ? laterOffset : earlierOffset;
  return wallClockMs - offset * MINUTE_MS;
}

/** Returns the whole UTC hours whose local date lies in the range. */
export function getDateRangeHours({ startDate, endDate }: DateRange, timeZone: string): HourRange {
  const findFirstHour = (date: LocalDate): number => Math.ceil(toInstant({ date, time: '00:00' }, timeZone) / HOUR_MS);
  return { startHour: findFirstHour(startDate), endHour: findFirstHour(addDays(endDate, 1)) };
}

/** Returns the 23, 24 or 25 whole UTC hours of a local day. */
export function getDayHours(date: LocalDate, timeZone: string): HourRange {
  return getDateRangeHours({ startDate: date, endDate: date }, timeZone);
}
