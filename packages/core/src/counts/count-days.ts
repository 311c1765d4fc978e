import { getEntryEpochDay, isUnwell, type Entry } from '../entries';
import {
  CHANGE_WINDOW_HOURS,
  classifyDay,
  getCellKey,
  type DayClassification,
  type GridCell,
  type PressureSeries,
} from '../pressure';
import { fromEpochDay, getDayHours, toEpochDay, type HourRange, type LocalDate } from '../time';

export const COUNT_WINDOW_DAYS = 90;

const EMPTY_SERIES: PressureSeries = { startHour: 0, tenths: [] };

/** What the diary alone says about one day of the window. */
export interface WindowDay {
  date: LocalDate;
  hours: HourRange;
  /** Null if the entry that decides the day has no location yet. */
  cell: GridCell | null;
  isLogged: boolean;
  /** The day of the unwell entry that makes this day count as unwell; null if it does not count. */
  unwellReason: 'sameDay' | 'nextDay' | null;
}

export type ClassifiedDay = WindowDay & DayClassification;

export interface SeriesRequest extends HourRange {
  cell: GridCell;
}

/**
 * Lists the days from the first entry's date, at most `maxDayCount` days back, to yesterday, oldest first.
 * A day takes the cell and zone of its last entry, or else of the latest earlier entry.
 */
export function listWindowDays(entries: readonly Entry[], today: LocalDate, maxDayCount: number): WindowDay[] {
  const todayEpochDay = toEpochDay(today);
  const earliestEpochDay = todayEpochDay - maxDayCount;
  const lastEntryByDay = new Map<number, Entry>();
  const unwellDays = new Set<number>();
  for (const entry of entries) {
    // All entries before the window share one bucket, because only the latest of them matters.
    const epochDay = Math.max(getEntryEpochDay(entry), earliestEpochDay - 1);
    if (entry.loggedFor > (lastEntryByDay.get(epochDay)?.loggedFor ?? -1)) lastEntryByDay.set(epochDay, entry);
    if (isUnwell(entry)) unwellDays.add(epochDay);
  }

  const days: WindowDay[] = [];
  let decidingEntry = lastEntryByDay.get(earliestEpochDay - 1);
  for (let epochDay = earliestEpochDay; epochDay < todayEpochDay; epochDay++) {
    decidingEntry = lastEntryByDay.get(epochDay) ?? decidingEntry;
    if (decidingEntry === undefined) continue;
    const date = fromEpochDay(epochDay);
    const nextDayReason = unwellDays.has(epochDay + 1) ? 'nextDay' : null;
    days.push({
      date,
      hours: getDayHours(date, decidingEntry.timeZone),
      cell: decidingEntry.cell,
      isLogged: lastEntryByDay.has(epochDay),
      unwellReason: unwellDays.has(epochDay) ? 'sameDay' : nextDayReason,
    });
  }
  return days;
}

/** Returns one request per cell, spanning all of the given requests for that cell. */
export function mergeSeriesRequests(requests: readonly SeriesRequest[]): SeriesRequest[] {
  const requestsByCell = new Map<string, SeriesRequest>();
  for (const request of requests) {
    const cellKey = getCellKey(request.cell);
    const previous = requestsByCell.get(cellKey) ?? request;
    requestsByCell.set(cellKey, {
      cell: request.cell,
      startHour: Math.min(previous.startHour, request.startHour),
      endHour: Math.max(previous.endHour, request.endHour),
    });
  }
  return [...requestsByCell.values()];
}

/** Returns the hours that are needed from each cell to classify `days`. */
export function listRequiredSeries(days: readonly Pick<WindowDay, 'cell' | 'hours'>[]): SeriesRequest[] {
  return mergeSeriesRequests(
    days.flatMap(({ cell, hours }) =>
      cell === null
        ? []
        : { cell, startHour: hours.startHour - CHANGE_WINDOW_HOURS, endHour: hours.endHour + CHANGE_WINDOW_HOURS },
    ),
  );
}

/** @param seriesByCell Series by `getCellKey`. A day without a cell or a series is undetermined. */
export function classifyDays<T extends Pick<WindowDay, 'cell' | 'hours'>>(
  days: readonly T[],
  seriesByCell: ReadonlyMap<string, PressureSeries>,
): (T & DayClassification)[] {
  return days.map((day) => {
    const series = day.cell === null ? undefined : seriesByCell.get(getCellKey(day.cell));
    return { ...day, ...classifyDay(series ?? EMPTY_SERIES, day.hours) };
  });
}
