import { HOUR_MS } from '../time';

export const MAX_SERIES_AGE_MS = 6 * HOUR_MS;

/** A stale series is shown greyed, and supplies no pressure to a new entry. */
export function isSeriesStale(fetchedAt: number, now: number): boolean {
  return now - fetchedAt > MAX_SERIES_AGE_MS;
}
