import {
  classifyDays,
  compareDropDays,
  COUNT_WINDOW_DAYS,
  excludeLapses,
  listWindowDays,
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

/** Lists the days of the period, from the first entry of the diary on. */
export function listPeriodDays(entries: readonly Entry[], { startDate, endDate }: DateRange): WindowDay[] {
  return listWindowDays(entries, addDays(endDate, 1), toEpochDay(endDate) - toEpochDay(startDate) + 1);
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
  const days = classifyDays(listPeriodDays(entries, period), seriesByCell);
  const cellKeys = days.map(({ cell }) => cell && getCellKey(cell));
  const pastDays = days.filter(({ date }) => date < today);
  const countedDays = pastDays.length > COUNT_WINDOW_DAYS ? excludeLapses(pastDays, entries) : pastDays;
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
    counts: cellKeys.every((cellKey) => cellKey === null || seriesByCell.has(cellKey))
      ? { ...compareDropDays(countedDays, entries.length), lapseDayCount: pastDays.length - countedDays.length }
      : null,
  };
}
