import {
  alertHistorySchema,
  listMonitoredDays,
  listMonitoredSeries,
  summarizeAlerts,
  type AlertHistory,
  type AlertSummary,
} from '@pressure-log/core/alerts';
import { COUNT_WINDOW_DAYS, listWindowDays } from '@pressure-log/core/counts';
import { resolveAlertRule } from '@pressure-log/core/settings';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices } from '../../services/context';
import { useCurrentLocation, useEntries, useSettings, useTier, useToday } from '../../services/hooks';
import { usePressureHistory } from '../../weather/use-pressure-history';

/** `data` survives errors and restarts. */
export function useAlertHistory(): UseQueryResult<AlertHistory> {
  const { http, session } = useServices();
  const query = useQuery({
    queryKey: ['alertHistory'],
    queryFn: () =>
      session.runAuthenticated((accessToken) =>
        http.requestJson({ method: 'GET', path: '/alerts', accessToken }, alertHistorySchema),
      ),
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  // A tab stays mounted, so mounting alone would load the history only once.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** `missedDropCount` is valid only if `hasPressureHistory` is true. */
export function useAlertSummary(history: AlertHistory): AlertSummary & { hasPressureHistory: boolean } {
  const entries = useEntries();
  const currentLocation = useCurrentLocation();
  const settings = useSettings();
  const tier = useTier();
  const today = useToday();
  const days = useMemo(() => {
    if (currentLocation === null) return [];
    const windowDays = listWindowDays(entries, today, COUNT_WINDOW_DAYS);
    return listMonitoredDays({ history, windowDays, currentLocation, today });
  }, [history, entries, currentLocation, today]);
  const { status, seriesByCell } = usePressureHistory(useMemo(() => listMonitoredSeries(days), [days]));
  return useMemo(
    () => ({
      ...summarizeAlerts({ events: history.events, days, seriesByCell, rule: resolveAlertRule(settings, tier) }),
      hasPressureHistory: status === 'ready',
    }),
    [history, days, seriesByCell, settings, tier, status],
  );
}
