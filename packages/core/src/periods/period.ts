import { z } from 'zod';
import { idSchema, localDateSchema } from '../schema';
import { addDays, isDateInRange, listDates, type DateRange, type LocalDate } from '../time';

/** After this many days, a period without an end date is assumed to have ended on an unknown date. */
const MAX_ONGOING_DAYS = 14;
const TYPICAL_PERIOD_DAYS = 5;

export const periodSchema = z
  .strictObject({ id: idSchema, startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, 'Expected endDate >= startDate');
export type Period = z.infer<typeof periodSchema>;

type PeriodError = 'startInFuture' | 'endInFuture' | 'endBeforeStart' | 'overlap';

export function isPeriodOngoing({ startDate, endDate }: Period, today: LocalDate): boolean {
  return endDate === null && today < addDays(startDate, MAX_ONGOING_DAYS);
}

/** Returns the initial value of the end date field. */
export function suggestEndDate({ startDate, endDate }: Period, today: LocalDate): LocalDate {
  const typicalEndDate = addDays(startDate, TYPICAL_PERIOD_DAYS - 1);
  return endDate ?? (typicalEndDate < today ? typicalEndDate : today);
}

/** Compares the recorded dates only: a period without an end date occupies its start date. */
function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return (
    first.startDate <= (second.endDate ?? second.startDate) && second.startDate <= (first.endDate ?? first.startDate)
  );
}

/** @param periods The stored periods. One with the ID of `period` is its previous version, and is ignored. */
export function findPeriodError(period: Period, periods: readonly Period[], today: LocalDate): PeriodError | null {
  if (period.startDate > today) return 'startInFuture';
  if (period.endDate !== null && period.endDate > today) return 'endInFuture';
  if (period.endDate !== null && period.endDate < period.startDate) return 'endBeforeStart';
  return periods.some((other) => other.id !== period.id && arePeriodsOverlapping(period, other)) ? 'overlap' : null;
}

/** Inserts `period`, or replaces the one with its ID. Returns the periods newest first. */
export function upsertPeriod(periods: readonly Period[], period: Period): Period[] {
  return [period, ...periods.filter(({ id }) => id !== period.id)].sort((first, second) =>
    first.startDate < second.startDate ? 1 : -1,
  );
}

/** Adds new periods and fills in missing end dates. It changes no stored date, so it is idempotent. */
export function mergePeriodLists(storedPeriods: readonly Period[], incomingPeriods: readonly Period[]): Period[] {
  let periods = [...storedPeriods];
  for (const incoming of incomingPeriods) {
    const stored = periods.find(({ id, startDate }) => id === incoming.id || startDate === incoming.startDate);
    if (stored !== undefined && (stored.endDate !== null || stored.startDate !== incoming.startDate)) continue;
    if (periods.some((other) => other !== stored && arePeriodsOverlapping(incoming, other))) continue;
    periods = upsertPeriod(periods, { ...incoming, id: stored?.id ?? incoming.id });
  }
  return periods;
}

/**
 * Returns the dates of `range` that lie in a period, oldest first. The latest period lasts until `today` while it is
 * ongoing; any other without an end date contributes only its start date.
 */
export function listPeriodDates(periods: readonly Period[], range: DateRange, today: LocalDate): LocalDate[] {
  const periodRanges = periods.map((period): DateRange => {
    const { startDate, endDate } = period;
    const lastsUntilToday = isPeriodOngoing(period, today) && periods.every((other) => other.startDate <= startDate);
    return { startDate, endDate: endDate ?? (lastsUntilToday ? today : startDate) };
  });
  return listDates(range).filter((date) => periodRanges.some((periodRange) => isDateInRange(date, periodRange)));
}
