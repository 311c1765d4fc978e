import { classifyDays, listRequiredSeries, listWindowDays, type ClassifiedDay } from '@pressure-log/core/counts';
import { useMemo } from 'react';
import { useEntries, useToday } from '../services/hooks';
import { usePressureHistory, type PressureHistoryResult } from './use-pressure-history';

/** Returns the days of the counts window, oldest first. Draw no conclusion from them unless `status` is `ready`. */
export function useClassifiedDays(maxDayCount: number): {
  status: PressureHistoryResult['status'];
  days: ClassifiedDay[];
} {
  const entries = useEntries();
  const today = useToday();
  const windowDays = useMemo(() => listWindowDays(entries, today, maxDayCount), [entries, today, maxDayCount]);
  const { status, seriesByCell } = usePressureHistory(useMemo(() => listRequiredSeries(windowDays), [windowDays]));
  return useMemo(() => ({ status, days: classifyDays(windowDays, seriesByCell) }), [status, windowDays, seriesByCell]);
}
