export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const HOURS_PER_DAY = 24;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

/** A half-open interval of epoch hours. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

/** Returns the epoch hour (whole UTC hours since 1970) that contains `instant` (epoch milliseconds). */
export function toEpochHour(instant: number): number {
  return Math.floor(instant / HOUR_MS);
}
