import groupBy from 'lodash/groupBy.js';
import { z } from 'zod';
import {
  COUNT_WINDOW_DAYS,
  countUnwellDays,
  mergeSeriesRequests,
  type DayCount,
  type SeriesRequest,
  type WindowDay,
} from '../counts';
import { CURRENT_LOCATION_ID, type Location } from '../locations';
import {
  findDrops,
  getCellKey,
  gridCellSchema,
  isSameCell,
  type AlertRule,
  type DayClassification,
  type GridCell,
  type PressureSeries,
} from '../pressure';
import { idSchema, instantSchema, localDateSchema } from '../schema';
import { addDays, getDayHours, getTrailingRange, listDates, toEpochHour, toLocalDate, type LocalDate } from '../time';
import { getAlertInputHours } from './alert';
import { ALERT_KINDS } from './schedule';

const alertEventSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  locationId: idSchema,
  cell: gridCellSchema,
  dropDate: localDateSchema,
  sentAt: instantSchema,
  thresholdHpa: z.number(),
  forecastDropHpa: z.number().describe('The largest drop among the alert hours, as forecast at sentAt'),
  updatedDropHpa: z.number().nullable().describe('The largest drop of the day in the latest data; null if unknown'),
  outcome: z.enum(['hit', 'falseAlarm']).nullable().describe('Null until the day is over, and without data'),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const alertHistorySchema = z.object({
  events: z.array(alertEventSchema).describe('Newest first'),
  generatedAt: instantSchema,
});
export type AlertHistory = z.infer<typeof alertHistorySchema>;

/** A past day on which the user could have received an alert. */
export interface MonitoredDay extends Pick<WindowDay, 'date' | 'hours'> {
  cell: GridCell;
  /** Null before the user's first entry. */
  diaryDay: WindowDay | null;
}

export interface AlertSummary {
  alertDays: DayCount;
  otherDays: DayCount;
  hitCount: number;
  falseAlarmCount: number;
  missedDropCount: number;
}

/** Compares an alert's threshold with its day in the latest data. The tide filter does not apply. */
export function verifyAlert(
  { thresholdTenths }: Pick<AlertRule, 'thresholdTenths'>,
  { maxDropTenths, isDropDay, hours }: DayClassification & Pick<WindowDay, 'hours'>,
  now: number,
): { updatedDropTenths: number | null; outcome: AlertEvent['outcome'] } {
  // On an undetermined day the forecast drop may lie in the missing hours.
  if (maxDropTenths === null || (maxDropTenths < thresholdTenths && isDropDay === null)) {
    return { updatedDropTenths: null, outcome: null };
  }
  const outcome = maxDropTenths >= thresholdTenths ? 'hit' : 'falseAlarm';
  return { updatedDropTenths: Math.max(0, maxDropTenths), outcome: toEpochHour(now) >= hours.endHour ? outcome : null };
}

/** Returns the events of each location and `dropDate`. Groups and their members keep the order of `events`. */
export function groupAlertEvents(events: readonly AlertEvent[]): [AlertEvent, ...AlertEvent[]][] {
  const groups = groupBy(events, (event) => event.dropDate + event.locationId);
  return Object.values(groups) as [AlertEvent, ...AlertEvent[]][];
}

/**
 * Returns the days of the last 90 since alerts were set up. An earlier day, such as an imported one, could not have
 * had an alert, so it is neither an "other day" nor a missed drop. Nor is a day that a cached history does not cover.
 */
export function listMonitoredDays(inputs: {
  history: AlertHistory;
  windowDays: readonly WindowDay[];
  currentLocation: Location;
  today: LocalDate;
}): MonitoredDay[] {
  const { history, windowDays, currentLocation, today } = inputs;
  const setupDate = toLocalDate(currentLocation.createdAt, currentLocation.timeZone);
  return listDates(getTrailingRange(addDays(today, -1), COUNT_WINDOW_DAYS))
    .filter((date) => date > setupDate || history.events.some((event) => event.dropDate <= date))
    .map((date) => {
      const diaryDay = windowDays.find((day) => day.date === date) ?? null;
      const hours = diaryDay?.hours ?? getDayHours(date, currentLocation.timeZone);
      return { date, hours, cell: diaryDay?.cell ?? currentLocation.cell, diaryDay };
    })
    .filter((day) => day.hours.endHour <= toEpochHour(history.generatedAt));
}

export function listMonitoredSeries(days: readonly MonitoredDay[]): SeriesRequest[] {
  return mergeSeriesRequests(days.map(({ cell, hours }) => ({ cell, ...getAlertInputHours(hours) })));
}

/** An alert for a saved location elsewhere is verified, but it does not make the user's day an alert day. */
export function summarizeAlerts(inputs: {
  events: readonly AlertEvent[];
  days: readonly MonitoredDay[];
  /** The series of `listMonitoredSeries`, by `getCellKey`. */
  seriesByCell: ReadonlyMap<string, PressureSeries>;
  /** Decides which drops count as missed. */
  rule: AlertRule;
}): AlertSummary {
  const { events, days, seriesByCell, rule } = inputs;
  const isAlertDay = ({ date, cell }: MonitoredDay): boolean =>
    events.some(
      (event) => event.dropDate === date && (event.locationId === CURRENT_LOCATION_ID || isSameCell(event.cell, cell)),
    );
  const hasAlertHour = ({ cell, hours }: MonitoredDay): boolean => {
    const series = seriesByCell.get(getCellKey(cell));
    return series !== undefined && findDrops(series, hours, rule).length > 0;
  };
  const otherDays = days.filter((day) => !isAlertDay(day));
  const outcomes = groupAlertEvents(events).map(([latestEvent]) => latestEvent.outcome);
  return {
    alertDays: countUnwellDays(days.filter(isAlertDay).flatMap((day) => day.diaryDay ?? [])),
    otherDays: countUnwellDays(otherDays.flatMap((day) => day.diaryDay ?? [])),
    hitCount: outcomes.filter((outcome) => outcome === 'hit').length,
    falseAlarmCount: outcomes.filter((outcome) => outcome === 'falseAlarm').length,
    missedDropCount: otherDays.filter(hasAlertHour).length,
  };
}
