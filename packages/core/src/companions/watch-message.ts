import { z } from 'zod';
import { createEntryFields, FACES, type Entry } from '../entries';
import type { GridCell } from '../pressure';
import { idSchema, instantSchema } from '../schema';
import { isKnownTimeZone } from '../time';

/** One tap on a face. The watch can deliver it late, repeatedly and in any order. */
export const watchTapSchema = z
  .object({ id: idSchema, face: z.literal(FACES), loggedFor: instantSchema, timeZone: z.string() })
  .meta({ title: 'WatchTap' });
export type WatchTap = z.infer<typeof watchTapSchema>;

/** The entry has the ID and the time of the tap, so a repeat is recognized and a delay is not "Added later". */
export function createWatchEntry(tap: WatchTap, phone: { cell: GridCell | null; timeZone: string }): Entry {
  const { id, face, loggedFor } = tap;
  const timeZone = isKnownTimeZone(tap.timeZone) ? tap.timeZone : phone.timeZone;
  return {
    id,
    ...createEntryFields({ face, loggedFor, createdAt: loggedFor, timeZone, cell: phone.cell, source: 'watch' }),
  };
}
