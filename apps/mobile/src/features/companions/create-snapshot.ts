import {
  SNAPSHOT_FORMAT_VERSION,
  SNAPSHOT_HOUR_COUNT,
  type PressureSnapshot,
  type SnapshotHour,
} from '@pressure-log/core/companions';
import { findDropOutlook, findExtremes, findPressureTrend, getChartRange } from '@pressure-log/core/outlook';
import { CHANGE_WINDOW_HOURS, findDrops, sliceSeries, type AlertRule } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, toEpochHour, toLocalDateTime } from '@pressure-log/core/time';
import { MAX_SERIES_AGE_MS } from '@pressure-log/core/weather';
import type { TFunction } from 'i18next';
import { formatLocationName } from '../../i18n/format-location-name';
import type { Formatter } from '../../i18n/formatter';
import type { Forecast } from '../../weather/forecast';

/** U+FE0E prevents the emoji presentation of the diagonal arrows. */
const TREND_SYMBOLS = { falling: '↘\uFE0E', steady: '→', rising: '↗\uFE0E' };
const MISSING_VALUE_TEXT = '–';

export interface SnapshotOptions {
  forecast: Pick<Forecast, 'series' | 'updatedAt'>;
  locationName: string;
  alertRule: AlertRule;
  hasWidgetGraph: boolean;
  now: number;
  timeZone: string;
  formatter: Formatter;
  t: TFunction;
}

function describeOutlook(hour: number, { forecast, alertRule, timeZone, formatter, t }: SnapshotOptions): string {
  // The range extends past the day that is described, or it would truncate a drop that begins near its end.
  const range = { startHour: hour, endHour: hour + 2 * HOURS_PER_DAY };
  const { nextDrop, dailyDip, coveredHourCount } = findDropOutlook(forecast.series, range, alertRule);
  if (nextDrop === null || nextDrop.startHour >= hour + HOURS_PER_DAY) {
    if ((coveredHourCount ?? 0) < HOURS_PER_DAY) return '';
    return t(dailyDip === null ? 'companions.noDrop' : 'companions.dailyDip');
  }
  const hasBegun = nextDrop.steepestHour <= hour;
  const namedHour = nextDrop.steepestHour + (hasBegun ? CHANGE_WINDOW_HOURS : 0);
  const { date, time } = toLocalDateTime(namedHour * HOUR_MS, timeZone);
  return t(hasBegun ? 'companions.currentDrop' : 'companions.nextDrop', {
    drop: formatter.formatPressure(nextDrop.dropTenths),
    weekday: formatter.formatDate(date, 'weekday'),
    time: formatter.formatHour(time),
  });
}

/** Applies every rule and format in advance, so that native code only selects the current hour and draws it. */
export function createSnapshot(options: SnapshotOptions): PressureSnapshot | null {
  const { forecast, timeZone, formatter, t } = options;
  const startHour = toEpochHour(options.now);
  const endHour = startHour + SNAPSHOT_HOUR_COUNT;
  const series = sliceSeries(forecast.series, { startHour, endHour });
  const extremes = findExtremes(series);
  if (extremes === null) return null;

  const { minTenths, maxTenths } = getChartRange(extremes);
  const drops = findDrops(forecast.series, { startHour: startHour - CHANGE_WINDOW_HOURS, endHour }, options.alertRule);

  function createHour(valueTenths: number | null, index: number): SnapshotHour {
    const hour = startHour + index;
    const direction = findPressureTrend(forecast.series, hour)?.direction;
    return {
      startTime: hour * HOUR_MS,
      endTime: (hour + 1) * HOUR_MS,
      timeText: formatter.formatHour(toLocalDateTime(hour * HOUR_MS, timeZone).time),
      valueText: valueTenths === null ? MISSING_VALUE_TEXT : formatter.formatPressureValue(valueTenths),
      trendSymbol: direction ? TREND_SYMBOLS[direction] : '',
      trendText: direction ? t(`today.trend.${direction}`) : '',
      outlookText: describeOutlook(hour, options),
      level: valueTenths === null ? null : (valueTenths - minTenths) / (maxTenths - minTenths),
      isInDrop: drops.some((drop) => drop.startHour <= hour && hour < drop.endHour),
    };
  }

  const updated = toLocalDateTime(forecast.updatedAt, timeZone);
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    locationName: formatLocationName(t, options.locationName),
    unit: formatter.unit,
    hasWidgetGraph: options.hasWidgetGraph,
    staleTime: forecast.updatedAt + MAX_SERIES_AGE_MS,
    updatedText: t('companions.updated', {
      date: formatter.formatDate(updated.date, 'monthDay'),
      time: formatter.formatTime(updated.time),
    }),
    minimumText: formatter.formatPressureValue(minTenths),
    maximumText: formatter.formatPressureValue(maxTenths),
    hours: series.tenths.map(createHour),
  };
}
