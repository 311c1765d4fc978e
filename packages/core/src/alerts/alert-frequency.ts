import { COUNT_WINDOW_DAYS } from '../counts';
import { classifyDay, findDrops, type AlertRule, type PressureSeries } from '../pressure';
import { addDays, getDayHours, getTrailingRange, listDates, type HourRange, type LocalDate } from '../time';

/** Returns the hours of each of the 90 days before `today` that has enough data to be classified. */
export function listRecentDayHours(series: PressureSeries, today: LocalDate, timeZone: string): HourRange[] {
  return listDates(getTrailingRange(addDays(today, -1), COUNT_WINDOW_DAYS))
    .map((date) => getDayHours(date, timeZone))
    .filter((dayHours) => classifyDay(series, dayHours).isDropDay !== null);
}

export interface AlertFrequency {
  /** `total` means all of the days given. */
  period: 'week' | 'month' | 'total';
  alertDayCount: number;
}

const PERIOD_DAY_COUNTS = { week: 7, month: 30 };

/**
 * Returns how many of `days` would have been alert days, per the shortest period that averages at least one.
 * Returns null for less than a week of days.
 */
export function estimateAlertFrequency(
  series: PressureSeries,
  days: readonly HourRange[],
  rule: AlertRule,
): AlertFrequency | null {
  if (days.length < PERIOD_DAY_COUNTS.week) return null;
  const alertDayCount = days.filter((dayHours) => findDrops(series, dayHours, rule).length > 0).length;
  for (const period of ['week', 'month'] as const) {
    const meanCount = (alertDayCount * PERIOD_DAY_COUNTS[period]) / days.length;
    if (meanCount >= 1 && days.length >= PERIOD_DAY_COUNTS[period]) {
      return { period, alertDayCount: Math.round(meanCount) };
    }
  }
  return { period: 'total', alertDayCount };
}
