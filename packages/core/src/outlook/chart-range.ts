import type { PressureSeries } from '../pressure';

/** Prevents the axis from magnifying a small variation. */
const MIN_SPAN_TENTHS = 100;
/** Keeps the line and its markers off the edges. */
const SPAN_MARGIN_FACTOR = 1.25;

export interface PressureRange {
  minTenths: number;
  maxTenths: number;
}

/** Returns null if every hour is missing. */
export function findExtremes(series: PressureSeries): PressureRange | null {
  const values = series.tenths.filter((tenths) => tenths !== null);
  return values.length === 0 ? null : { minTenths: Math.min(...values), maxTenths: Math.max(...values) };
}

/** Returns the y range of a chart: centred on `extremes`, and never under 10 hPa. The bounds can be fractional. */
export function getChartRange({ minTenths, maxTenths }: PressureRange): PressureRange {
  const centreTenths = (minTenths + maxTenths) / 2;
  const spanTenths = Math.max(MIN_SPAN_TENTHS, (maxTenths - minTenths) * SPAN_MARGIN_FACTOR);
  return { minTenths: centreTenths - spanTenths / 2, maxTenths: centreTenths + spanTenths / 2 };
}
