import { getEntryDateTime, isUnwell } from '@pressure-log/core/entries';
import type { PdfDay, PdfRequest } from '@pressure-log/core/exports';
import { DAY_MS, listDates, MINUTE_MS, toEpochDay, type LocalDate } from '@pressure-log/core/time';
import { group, groups } from 'd3-array';

const MAX_PANEL_DAYS = 366;

/** `localDay` is a fractional epoch day in local time. */
interface LinePoint {
  localDay: number;
  tenths: number;
}

export interface ChartPanel {
  /** Empty if one panel holds the whole period. */
  year: string;
  dates: LocalDate[];
  dropDates: LocalDate[];
  lineSegments: LinePoint[][];
  markers: { localDay: number; tenths: number | null; isUnwell: boolean }[];
}

/** A segment ends at a missing hour and at a change of cell, where a joining line would look like a drop. */
function listLineSegments(days: readonly PdfDay[]): LinePoint[][] {
  const segments: LinePoint[][] = [[]];
  for (const { date, hourlyTenths, hasCellChanged } of days) {
    if (hasCellChanged) segments.push([]);
    const epochDay = toEpochDay(date);
    for (const [hourIndex, tenths] of hourlyTenths.entries()) {
      if (tenths === null) segments.push([]);
      else segments.at(-1)!.push({ localDay: epochDay + hourIndex / hourlyTenths.length, tenths });
    }
  }
  return segments.filter((segment) => segment.length > 0);
}

/** Returns one panel for up to a year, otherwise one per calendar year. Panels without any pressure are omitted. */
export function listChartPanels({
  period,
  days,
  entries,
}: Pick<PdfRequest, 'period' | 'days' | 'entries'>): ChartPanel[] {
  const periodDates = listDates(period);
  const getPanelYear = (date: LocalDate): string => (periodDates.length > MAX_PANEL_DAYS ? date.slice(0, 4) : '');
  const daysByYear = group(days, ({ date }) => getPanelYear(date));
  const entriesByYear = group(entries, (entry) => getPanelYear(getEntryDateTime(entry).date));
  return groups(periodDates, getPanelYear)
    .map(([year, dates]) => ({
      year,
      dates,
      dropDates: (daysByYear.get(year) ?? []).filter(({ isDropDay }) => isDropDay).map(({ date }) => date),
      lineSegments: listLineSegments(daysByYear.get(year) ?? []),
      markers: (entriesByYear.get(year) ?? []).map((entry) => ({
        localDay: (entry.loggedFor + entry.utcOffsetMinutes * MINUTE_MS) / DAY_MS,
        tenths: entry.pressureTenths,
        isUnwell: isUnwell(entry),
      })),
    }))
    .filter(({ lineSegments, markers }) => lineSegments.length > 0 || markers.some(({ tenths }) => tenths !== null));
}
