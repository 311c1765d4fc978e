import { getChartRange, type PressureRange } from '@pressure-log/core/outlook';
import { convertPressure, type PressureUnit } from '@pressure-log/core/pressure';
import range from 'lodash/range';

/** In the display unit. No step exceeds twice the previous one, so a `maxTickCount` of 4 gives at least 2 ticks. */
const TICK_STEPS: Record<PressureUnit, readonly number[]> = {
  hPa: [2, 4, 5, 10, 20, 40],
  mmHg: [2, 3, 5, 10, 20, 40],
  inHg: [0.1, 0.2, 0.4, 0.5, 1, 2],
};

/** A level is a height in the plot, from 0 at the bottom to 1 at the top. */
export interface PressureAxis {
  getLevel: (tenths: number) => number;
  ticks: { level: number; label: string }[];
}

/** Returns an axis around `extremes`, with ticks at round values of `unit`. */
export function createPressureAxis(extremes: PressureRange, unit: PressureUnit, maxTickCount: number): PressureAxis {
  const { minTenths, maxTenths } = getChartRange(extremes);
  const bottom = convertPressure(minTenths, unit);
  const span = convertPressure(maxTenths - minTenths, unit);
  const step = TICK_STEPS[unit].find((candidate) => span / candidate <= maxTickCount) ?? Math.ceil(span / maxTickCount);
  return {
    getLevel: (tenths) => (convertPressure(tenths, unit) - bottom) / span,
    ticks: range(Math.ceil(bottom / step), Math.floor((bottom + span) / step) + 1, 1).map((stepCount) => ({
      level: (stepCount * step - bottom) / span,
      label: (stepCount * step).toFixed(step < 1 ? 1 : 0),
    })),
  };
}
