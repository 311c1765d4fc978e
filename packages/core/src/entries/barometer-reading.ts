import { z } from 'zod';
import { pressureTenthsSchema } from '../pressure';
import { idSchema, instantSchema } from '../schema';
import { HOUR_MS } from '../time';
import type { EntryFields } from './entry';

/** Not a field of the entry, so that it cannot reach a sync request or an export request. */
export const barometerReadingSchema = z.strictObject({
  entryId: idSchema,
  tenths: pressureTenthsSchema,
  takenAt: instantSchema,
});
export type BarometerReading = z.infer<typeof barometerReadingSchema>;

/** A reading says nothing about an entry for another time, and must not be compared with its forecast. */
export function isReadingTimeRelevant(takenAt: number, { loggedFor }: Pick<EntryFields, 'loggedFor'>): boolean {
  return Math.abs(takenAt - loggedFor) <= HOUR_MS;
}
