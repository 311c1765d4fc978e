import type { ClassifiedDay, WindowDay } from './count-days';
import { compareUnwellShares, type DayCount, type Verdict } from './fisher-exact';

export const MIN_ENTRY_COUNT = 30;
export const MIN_DAYS_PER_KIND = 5;

export interface DropDayComparison {
  entryCount: number;
  dropDays: DayCount;
  otherDays: DayCount;
  windowDayCount: number;
  loggedDayCount: number;
  undeterminedDayCount: number;
  /** Null until every minimum is met. While it is null, the unwell counts must not be shown. */
  result: { pValue: number; verdict: Verdict } | null;
}

export function countUnwellDays(days: readonly Pick<WindowDay, 'unwellReason'>[]): DayCount {
  return { unwellCount: days.filter((day) => day.unwellReason !== null).length, dayCount: days.length };
}

/** @param entryCount The number of all entries of the user, inside the window or not. */
export function compareDropDays(days: readonly ClassifiedDay[], entryCount: number): DropDayComparison {
  const dropDays = countUnwellDays(days.filter((day) => day.isDropDay === true));
  const otherDays = countUnwellDays(days.filter((day) => day.isDropDay === false));
  const loggedDayCount = days.filter((day) => day.isLogged).length;
  const hasResult =
    entryCount >= MIN_ENTRY_COUNT &&
    loggedDayCount > 0 &&
    Math.min(dropDays.dayCount, otherDays.dayCount) >= MIN_DAYS_PER_KIND;
  return {
    entryCount,
    dropDays,
    otherDays,
    windowDayCount: days.length,
    loggedDayCount,
    undeterminedDayCount: days.length - dropDays.dayCount - otherDays.dayCount,
    result: hasResult ? compareUnwellShares(dropDays, otherDays) : null,
  };
}

export function toPercent(count: number, totalCount: number): number {
  return Math.round((100 * count) / totalCount);
}
