import type { ClassifiedDay } from '@pressure-log/core/counts';
import { listPeriodDates } from '@pressure-log/core/periods';
import { getMonthRange, summarizeRange, type RangeSummary } from '@pressure-log/core/summary';
import { addDays, listDates, type LocalDate } from '@pressure-log/core/time';
import { useMemo } from 'react';
import { useEntries, useStoredValue, useToday } from '../../services/hooks';
import { IS_PERIOD_LOG_ON } from '../../storage/preferences';
import { useClassifiedDays } from '../../weather/use-classified-days';
import type { PressureHistoryResult } from '../../weather/use-pressure-history';
import { usePeriods } from '../period-log';

export interface MonthSummary extends RangeSummary {
  /** Null while the period log is off. */
  periodDates: LocalDate[] | null;
}

export interface MonthReview {
  month: MonthSummary;
  previousMonth: MonthSummary;
  /** The days of `month` up to and including today. */
  elapsedDayCount: number;
  /** The days before today that are neither drop days nor other days, including those before the first entry. */
  undeterminedDayCount: number;
  pressure: { status: PressureHistoryResult['status']; days: ClassifiedDay[] };
}

function useMonthSummary(epochMonth: number): MonthSummary {
  const entries = useEntries();
  const today = useToday();
  const periods = usePeriods();
  const [isPeriodLogOn] = useStoredValue(IS_PERIOD_LOG_ON);
  return useMemo(() => {
    const range = getMonthRange(epochMonth);
    const periodDates = isPeriodLogOn ? listPeriodDates(periods, range, today) : null;
    return { ...summarizeRange(entries, range), periodDates };
  }, [entries, epochMonth, periods, isPeriodLogOn, today]);
}

export function useMonthReview(epochMonth: number): MonthReview {
  const today = useToday();
  const month = useMonthSummary(epochMonth);
  const previousMonth = useMonthSummary(epochMonth - 1);
  const endDate = month.endDate < today ? month.endDate : today;
  const elapsedDates = listDates({ startDate: month.startDate, endDate });
  const pressure = useClassifiedDays(elapsedDates.length, addDays(endDate, 1));
  const undeterminedDayCount = elapsedDates.filter(
    (date) => date < today && !pressure.days.some((day) => day.date === date && day.isDropDay !== null),
  ).length;
  return { month, previousMonth, elapsedDayCount: elapsedDates.length, undeterminedDayCount, pressure };
}
