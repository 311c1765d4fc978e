import {
  addDays,
  getDateRangeHours,
  getTrailingRange,
  HOUR_MS,
  HOURS_PER_DAY,
  toLocalDate,
  type HourRange,
  type LocalDate,
} from '@pressure-log/core/time';
import clamp from 'lodash/clamp';

/** Returns the `dayCount` local days that end with `endDate`. */
export function getDaysRange(endDate: LocalDate, dayCount: number, timeZone: string): HourRange {
  return getDateRangeHours(getTrailingRange(endDate, dayCount), timeZone);
}

/** Moves `range` inside `bounds`, and shortens it only if it is longer than they are. */
export function clampRange(range: HourRange, bounds: HourRange): HourRange {
  const hourCount = Math.min(range.endHour - range.startHour, bounds.endHour - bounds.startHour);
  const startHour = clamp(range.startHour, bounds.startHour, bounds.endHour - hourCount);
  return { startHour, endHour: startHour + hourCount };
}

export function countRangeDays({ startHour, endHour }: HourRange): number {
  return Math.max(1, Math.round((endHour - startHour) / HOURS_PER_DAY));
}

/** Returns as many whole local days as `range` has, just before it (-1) or just after it (1). */
export function getAdjacentRange(range: HourRange, direction: -1 | 1, timeZone: string): HourRange {
  const dayCount = countRangeDays(range);
  const endDate =
    direction === -1
      ? toLocalDate((range.startHour - 1) * HOUR_MS, timeZone)
      : addDays(toLocalDate(range.endHour * HOUR_MS, timeZone), dayCount - 1);
  return getDaysRange(endDate, dayCount, timeZone);
}
