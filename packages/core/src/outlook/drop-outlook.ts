import {
  CHANGE_WINDOW_HOURS,
  findDrops,
  findLargestDrop,
  getPressureTenths,
  subtractPressure,
  type AlertRule,
  type PressureDrop,
  type PressureSeries,
} from '../pressure';
import { HOURS_PER_DAY, type HourRange } from '../time';

export interface DropOutlook {
  /** The first drop that has not ended. It may have begun. */
  nextDrop: PressureDrop | null;
  /** A drop within a day that the tide filter skipped, and that ends before `nextDrop` begins. */
  dailyDip: PressureDrop | null;
  /**
   * For how many hours a drop can be ruled out if `nextDrop` is null: the hours before the first missing value.
   * Null if they do not span one six-hour window.
   */
  coveredHourCount: number | null;
}

function countCoveredHours(series: PressureSeries, { startHour, endHour }: HourRange): number {
  let hour = startHour;
  while (hour <= endHour && getPressureTenths(series, hour) !== null) hour++;
  return hour - 1 - startHour;
}

function findNextDrop(series: PressureSeries, forecastRange: HourRange, rule: AlertRule): PressureDrop | null {
  const currentHour = forecastRange.startHour;
  const range = { ...forecastRange, startHour: currentHour - CHANGE_WINDOW_HOURS + 1 };
  const [drop = null] = findDrops(series, range, rule);
  if (drop === null || drop.steepestHour >= currentHour) return drop;
  // A six-hour window can still be open after pressure has reached its minimum.
  const remainingTenths = subtractPressure(series, currentHour, drop.steepestHour + CHANGE_WINDOW_HOURS);
  return remainingTenths === null || remainingTenths > 0 ? drop : (findDrops(series, forecastRange, rule)[0] ?? null);
}

/** @param forecastRange Starts at the current hour and ends at the limit of the tier. */
export function findDropOutlook(series: PressureSeries, forecastRange: HourRange, rule: AlertRule): DropOutlook {
  const nextDrop = findNextDrop(series, forecastRange, rule);
  const unfilteredDrop = findNextDrop(series, forecastRange, { ...rule, isTideFilterOn: false });
  const isDailyDip =
    unfilteredDrop !== null &&
    unfilteredDrop.startHour < forecastRange.startHour + HOURS_PER_DAY &&
    unfilteredDrop.endHour <= (nextDrop?.startHour ?? Infinity);
  const coveredHourCount = countCoveredHours(series, forecastRange);
  return {
    nextDrop,
    dailyDip: isDailyDip ? unfilteredDrop : null,
    coveredHourCount: coveredHourCount >= CHANGE_WINDOW_HOURS ? coveredHourCount : null,
  };
}

/** Returns the largest drop whose six hours ended after `startHour` and no later than `endHour`. */
export function findEndedDrop(
  series: PressureSeries,
  { startHour, endHour }: HourRange,
  rule: AlertRule,
): PressureDrop | null {
  const offsetHours = CHANGE_WINDOW_HOURS - 1;
  return findLargestDrop(
    findDrops(series, { startHour: startHour - offsetHours, endHour: endHour - offsetHours }, rule),
  );
}
