import groupBy from 'lodash/groupBy.js';
import takeWhile from 'lodash/takeWhile.js';
import { DAY_MS } from '../time';
import { getEntryEpochDay, type EntryTime } from './entry-rules';

interface EntryDayPage<T> {
  /** Newest first, as are the entries of each day. */
  days: { epochDay: number; entries: T[] }[];
  /** `available`: a greater `minEntryCount` may return more. `hidden`: the rest precedes `earliestEpochDay`. */
  olderEntries: 'none' | 'available' | 'hidden';
}

/**
 * Groups the newest entries into whole local days. The cost depends on `minEntryCount`, not on the size of the diary.
 *
 * @param entries Ordered by instant, newest first. After travel their local dates need not be in order.
 */
export function groupNewestEntriesByDay<T extends EntryTime>(
  entries: readonly T[],
  { minEntryCount, earliestEpochDay }: { minEntryCount: number; earliestEpochDay: number },
): EntryDayPage<T> {
  const pageStartDay = entries
    .slice(0, minEntryCount)
    .reduce((day, entry) => Math.min(day, getEntryEpochDay(entry)), Infinity);
  const startDay = Math.max(pageStartDay, earliestEpochDay);
  // No UTC offset reaches a whole day, so every entry beyond these is dated before startDay.
  const candidates = takeWhile(entries, (entry) => entry.loggedFor >= (startDay - 1) * DAY_MS);
  const pageEntries = candidates.filter((entry) => getEntryEpochDay(entry) >= startDay);
  const days = Object.entries(groupBy(pageEntries, getEntryEpochDay))
    .map(([epochDay, dayEntries]) => ({ epochDay: Number(epochDay), entries: dayEntries }))
    .sort((first, second) => second.epochDay - first.epochDay);
  if (pageEntries.length === entries.length) return { days, olderEntries: 'none' };
  return { days, olderEntries: startDay > earliestEpochDay ? 'available' : 'hidden' };
}
