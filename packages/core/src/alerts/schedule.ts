import { CURRENT_LOCATION_ID, type Location } from '../locations';
import type { Settings } from '../settings';
import {
  addDays,
  applyUtcOffset,
  DAY_MS,
  getDayHours,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type HourRange,
  type LocalDate,
  type LocalTime,
} from '../time';

export const ALERT_KINDS = ['evening', 'morning', 'headsUp'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const MAX_ALERT_DELAY_MS = 2 * HOUR_MS;

export type AlertSchedule = Pick<Settings, 'timeZone' | 'eveningTime' | 'morningTime' | 'headsUpOn' | 'headsUpHours'>;

/** The scheduled instants that one planning pass covers. Both bounds are inclusive. */
export interface PlanningWindow {
  startTime: number;
  now: number;
}

/** An instant at which an alert is sent if the forecast for `dropDate` has a matching drop. */
export interface AlertSlot {
  kind: AlertKind;
  scheduledAt: number;
  dropDate: LocalDate;
  dayHours: HourRange;
  /** For a heads-up, the hour at which the day's first drop must start; otherwise null. */
  requiredStartHour: number | null;
}

/** Returns the earliest scheduled instant whose alert may still be sent at `now`. */
export function getEarliestDueTime(now: number): number {
  return now - (now % MINUTE_MS) - MAX_ALERT_DELAY_MS;
}

/** Returns the epoch hours that begin inside `window`. A heads-up is scheduled only at such an hour. */
export function listWindowHours({ startTime, now }: PlanningWindow): number[] {
  const hours: number[] = [];
  for (let hour = Math.ceil(startTime / HOUR_MS); hour * HOUR_MS <= now; hour++) hours.push(hour);
  return hours;
}

/**
 * Returns inclusive ranges that contain every wall-clock time that resolves to an instant inside `window`.
 * For a day after an offset change they are wider than necessary; `listAlertSlots` is exact.
 */
export function listWallClockRanges({ startTime, now }: PlanningWindow, timeZone: string): [LocalTime, LocalTime][] {
  const offsets = [startTime - DAY_MS, now].map((instant) => getUtcOffsetMinutes(instant, timeZone));
  const start = applyUtcOffset(startTime, Math.min(...offsets));
  const end = applyUtcOffset(now, Math.max(...offsets));
  if (start.date >= end.date) return [[start.time, end.time]];
  return [
    [start.time, '23:59'],
    ['00:00', end.time],
  ];
}

/** Returns the slots of one location that are scheduled inside `window`. */
export function listAlertSlots(
  schedule: AlertSchedule,
  location: Pick<Location, 'id' | 'timeZone'>,
  window: PlanningWindow,
): AlertSlot[] {
  const slots: Omit<AlertSlot, 'dayHours'>[] = [];
  const today = toLocalDate(window.now, schedule.timeZone);
  for (const kind of ['evening', 'morning'] as const) {
    for (const date of [addDays(today, -1), today]) {
      const scheduledAt = toInstant({ date, time: schedule[`${kind}Time`] }, schedule.timeZone);
      if (scheduledAt < window.startTime || scheduledAt > window.now) continue;
      const dropDate = addDays(toLocalDate(scheduledAt, location.timeZone), kind === 'evening' ? 1 : 0);
      slots.push({ kind, scheduledAt, dropDate, requiredStartHour: null });
    }
  }
  const hasHeadsUp = schedule.headsUpOn && location.id === CURRENT_LOCATION_ID;
  for (const hour of hasHeadsUp ? listWindowHours(window) : []) {
    const requiredStartHour = hour + schedule.headsUpHours;
    if (requiredStartHour * HOUR_MS <= window.now) continue;
    const dropDate = toLocalDate(requiredStartHour * HOUR_MS, location.timeZone);
    slots.push({ kind: 'headsUp', scheduledAt: hour * HOUR_MS, dropDate, requiredStartHour });
  }
  return slots.map((slot) => ({ ...slot, dayHours: getDayHours(slot.dropDate, location.timeZone) }));
}
