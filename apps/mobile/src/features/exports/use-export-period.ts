import { filterEntriesByDate } from '@pressure-log/core/entries';
import { findExportPeriodError, getWholeDiaryPeriod, type ExportPeriodError } from '@pressure-log/core/exports';
import { addDays, type DateRange } from '@pressure-log/core/time';
import { useMemo } from 'react';
import { useEntries, useToday } from '../../services/hooks';

export const PERIOD_PRESETS = ['month', 'quarter', 'year', 'all'] as const;
export type PeriodSelection = (typeof PERIOD_PRESETS)[number] | DateRange;

const PRESET_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

export function useExportPeriod(selection: PeriodSelection): {
  period: DateRange;
  error: ExportPeriodError | null;
  entryCount: number;
} {
  const entries = useEntries();
  const today = useToday();
  return useMemo(() => {
    const wholePeriod = getWholeDiaryPeriod(entries, today);
    function resolvePeriod(): DateRange {
      if (typeof selection !== 'string') return selection;
      if (selection === 'all') return wholePeriod;
      return { startDate: addDays(today, 1 - PRESET_DAY_COUNTS[selection]), endDate: wholePeriod.endDate };
    }
    const period = resolvePeriod();
    const error = findExportPeriodError(period, wholePeriod.endDate);
    return { period, error, entryCount: filterEntriesByDate(entries, period).length };
  }, [entries, selection, today]);
}
