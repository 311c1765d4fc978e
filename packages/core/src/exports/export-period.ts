import { filterEntriesByDate, getEntryEpochDay, type EntryTime } from '../entries';
import { fromEpochDay, toEpochDay, type DateRange, type LocalDate } from '../time';

const EARLIEST_DATE = fromEpochDay(0);

export interface ExportPeriodError {
  field: keyof DateRange;
  reason: 'tooEarly' | 'inFuture' | 'reversed';
}

export function findExportPeriodError(
  { startDate, endDate }: DateRange,
  latestDate: LocalDate,
): ExportPeriodError | null {
  if (startDate < EARLIEST_DATE) return { field: 'startDate', reason: 'tooEarly' };
  if (endDate > latestDate) return { field: 'endDate', reason: 'inFuture' };
  return startDate > endDate ? { field: 'startDate', reason: 'reversed' } : null;
}

/** Returns the entries of the period, oldest first. */
export function selectExportEntries<T extends EntryTime>(entries: readonly T[], period: DateRange): T[] {
  return filterEntriesByDate(entries, period).sort((first, second) => first.loggedFor - second.loggedFor);
}

/** Returns the period that holds `today` and every entry. After travel westward an entry can be dated tomorrow. */
export function getWholeDiaryPeriod(entries: readonly EntryTime[], today: LocalDate): DateRange {
  let startDay = toEpochDay(today);
  let endDay = startDay;
  for (const entry of entries) {
    const epochDay = getEntryEpochDay(entry);
    startDay = Math.min(startDay, epochDay);
    endDay = Math.max(endDay, epochDay);
  }
  return { startDate: fromEpochDay(startDay), endDate: fromEpochDay(endDay) };
}
