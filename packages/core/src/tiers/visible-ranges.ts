import { addDays, getDayHours, HOURS_PER_DAY, toEpochDay, type HourRange, type LocalDate } from '../time';
import type { TierLimits } from './tier-limits';

interface GraphTime {
  today: LocalDate;
  currentHour: number;
  timeZone: string;
}

/** Returns the hours that a tier may see. */
export function getGraphBounds({ today, currentHour, timeZone }: GraphTime, tier: TierLimits): HourRange {
  return {
    startHour: getDayHours(addDays(today, -tier.graphHistoryDays), timeZone).startHour,
    endHour: currentHour + tier.forecastDays * HOURS_PER_DAY,
  };
}

/** Includes the date `diaryHistoryDays` ago, because the editor accepts an entry for it. */
export function getEarliestDiaryEpochDay(today: LocalDate, { diaryHistoryDays }: TierLimits): number {
  return toEpochDay(today) - (diaryHistoryDays ?? Infinity);
}
