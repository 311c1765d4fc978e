import {
  CHANGE_WINDOW_HOURS,
  findDrops,
  findLargestDrop,
  getAlertDropTenths,
  TIDE_HISTORY_DAYS,
  type AlertRule,
  type PressureDrop,
  type PressureSeries,
} from '../pressure';
import { HOUR_MS, HOURS_PER_DAY, type HourRange } from '../time';
import { getEarliestDueTime, type AlertSlot } from './schedule';

const MAX_FORECAST_AGE_MS = 48 * HOUR_MS;

export interface DayDrops {
  drops: PressureDrop[];
  /** True if the first of `drops` started on the day before. */
  hasContinuation: boolean;
}

/** Describes the day's largest drop, or for a heads-up the first one that starts on that day. */
export interface Alert extends Pick<AlertSlot, 'kind' | 'scheduledAt' | 'dropDate'>, PressureDrop {
  /** The largest drop among all alert hours of `dropDate`. */
  forecastDropTenths: number;
  isContinuation: boolean;
  /** The start of the following drop on `dropDate`, if there is one. */
  nextStartHour: number | null;
}

export function isForecastUsable(modelRunTime: number, now: number): boolean {
  return now - modelRunTime <= MAX_FORECAST_AGE_MS;
}

/** Returns the hours of a series that are needed to find the alert hours of `range`, with any rule. */
export function getAlertInputHours({ startHour, endHour }: HourRange): HourRange {
  return { startHour: startHour - 1 - TIDE_HISTORY_DAYS * HOURS_PER_DAY, endHour: endHour + CHANGE_WINDOW_HOURS };
}

export function findDayDrops(series: PressureSeries, dayHours: HourRange, rule: AlertRule): DayDrops {
  const drops = findDrops(series, dayHours, rule);
  const hasContinuation =
    drops[0]?.startHour === dayHours.startHour && getAlertDropTenths(series, dayHours.startHour - 1, rule) !== null;
  return { drops, hasContinuation };
}

/** Returns the alert of `slot`, or null if the drops of its day call for none. */
export function createAlert(slot: AlertSlot, { drops, hasContinuation }: DayDrops): Alert | null {
  const { kind, scheduledAt, dropDate, requiredStartHour } = slot;
  const largestDrop = findLargestDrop(drops);
  if (largestDrop === null) return null;
  const dropIndex = kind === 'headsUp' ? Number(hasContinuation) : drops.indexOf(largestDrop);
  const drop = drops[dropIndex];
  if (drop === undefined || (kind === 'headsUp' && drop.startHour !== requiredStartHour)) return null;
  return {
    kind,
    scheduledAt,
    dropDate,
    ...drop,
    forecastDropTenths: largestDrop.dropTenths,
    isContinuation: hasContinuation && dropIndex === 0,
    nextStartHour: drops[dropIndex + 1]?.startHour ?? null,
  };
}

/** An alert is sent up to two hours late, and a heads-up only before its drop starts. */
export function isAlertExpired({ kind, scheduledAt, startHour }: Alert, now: number): boolean {
  return scheduledAt < getEarliestDueTime(now) || (kind === 'headsUp' && now >= startHour * HOUR_MS);
}
