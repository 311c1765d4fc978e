import { z } from 'zod';
import { entryFieldsSchema } from '../entries';
import { CURRENT_LOCATION_ID, locationFieldsSchema } from '../locations';
import { idSchema, instantSchema } from '../schema';
import { SETTINGS_ID, settingsSchema } from '../settings';

/** A field without a timestamp is untouched since the record was created, and has timestamp 0. */
const entryRecordSchema = z.strictObject({
  type: z.literal('entry'),
  id: idSchema,
  fields: entryFieldsSchema,
  fieldTimestamps: z.partialRecord(entryFieldsSchema.keyof(), instantSchema),
});

const locationRecordSchema = z.strictObject({
  type: z.literal('location'),
  id: idSchema,
  fields: locationFieldsSchema,
  fieldTimestamps: z.partialRecord(locationFieldsSchema.keyof(), instantSchema),
});

const settingsRecordSchema = z.strictObject({
  type: z.literal('settings'),
  id: z.literal(SETTINGS_ID),
  fields: settingsSchema,
  fieldTimestamps: z.partialRecord(settingsSchema.keyof(), instantSchema),
});

/** Replaces a deleted record of any type, permanently. */
const tombstoneSchema = z.strictObject({ type: z.literal('tombstone'), id: idSchema });

/** The unit of storage and sync. `id` is unique within an account across all types. */
export const syncRecordSchema = z.discriminatedUnion('type', [
  entryRecordSchema,
  locationRecordSchema,
  settingsRecordSchema,
  tombstoneSchema,
]);

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type LiveRecord = Exclude<SyncRecord, { type: 'tombstone' }>;

const TYPES_BY_RESERVED_ID: Record<string, SyncRecord['type']> = {
  [CURRENT_LOCATION_ID]: 'location',
  [SETTINGS_ID]: 'settings',
};

/** Returns whether `id` is reserved for a record of another type. */
export function hasReservedIdConflict({ id, type }: SyncRecord): boolean {
  return (TYPES_BY_RESERVED_ID[id] ?? type) !== type;
}
