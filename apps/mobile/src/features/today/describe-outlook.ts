import type { DropOutlook } from '@pressure-log/core/outlook';
import { CHANGE_WINDOW_HOURS, type PressureDrop } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, toEpochDay, toLocalDate, toLocalDateTime } from '@pressure-log/core/time';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';

const MAX_DAYS_NAMED_BY_WEEKDAY = 6;
const MAX_SPAN_IN_HOURS = 48;

interface DayOutlook extends DropOutlook {
  /** The largest drop that ended earlier today. */
  endedDrop: PressureDrop | null;
}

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

function describeEndedDrop(drop: PressureDrop, context: OutlookContext): string {
  const { t, now, timeZone } = context;
  const isOvernight = toLocalDate(drop.steepestHour * HOUR_MS, timeZone) < toLocalDate(now, timeZone);
  return t(isOvernight ? 'today.outlook.overnightDrop' : 'today.outlook.earlierDrop', describeDrop(drop, context));
}

function describeAbsenceOfDrops({ dailyDip, endedDrop, coveredHourCount }: DayOutlook, t: TFunction): string {
  if (coveredHourCount === null) return t('today.outlook.unknown');
  const span =
    coveredHourCount <= MAX_SPAN_IN_HOURS
      ? t('today.hours', { hourCount: coveredHourCount })
      : t('today.days', { dayCount: Math.floor(coveredHourCount / HOURS_PER_DAY) });
  if (dailyDip !== null) return t('today.outlook.noUnusualDrop', { span });
  return t(endedDrop === null ? 'today.outlook.noDrop' : 'today.outlook.noFurtherDrop', { span });
}

export function describeOutlook(outlook: DayOutlook, context: OutlookContext): { headline: string; notes: string[] } {
  const { nextDrop, dailyDip, endedDrop } = outlook;
  const { t, now } = context;
  // During a drop, `endedDrop` is usually the first part of the same fall, so it is left out.
  if (nextDrop !== null && nextDrop.steepestHour * HOUR_MS <= now) {
    return { headline: t('today.outlook.ongoingDrop', describeDrop(nextDrop, context)), notes: [] };
  }
  const notes = [
    endedDrop && describeEndedDrop(endedDrop, context),
    dailyDip && t('today.outlook.dailyDip', describeDrop(dailyDip, context)),
  ];
  return {
    headline: nextDrop ? t('today.outlook.drop', describeDrop(nextDrop, context)) : describeAbsenceOfDrops(outlook, t),
    notes: notes.filter((note) => note !== null),
  };
}
