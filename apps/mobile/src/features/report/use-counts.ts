import {
  compareDropDays,
  selectCountedDays,
  type ClassifiedDay,
  type DropDayComparison,
} from '@pressure-log/core/counts';
import { useMemo } from 'react';
import { useEntries } from '../../services/hooks';
import { useClassifiedDays } from '../../weather/use-classified-days';
import type { PressureHistoryResult } from '../../weather/use-pressure-history';

export interface Counts {
  maxDayCount: number;
  status: PressureHistoryResult['status'];
  /** Every day of the window, oldest first. */
  windowDays: ClassifiedDay[];
  /** `windowDays` less the lapses, which only the yearly window excludes. */
  countedDays: ClassifiedDay[];
  /** Its `result` is null unless `status` is `ready`. */
  comparison: DropDayComparison;
}

export function useCounts(maxDayCount: number): Counts {
  const entries = useEntries();
  const { status, days: windowDays } = useClassifiedDays(maxDayCount);
  return useMemo(() => {
    const countedDays = selectCountedDays(windowDays, entries, maxDayCount);
    const comparison = compareDropDays(countedDays, entries.length);
    const result = status === 'ready' ? comparison.result : null;
    return { maxDayCount, status, windowDays, countedDays, comparison: { ...comparison, result } };
  }, [maxDayCount, status, windowDays, entries]);
}
