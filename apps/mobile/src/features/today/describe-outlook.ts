import type { DropOutlook } from '@pressure-log/core/outlook';
import { CHANGE_WINDOW_HOURS, type PressureDrop } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, toEpochDay, toLocalDate, toLocalDateTime } from '@pressure-log/core/time';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

const MAX_DAYS_NAMED_BY_WEEKDAY = 6;
const MAX_SPAN_IN_HOURS = 48;

interface OutlookContext {
  t: TFunction;
  formatter: Formatter;
  now: number;
  /** The zone of the location, in which days and times are given. */
  timeZone: string;
}

function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

/** Describes the steepest six hours of a drop. */
function describeDrop(
  { dropTenths, steepestHour }: PressureDrop,
  { t, formatter, now, timeZone }: OutlookContext,
): Record<'size' | 'day' | 'start' | 'end', string> {
  const start = toLocalDateTime(steepestHour * HOUR_MS, timeZone);
  const end = toLocalDateTime((steepestHour + CHANGE_WINDOW_HOURS) * HOUR_MS, timeZone);
  const daysAhead = toEpochDay(start.date) - toEpochDay(toLocalDate(now, timeZone));
  const date = formatter.formatDate(start.date, daysAhead <= MAX_DAYS_NAMED_BY_WEEKDAY ? 'longWeekday' : 'monthDay');
  const nearDay = daysAhead <= 0 ? t('today.outlook.today') : t('today.outlook.tomorrow');
  return {
    size: formatter.formatPressure(dropTenths),
    day: daysAhead <= 1 ? nearDay : t('today.outlook.onDate', { date }),
    start: preventLineBreaks(formatter.formatHour(start.time)),
    end: preventLineBreaks(formatter.formatHour(end.time)),
  };
}

export function describeNextDrop(
  { nextDrop, dailyDip, coveredHourCount }: DropOutlook,
  context: OutlookContext,
): string {
  const { t, now } = context;
  if (nextDrop !== null) {
    const hasBegun = nextDrop.steepestHour * HOUR_MS <= now;
    return t(hasBegun ? 'today.outlook.ongoingDrop' : 'today.outlook.drop', describeDrop(nextDrop, context));
  }
  if (coveredHourCount === null) return t('today.outlook.unknown');
  const span =
    coveredHourCount <= MAX_SPAN_IN_HOURS
      ? t('today.hours', { hourCount: coveredHourCount })
      : t('today.days', { dayCount: Math.floor(coveredHourCount / HOURS_PER_DAY) });
  return t(dailyDip === null ? 'today.outlook.noDrop' : 'today.outlook.noUnusualDrop', { span });
}

export function describeDailyDip({ dailyDip }: DropOutlook, context: OutlookContext): string | null {
  return dailyDip && context.t('today.outlook.dailyDip', describeDrop(dailyDip, context));
}
