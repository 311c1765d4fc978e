import type { Entry } from '@pressure-log/core/entries';
import { findExtremes } from '@pressure-log/core/outlook';
import {
  CHANGE_WINDOW_HOURS,
  findDrops,
  sliceSeries,
  type AlertRule,
  type GridCell,
  type PressureDrop,
  type PressureSeries,
  type PressureUnit,
} from '@pressure-log/core/pressure';
import { HOUR_MS, type HourRange } from '@pressure-log/core/time';
import clamp from 'lodash/clamp';
import { FACE_MARKER_RADIUS, interpolateTenths, isLoggedNear, type Marker } from './markers';
import { createPressureAxis, type PressureAxis } from './pressure-axis';
import { listTimeTicks, type TimeTick } from './time-axis';

/** The room that a label needs at a font scale of 1, in points. */
export const TIME_LABEL_WIDTH = 52;
const PRESSURE_LABEL_HEIGHT = 30;
const MAX_PRESSURE_TICK_COUNT = 6;
/** Positions the axis of a range that has no values. */
const STANDARD_EXTREMES = { minTenths: 10133, maxTenths: 10133 };

interface PlotOptions {
  series: PressureSeries;
  range: HourRange;
  /** The range whose values the pressure axis fits. */
  fittedRange: HourRange;
  timeZone: string;
  unit: PressureUnit;
  width: number;
  height: number;
  fontScale: number;
}

/** The geometry that the canvas, the labels and the gestures share. Points start at the top left of the plot. */
export interface Plot extends PlotOptions {
  pressureAxis: PressureAxis;
  timeTicks: TimeTick[];
  /** One per hour, including both bounds; `level` is null for a missing hour. */
  samples: { hour: number; level: number | null }[];
  getX: (hour: number) => number;
  getY: (tenths: number) => number;
  getHour: (x: number) => number;
}

/** Returns the values from which the line across a fractional range is drawn. */
export function sliceVisibleSeries(series: PressureSeries, { startHour, endHour }: HourRange): PressureSeries {
  return sliceSeries(series, { startHour: Math.floor(startHour), endHour: Math.ceil(endHour) + 1 });
}

/** Includes a drop that began before `range` and continues into it. */
export function findVisibleDrops(series: PressureSeries, range: HourRange, rule: AlertRule): PressureDrop[] {
  return findDrops(series, { ...range, startHour: Math.floor(range.startHour) - CHANGE_WINDOW_HOURS + 1 }, rule);
}

export function createPlot(options: PlotOptions): Plot {
  const { series, range, fittedRange, timeZone, unit, width, height, fontScale } = options;
  const hourCount = range.endHour - range.startHour;
  const pressureAxis = createPressureAxis(
    findExtremes(sliceVisibleSeries(series, fittedRange)) ?? STANDARD_EXTREMES,
    unit,
    clamp(height / (PRESSURE_LABEL_HEIGHT * fontScale), 4, MAX_PRESSURE_TICK_COUNT),
  );
  const visibleSeries = sliceVisibleSeries(series, range);
  return {
    ...options,
    pressureAxis,
    timeTicks: listTimeTicks(range, timeZone, width / (TIME_LABEL_WIDTH * fontScale)),
    samples: visibleSeries.tenths.map((tenths, index) => ({
      hour: visibleSeries.startHour + index,
      level: tenths === null ? null : pressureAxis.getLevel(tenths),
    })),
    getX: (hour) => ((hour - range.startHour) / hourCount) * width,
    getY: (tenths) => (1 - clamp(pressureAxis.getLevel(tenths), 0, 1)) * height,
    getHour: (x) => range.startHour + clamp(x / width, 0, 1) * hourCount,
  };
}

/** Places each entry on the line, or on the bottom edge if the line does not apply to it. Worse faces come last. */
export function layOutMarkers(plot: Plot, entries: readonly Entry[], cell: GridCell): Marker[] {
  return entries
    .map((entry) => {
      const hour = entry.loggedFor / HOUR_MS;
      const tenths = isLoggedNear(entry, cell) ? interpolateTenths(plot.series, hour) : null;
      return { entry, x: plot.getX(hour), y: tenths === null ? plot.height - FACE_MARKER_RADIUS : plot.getY(tenths) };
    })
    .sort((first, second) => second.entry.face - first.entry.face);
}
