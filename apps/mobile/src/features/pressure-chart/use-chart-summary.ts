import { isUnwell, type Entry } from '@pressure-log/core/entries';
import { findExtremes } from '@pressure-log/core/outlook';
import { findLargestDrop, type PressureDrop } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, toLocalDateTime } from '@pressure-log/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { sliceVisibleSeries, type Plot } from './plot';

const MAX_SPOKEN_HOURS = 72;

/** Returns the text that a screen reader speaks in place of the chart. */
export function useChartSummary(plot: Plot, drops: readonly PressureDrop[], entries: readonly Entry[]): string {
  const { t } = useTranslation();
  const { formatDate, formatPressure, formatTime } = useFormatter();
  const hourCount = Math.round(plot.range.endHour - plot.range.startHour);
  const extremes = findExtremes(sliceVisibleSeries(plot.series, plot.range));
  const largestDrop = findLargestDrop(drops);

  function formatEpochHour(hour: number): string {
    const { date, time } = toLocalDateTime(Math.round(hour) * HOUR_MS, plot.timeZone);
    return t('graph.dateTime', { date: formatDate(date, 'weekdayMonthDay'), time: formatTime(time) });
  }

  const start = formatEpochHour(plot.range.startHour);
  return [
    hourCount <= MAX_SPOKEN_HOURS
      ? t('graph.summary.hours', { start, hourCount })
      : t('graph.summary.days', { start, dayCount: Math.round(hourCount / HOURS_PER_DAY) }),
    extremes === null
      ? t('graph.noValues')
      : t('graph.summary.extremes', {
          lowest: formatPressure(extremes.minTenths),
          highest: formatPressure(extremes.maxTenths),
        }),
    largestDrop &&
      t('graph.summary.drops', {
        count: drops.length,
        size: formatPressure(largestDrop.dropTenths),
        start: formatEpochHour(largestDrop.steepestHour),
      }),
    entries.length > 0 &&
      t('graph.summary.logs', { count: entries.length, unwellCount: entries.filter(isUnwell).length }),
  ]
    .filter(Boolean)
    .join(' ');
}
