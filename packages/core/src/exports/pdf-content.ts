import {
  classifyDays,
  compareDropDays,
  COUNT_WINDOW_DAYS,
  listWindowDays,
  selectCountedDays,
  YEARLY_WINDOW_DAYS,
  type WindowDay,
} from '../counts';
import { getEntryPressureTenths, isAddedLater, type Entry } from '../entries';
import { getCellKey, sliceSeries, type PressureSeries } from '../pressure';
import { addDays, toEpochDay, type DateRange, type LocalDate } from '../time';
import { selectExportEntries } from './export-period';
import type { PdfEntry, PdfRequest } from './pdf-request';

interface PdfSources {
  /** The whole diary: entries outside the period decide the cell of its first day and the next-day rule of its last. */
  entries: readonly Entry[];
  period: DateRange;
  today: LocalDate;
  /** The series that `listPeriodDays` requires, by `getCellKey`. If one is absent there are no counts. */
  seriesByCell: ReadonlyMap<string, PressureSeries>;
}

/**
 * Lists the days of the period, from the first entry of the diary on. The last 90 or 365 days also get the day before
 * them: Report's windows of those lengths end yesterday, and the document must show the same counts.
 */
export function listPeriodDays(
  entries: readonly Entry[],
  { startDate, endDate }: DateRange,
  today: LocalDate,
): WindowDay[] {
  const isReportWindow =
    endDate >= today && [COUNT_WINDOW_DAYS, YEARLY_WINDOW_DAYS].includes(toEpochDay(today) - toEpochDay(startDate) + 1);
  const dayCount = toEpochDay(endDate) - toEpochDay(startDate) + 1;
  return listWindowDays(entries, addDays(endDate, 1), isReportWindow ? dayCount + 1 : dayCount);
}

function toPdfEntry(entry: Entry): PdfEntry {
  const { loggedFor, timeZone, utcOffsetMinutes, face, symptoms, doses, note, tags, impact } = entry;
  const delayBadge = isAddedLater(entry) ? 'addedLater' : null;
  const badge = entry.source === 'import' ? 'imported' : delayBadge;
  const pressureTenths = getEntryPressureTenths(entry);
  return { loggedFor, timeZone, utcOffsetMinutes, face, symptoms, doses, note, tags, impact, pressureTenths, badge };
}

export function createPdfContent({
  entries,
  period,
  today,
  seriesByCell,
}: PdfSources): Pick<PdfRequest, 'period' | 'entries' | 'days' | 'counts'> {
  const classifiedDays = classifyDays(listPeriodDays(entries, period, today), seriesByCell);
  const days = classifiedDays.filter(({ date }) => date >= period.startDate);
  const cellKeys = days.map(({ cell }) => cell && getCellKey(cell));
  const pastDays = classifiedDays.filter(({ date }) => date < today);
  const countedDays = selectCountedDays(pastDays, entries, pastDays.length);
  return {
    period,
    entries: selectExportEntries(entries, period).map(toPdfEntry),
    days: days.map(({ date, hours, isDropDay }, index) => {
      const series = seriesByCell.get(cellKeys[index] ?? '');
      return {
        date,
        isDropDay: date < today ? isDropDay : null,
        hasCellChanged: cellKeys[index] !== cellKeys[index - 1],
        hourlyTenths: series === undefined ? [] : [...sliceSeries(series, hours).tenths],
      };
    }),
    counts: pastDays.every(({ cell }) => cell === null || seriesByCell.has(getCellKey(cell)))
      ? {
          ...compareDropDays(countedDays, entries.length),
          startDate: pastDays[0]?.date ?? period.startDate,
          endDate: pastDays.at(-1)?.date ?? period.endDate,
          lapseDayCount: pastDays.length - countedDays.length,
        }
      : null,
  };
}
