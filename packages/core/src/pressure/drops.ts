import { HOURS_PER_DAY, type HourRange } from '../time';
import { DROP_DAY_THRESHOLD_TENTHS } from './day-classification';
import { CHANGE_WINDOW_HOURS, getDropTenths, type PressureSeries } from './series';

export const TIDE_HISTORY_DAYS = 30;
const MIN_TIDE_SAMPLE_COUNT = 7;
const TIDE_MARGIN_TENTHS = 20;

export interface AlertRule {
  thresholdTenths: number;
  isTideFilterOn: boolean;
}

/** The rule whose alert hours are exactly the hours that make a drop day. */
export const DROP_DAY_RULE: AlertRule = { thresholdTenths: DROP_DAY_THRESHOLD_TENTHS, isTideFilterOn: false };

/** A run of consecutive alert hours. `endHour` is the end of the six-hour window of its last alert hour. */
export interface PressureDrop extends HourRange {
  /** The largest six-hour drop of the run. */
  dropTenths: number;
  /** The first hour at which `dropTenths` occurs. */
  steepestHour: number;
}

function exceedsDailyTide(series: PressureSeries, hour: number, dropTenths: number): boolean {
  let sumTenths = 0;
  let sampleCount = 0;
  for (let dayAge = 1; dayAge <= TIDE_HISTORY_DAYS; dayAge++) {
    const earlierDropTenths = getDropTenths(series, hour - dayAge * HOURS_PER_DAY);
    if (earlierDropTenths === null) continue;
    sumTenths += earlierDropTenths;
    sampleCount++;
  }
  // Compares with the mean without dividing, so that the arithmetic stays exact.
  return sampleCount < MIN_TIDE_SAMPLE_COUNT || (dropTenths - TIDE_MARGIN_TENTHS) * sampleCount >= sumTenths;
}

/** Returns the six-hour drop at `hour` if it is an alert hour under `rule`, otherwise null. */
export function getAlertDropTenths(series: PressureSeries, hour: number, rule: AlertRule): number | null {
  const dropTenths = getDropTenths(series, hour);
  if (dropTenths === null || dropTenths < rule.thresholdTenths) return null;
  return !rule.isTideFilterOn || exceedsDailyTide(series, hour, dropTenths) ? dropTenths : null;
}

/** Returns the runs of alert hours inside `range`, oldest first. A run that crosses a bound is cut there. */
export function findDrops(series: PressureSeries, range: HourRange, rule: AlertRule): PressureDrop[] {
  const drops: PressureDrop[] = [];
  for (let hour = range.startHour; hour < range.endHour; hour++) {
    const dropTenths = getAlertDropTenths(series, hour, rule);
    if (dropTenths === null) continue;
    const endHour = hour + CHANGE_WINDOW_HOURS;
    const lastDrop = drops.at(-1);
    if (lastDrop?.endHour !== endHour - 1) {
      drops.push({ startHour: hour, endHour, dropTenths, steepestHour: hour });
      continue;
    }
    lastDrop.endHour = endHour;
    if (dropTenths > lastDrop.dropTenths) Object.assign(lastDrop, { dropTenths, steepestHour: hour });
  }
  return drops;
}

/** Returns the earliest of the largest drops, or null if there is none. */
export function findLargestDrop(drops: readonly PressureDrop[]): PressureDrop | null {
  return drops.reduce<PressureDrop | null>(
    (largest, drop) => (largest === null || drop.dropTenths > largest.dropTenths ? drop : largest),
    null,
  );
}
