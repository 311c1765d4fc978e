import type { HourRange } from '../time';

export const CHANGE_WINDOW_HOURS = 6;

/** Hourly surface pressure of one grid cell. Values of different cells must never be subtracted. */
export interface PressureSeries {
  /** The epoch hour of `tenths[0]`. */
  startHour: number;
  /** One integer per consecutive hour, in tenths of hPa; null if the hour is missing. */
  tenths: readonly (number | null)[];
}

/** Returns null for a missing hour and for an hour outside the series. */
export function getPressureTenths(series: PressureSeries, hour: number): number | null {
  return series.tenths[hour - series.startHour] ?? null;
}

/** Returns p(minuendHour) − p(subtrahendHour), or null unless both values exist. */
export function subtractPressure(series: PressureSeries, minuendHour: number, subtrahendHour: number): number | null {
  const minuend = getPressureTenths(series, minuendHour);
  const subtrahend = getPressureTenths(series, subtrahendHour);
  return minuend === null || subtrahend === null ? null : minuend - subtrahend;
}

/** Returns p(hour) − p(hour + 6), which is negative while pressure rises. */
export function getDropTenths(series: PressureSeries, hour: number): number | null {
  return subtractPressure(series, hour, hour + CHANGE_WINDOW_HOURS);
}

/** Returns p(hour) − p(hour − 6), which is negative while pressure falls. */
export function getRiseTenths(series: PressureSeries, hour: number): number | null {
  return subtractPressure(series, hour, hour - CHANGE_WINDOW_HOURS);
}

/** Returns exactly the hours of `range`; those outside `series` are null. */
export function sliceSeries(series: PressureSeries, { startHour, endHour }: HourRange): PressureSeries {
  const length = Math.max(0, endHour - startHour);
  return { startHour, tenths: Array.from({ length }, (_, index) => getPressureTenths(series, startHour + index)) };
}
