import { isForecastUsable } from '@pressure-log/core/alerts';
import { readEntryPressure, type EntryFields } from '@pressure-log/core/entries';
import type { GridCell, PressureSeries } from '@pressure-log/core/pressure';
import { TIER_LIMITS } from '@pressure-log/core/tiers';
import { HOUR_MS, MINUTE_MS, toEpochHour } from '@pressure-log/core/time';
import { isSeriesStale, parseHourlyPressure, pressureResponseSchema } from '@pressure-log/core/weather';
import { onlineManager, skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { ApiError } from '../api/http-client';
import { useServices } from '../services/context';
import type { Services } from '../services/services';
import { getForecastQueryKey } from './query-keys';

const PAST_DAYS = 92;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/** 92 days back and 10 ahead for every tier; screens apply the limits of the tier. */
export interface Forecast {
  series: PressureSeries;
  elevationMeters: number | null;
  /** The time of the download, or that of the model run if the server has had no new run for two days. */
  updatedAt: number;
}

async function fetchForecast({ http, adapters, pressureHistory }: Services, cell: GridCell): Promise<Forecast> {
  const query = { ...cell, pastDays: PAST_DAYS, forecastDays: TIER_LIMITS.pro.forecastDays };
  const response = await http.requestJson({ method: 'GET', path: '/weather/pressure', query }, pressureResponseSchema);
  const series = parseHourlyPressure(response.hourly);
  // A full disk must not hide the forecast. Days that were not stored are downloaded again when needed.
  await pressureHistory.saveSeries(cell, series).catch(() => {});
  const modelRunTime = Date.parse(response.modelRunTime);
  const now = adapters.clock.getTime();
  return {
    series,
    elevationMeters: response.elevationMeters,
    updatedAt: isForecastUsable(modelRunTime, now) ? now : modelRunTime,
  };
}

/** True until the server has loaded its first model run. */
export function isForecastPreparing(error: Error | null): error is ApiError {
  return error instanceof ApiError && error.code === 'forecast_not_ready';
}

export function getRefetchIntervalMs(error: Error | null): number {
  if (error === null) return HOUR_MS;
  const retryAfterSeconds = isForecastPreparing(error) ? error.retryAfterSeconds : null;
  return Math.min(RETRY_INTERVAL_MS, (retryAfterSeconds ?? Infinity) * 1000);
}

export function createForecastQuery(services: Services, cell: GridCell | null): UseQueryOptions<Forecast> {
  return {
    queryKey: getForecastQueryKey(cell),
    queryFn: cell === null ? skipToken : () => fetchForecast(services, cell),
    staleTime: RETRY_INTERVAL_MS,
    refetchInterval: (query) => getRefetchIntervalMs(query.state.error),
  };
}

/** `data` survives errors and restarts. */
export function useForecast(cell: GridCell | null): UseQueryResult<Forecast> {
  return useQuery(createForecastQuery(useServices(), cell));
}

export function useIsForecastStale({ updatedAt }: Forecast): boolean {
  return useStore(useServices().deviceState, ({ now }) => isSeriesStale(updatedAt, now));
}

/** Returns the epoch hour whose value is the current pressure. */
export function useCurrentHour(): number {
  return useStore(useServices().deviceState, ({ now }) => toEpochHour(now));
}

/** Returns the `pressure` field for a new entry without waiting. Null is filled in later. */
export function findCachedEntryPressure(
  { queryClient, adapters }: Services,
  entry: Pick<EntryFields, 'cell' | 'loggedFor'>,
): EntryFields['pressure'] {
  const forecast = queryClient.getQueryData<Forecast>(getForecastQueryKey(entry.cell));
  if (forecast === undefined || !onlineManager.isOnline()) return null;
  return isSeriesStale(forecast.updatedAt, adapters.clock.getTime()) ? null : readEntryPressure(entry, forecast.series);
}
