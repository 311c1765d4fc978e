import { getEntryEpochDay, type EntryTime } from '../entries';
import { toEpochDay } from '../time';
import { COUNT_WINDOW_DAYS, type WindowDay } from './count-days';

export const YEARLY_WINDOW_DAYS = 365;
export const MIN_LAPSE_DAYS = 14;

/**
 * Removes each run of at least `MIN_LAPSE_DAYS` days without an entry. Drop days are seasonal, so counting such a
 * run as "not unwell" would bias the comparison.
 *
 * @param days Consecutive days, oldest first.
 * @param entries All entries. They give the length of a run that begins before the first of `days`.
 */
export function excludeLapses<T extends Pick<WindowDay, 'date' | 'isLogged'>>(
  days: readonly T[],
  entries: readonly EntryTime[],
): T[] {
  if (days[0] === undefined) return [];
  const startEpochDay = toEpochDay(days[0].date);
  let previousLoggedIndex = -Infinity;
  for (const entry of entries) {
    const index = getEntryEpochDay(entry) - startEpochDay;
    if (index < 0) previousLoggedIndex = Math.max(previousLoggedIndex, index);
  }

  const keptDays: T[] = [];
  // The last iteration closes a run that reaches the end of `days`.
  for (let index = 0; index <= days.length; index++) {
    if (days[index]?.isLogged === false) continue;
    const isLapse = index - previousLoggedIndex - 1 >= MIN_LAPSE_DAYS;
    keptDays.push(...days.slice(isLapse ? index : Math.max(0, previousLoggedIndex + 1), index + 1));
    previousLoggedIndex = index;
  }
  return keptDays;
}

/** Excludes lapses only from a window that is longer than `COUNT_WINDOW_DAYS`. */
export function selectCountedDays<T extends WindowDay>(
  days: T[],
  entries: readonly EntryTime[],
  windowDayCount: number,
): T[] {
  return windowDayCount > COUNT_WINDOW_DAYS ? excludeLapses(days, entries) : days;
}
