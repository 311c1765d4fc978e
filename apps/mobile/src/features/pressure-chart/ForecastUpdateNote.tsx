import { toLocalDateTime } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsOnline, useTimeZone, useToday } from '../../services/hooks';
import { Text } from '../../ui';
import { useIsForecastStale, type Forecast } from '../../weather/forecast';

export function ForecastUpdateNote({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const isOnline = useIsOnline();
  const isStale = useIsForecastStale(forecast);
  const { date, time } = toLocalDateTime(forecast.updatedAt, useTimeZone());
  const updateTime =
    date === today
      ? formatTime(time)
      : t('graph.dateTime', { date: formatDate(date, 'monthDay'), time: formatTime(time) });
  const status = [!isOnline && t('today.offline'), isStale && t('today.outOfDate')].filter(Boolean).join(' · ');
  return (
    <Text testID="forecast-updated" variant="caption" color={isStale ? 'caution' : 'secondaryText'}>
      {[status, t('today.updated', { time: updateTime })].filter(Boolean).join(isStale ? '\n' : ' · ')}
    </Text>
  );
}
