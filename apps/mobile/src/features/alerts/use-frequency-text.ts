import { estimateAlertFrequency, listRecentDayHours } from '@pressure-log/core/alerts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation, useSettings, useToday } from '../../services/hooks';
import { useForecast } from '../../weather/forecast';

/** Returns a function that says what a threshold would have meant at the current location; null without data. */
export function useFrequencyText(): (thresholdTenths: number) => string | null {
  const { t } = useTranslation();
  const { isTideFilterOn } = useSettings();
  const location = useCurrentLocation();
  const today = useToday();
  const series = useForecast(location?.cell ?? null).data?.series;
  const days = useMemo(
    () => (series && location ? listRecentDayHours(series, today, location.timeZone) : []),
    [series, location, today],
  );
  return (thresholdTenths) => {
    const frequency = series && estimateAlertFrequency(series, days, { thresholdTenths, isTideFilterOn });
    if (!frequency) return null;
    const { period, alertDayCount } = frequency;
    return t(`alerts.frequency.${alertDayCount === 0 ? 'none' : period}`, { count: alertDayCount, days: days.length });
  };
}
