import { subtractPressure, type PressureSeries } from '../pressure';

export const TREND_WINDOW_HOURS = 3;
const MIN_TREND_CHANGE_TENTHS = 10;

export interface PressureTrend {
  direction: 'falling' | 'steady' | 'rising';
  /** Negative while pressure falls. */
  changeTenths: number;
}

/** Returns the change over the three hours before `hour`, or null if either value is missing. */
export function findPressureTrend(series: PressureSeries, hour: number): PressureTrend | null {
  const changeTenths = subtractPressure(series, hour, hour - TREND_WINDOW_HOURS);
  if (changeTenths === null) return null;
  if (Math.abs(changeTenths) < MIN_TREND_CHANGE_TENTHS) return { direction: 'steady', changeTenths };
  return { direction: changeTenths < 0 ? 'falling' : 'rising', changeTenths };
}
