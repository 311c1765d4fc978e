import { createEntryFields } from '@pressure-log/core/entries';
import { addDays, toInstant } from '@pressure-log/core/time';

export const DENVER = { cell: { lat: 39.75, lon: -105 }, timeZone: 'America/Denver' };

/** Returns an entry at a wall-clock time, by default "Okay" at noon in Denver. */
export function createEntryOn(date, { time = '12:00', timeZone = DENVER.timeZone, ...fields } = {}) {
  const loggedFor = toInstant({ date, time }, timeZone);
  return {
    id: `${date}T${time}`,
    ...createEntryFields({ face: 4, cell: DENVER.cell, loggedFor, createdAt: loggedFor, timeZone, ...fields }),
  };
}

/** Returns one entry for each of `dayCount` consecutive dates, the newest on `endDate`. */
export function createDailyEntries(endDate, dayCount, fields = {}) {
  return Array.from({ length: dayCount }, (_, dayAge) => createEntryOn(addDays(endDate, -dayAge), fields));
}
