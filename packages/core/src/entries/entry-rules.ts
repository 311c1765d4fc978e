import { getPressureTenths, isSameCell, type PressureSeries } from '../pressure';
import {
  addDays,
  applyUtcOffset,
  DAY_MS,
  getUtcOffsetMinutes,
  HOUR_MS,
  MINUTE_MS,
  toEpochDay,
  toEpochHour,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDateTime,
} from '../time';
import { MAX_IMPORTED_NOTE_CODE_POINTS, MAX_NOTE_CODE_POINTS, type Entry, type EntryFields } from './entry';

export const MAX_BACKDATE_DAYS = 30;
const MAX_UNWELL_FACE = 2;
const ADDED_LATER_DELAY_MS = 6 * HOUR_MS;
const YESTERDAY_LOG_TIME = '21:00';

export type EntryTime = Pick<EntryFields, 'loggedFor' | 'timeZone' | 'utcOffsetMinutes'>;

export function createEntryTime(loggedFor: number, timeZone: string): EntryTime {
  return { loggedFor, timeZone, utcOffsetMinutes: getUtcOffsetMinutes(loggedFor, timeZone) };
}

/** Completes the given fields to a phone entry without details, cell or pressure. */
export function createEntryFields(
  fields: Pick<EntryFields, 'face' | 'loggedFor' | 'timeZone' | 'createdAt'> & Partial<EntryFields>,
): EntryFields {
  return {
    ...createEntryTime(fields.loggedFor, fields.timeZone),
    cell: null,
    symptoms: [],
    doses: [],
    note: '',
    tags: [],
    impact: null,
    pressure: null,
    source: 'phone',
    importOrigin: null,
    ...fields,
  };
}

export function getEntryDateTime(entry: EntryTime): LocalDateTime {
  return applyUtcOffset(entry.loggedFor, entry.utcOffsetMinutes);
}

/** Returns the local date as an epoch day. Unlike `getEntryDateTime` it allocates nothing, so it suits whole diaries. */
export function getEntryEpochDay(entry: EntryTime): number {
  return Math.floor((entry.loggedFor + entry.utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

export function filterEntriesByDate<T extends EntryTime>(entries: readonly T[], range: DateRange): T[] {
  const startDay = toEpochDay(range.startDate);
  const endDay = toEpochDay(range.endDate);
  return entries.filter((entry) => {
    const epochDay = getEntryEpochDay(entry);
    return epochDay >= startDay && epochDay <= endDay;
  });
}

export function isUnwell(entry: Pick<EntryFields, 'face'>): boolean {
  return entry.face <= MAX_UNWELL_FACE;
}

export function isAddedLater(entry: EntryTime & Pick<EntryFields, 'createdAt' | 'source'>): boolean {
  return (
    entry.source !== 'import' &&
    entry.createdAt - entry.loggedFor >= ADDED_LATER_DELAY_MS &&
    toLocalDate(entry.createdAt, entry.timeZone) > getEntryDateTime(entry).date
  );
}

export function getMaxNoteCodePoints(source: EntryFields['source']): number {
  return source === 'import' ? MAX_IMPORTED_NOTE_CODE_POINTS : MAX_NOTE_CODE_POINTS;
}

/** Validates a time that the user chose. It does not apply to the unchanged time of an existing entry. */
export function findEntryTimeError(time: EntryTime, now: number): 'inFuture' | 'tooOld' | null {
  if (time.loggedFor > now) return 'inFuture';
  const earliestDate = addDays(toLocalDate(now, time.timeZone), -MAX_BACKDATE_DAYS);
  return getEntryDateTime(time).date < earliestDate ? 'tooOld' : null;
}

/**
 * Returns the instant that the "How was yesterday?" card logs, or null if yesterday has an entry.
 *
 * @param entries Ordered by instant, newest first.
 */
export function findUnloggedYesterdayInstant(
  entries: readonly EntryTime[],
  now: number,
  timeZone: string,
): number | null {
  const date = addDays(toLocalDate(now, timeZone), -1);
  const epochDay = toEpochDay(date);
  for (const entry of entries) {
    // No UTC offset reaches a whole day, so every remaining entry is dated before yesterday.
    if (entry.loggedFor < (epochDay - 1) * DAY_MS) break;
    if (getEntryEpochDay(entry) === epochDay) return null;
  }
  return toInstant({ date, time: YESTERDAY_LOG_TIME }, timeZone);
}

/** Returns null while the pressure has yet to be filled in for the current cell and hour of the entry. */
export function getEntryPressureTenths({
  pressure,
  cell,
  loggedFor,
}: Pick<EntryFields, 'pressure' | 'cell' | 'loggedFor'>): number | null {
  if (pressure === null || cell === null) return null;
  return isSameCell(pressure.cell, cell) && pressure.hour === toEpochHour(loggedFor) ? pressure.tenths : null;
}

/** Returns the `pressure` field for an entry. `series` must be that of the entry's cell. */
export function readEntryPressure(
  { cell, loggedFor }: Pick<EntryFields, 'cell' | 'loggedFor'>,
  series: PressureSeries,
): EntryFields['pressure'] {
  const hour = toEpochHour(loggedFor);
  const tenths = getPressureTenths(series, hour);
  return cell === null || tenths === null ? null : { tenths, cell, hour };
}

/** Returns false once the user has deleted or edited the entry, because Undo would then discard more than a tap. */
export function canUndoLog(loggedEntry: Entry, entries: readonly Entry[]): boolean {
  const entry = entries.find(({ id }) => id === loggedEntry.id);
  return (
    entry?.face === loggedEntry.face &&
    entry.loggedFor === loggedEntry.loggedFor &&
    entry.impact === null &&
    [entry.symptoms, entry.doses, entry.tags, entry.note].every((details) => details.length === 0)
  );
}
