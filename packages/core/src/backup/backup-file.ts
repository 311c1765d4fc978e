/** The backup file is one JSON object, specified in docs/import-and-backup.md. */
import { z } from 'zod';
import { barometerReadingSchema } from '../entries';
import { periodSchema } from '../periods';
import { instantSchema } from '../schema';
import { hasReservedIdConflict, syncRecordSchema, type LiveRecord } from '../sync';

const FORMAT_NAME = 'pressure-log-backup';
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const liveRecordSchema = syncRecordSchema
  .refine((record) => !hasReservedIdConflict(record), 'Expected the type that the ID is reserved for')
  .refine((record): record is LiveRecord => record.type !== 'tombstone', 'Expected no tombstone');

const backupSchema = z.object({
  createdAt: instantSchema,
  records: z
    .array(liveRecordSchema)
    .refine((records) => new Set(records.map(({ id }) => id)).size === records.length, 'Expected unique record IDs'),
  areTagsOn: z.boolean(),
  periods: z.array(periodSchema),
  barometerReadings: z.array(barometerReadingSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export class BackupFileError extends Error {
  constructor(readonly code: 'tooLarge' | 'notBackup' | 'damaged' | 'newerVersion') {
    super(`The backup cannot be restored: ${code}`);
  }
}

export function formatBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return null;
  }
}

/** Validates the whole file. Throws `BackupFileError`. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json).data;
  if (envelope === undefined) {
    throw new BackupFileError(text === '' || text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup');
  }
  if (envelope.version > FORMAT_VERSION) throw new BackupFileError('newerVersion');
  const backup = backupSchema.safeParse(json).data;
  if (backup === undefined) throw new BackupFileError('damaged');
  return backup;
}
