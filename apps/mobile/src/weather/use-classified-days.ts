import { classifyDays, listRequiredSeries, listWindowDays, type ClassifiedDay } from '@pressure-log/core/counts';
import type { LocalDate } from '@pressure-log/core/time';
import { useMemo } from 'react';
import { useEntries, useToday } from '../services/hooks';
import { usePressureHistory, type PressureHistoryResult } from './use-pressure-history';

/**
 * Returns the days of the counts window, oldest first. Draw no conclusion from them unless `status` is `ready`.
 *
 * @param exclusiveEndDate The day after the window; today if omitted.
 */
export function useClassifiedDays(
  maxDayCount: number,
  exclusiveEndDate?: LocalDate,
): {
  status: PressureHistoryResult['status'];
  days: ClassifiedDay[];
} {
  const entries = useEntries();
  const today = useToday();
  const endDate = exclusiveEndDate ?? today;
  const windowDays = useMemo(() => listWindowDays(entries, endDate, maxDayCount), [entries, endDate, maxDayCount]);
  const { status, seriesByCell } = usePressureHistory(useMemo(() => listRequiredSeries(windowDays), [windowDays]));
  return useMemo(() => ({ status, days: classifyDays(windowDays, seriesByCell) }), [status, windowDays, seriesByCell]);
}
