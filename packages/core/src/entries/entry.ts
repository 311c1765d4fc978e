import { z } from 'zod';
import { gridCellSchema, pressureTenthsSchema } from '../pressure';
import { createTextSchema, idSchema, instantSchema, timeZoneSchema } from '../schema';

export const MAX_NOTE_CODE_POINTS = 500;
export const MAX_IMPORTED_NOTE_CODE_POINTS = 10_000;
export const MAX_MEDICINE_NAME_CODE_POINTS = 100;
export const MAX_DOSE_COUNT = 99;
export const MAX_DOSES_PER_ENTRY = 50;

/** 1 is very bad and 5 is good. */
export const FACES = [1, 2, 3, 4, 5] as const;
export type Face = (typeof FACES)[number];

export const COMMON_SYMPTOMS = [
  'headache',
  'nausea',
  'dizziness',
  'lightSensitivity',
  'soundSensitivity',
  'aura',
  'fatigue',
  'neckPain',
  'backPain',
  'jointPain',
  'earPressure',
  'brainFog',
  'lowMood',
  'vomiting',
] as const;

/** Symptoms that are a warning sign alone or in combination. */
export const WARNING_SYMPTOMS = [
  'worstEver',
  'suddenOnset',
  'fever',
  'stiffNeck',
  'weakness',
  'numbness',
  'speechDifficulty',
  'visionLoss',
  'headInjury',
  'confusion',
  'seizure',
  'fainting',
] as const;

export const SYMPTOMS = [...COMMON_SYMPTOMS, ...WARNING_SYMPTOMS] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export const TAGS = ['yawning', 'stress', 'skippedMeal', 'caffeine', 'poorSleep', 'alcohol'] as const;
export type Tag = (typeof TAGS)[number];

/** Impact on the day: 0 is none and 3 is unable to function. */
export const IMPACT_LEVELS = [0, 1, 2, 3] as const;
export type ImpactLevel = (typeof IMPACT_LEVELS)[number];

export const MEDICATION_CLASSES = ['painkiller', 'triptan', 'combination', 'opioid', 'ergot', 'other'] as const;
export type MedicationClass = (typeof MEDICATION_CLASSES)[number];

export const doseSchema = z.strictObject({
  name: createTextSchema(MAX_MEDICINE_NAME_CODE_POINTS).min(1),
  class: z.enum(MEDICATION_CLASSES),
  count: z.int().min(1).max(MAX_DOSE_COUNT),
});
export type Dose = z.infer<typeof doseSchema>;

export const entryFieldsSchema = z.strictObject({
  loggedFor: instantSchema,
  timeZone: timeZoneSchema,
  /** Minutes east of UTC at `loggedFor`. It fixes the local date and time against travel and tzdata changes. */
  utcOffsetMinutes: z
    .int()
    .min(-16 * 60)
    .max(16 * 60),
  /** Null until a location is known. */
  cell: gridCellSchema.nullable(),
  createdAt: instantSchema,
  face: z.literal(FACES),
  symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length),
  doses: z.array(doseSchema).max(MAX_DOSES_PER_ENTRY),
  /** The limit here is that of imports; `getMaxNoteCodePoints` gives the limit for a source. */
  note: createTextSchema(MAX_IMPORTED_NOTE_CODE_POINTS),
  tags: z.array(z.enum(TAGS)).max(TAGS.length),
  impact: z.literal(IMPACT_LEVELS).nullable(),
  /** Read it with `getEntryPressureTenths`, which ignores a value for another cell or hour. */
  pressure: z.strictObject({ tenths: pressureTenthsSchema, cell: gridCellSchema, hour: z.int32() }).nullable(),
  source: z.enum(['phone', 'watch', 'import']),
  /** `batchId` identifies the import for Undo; `fingerprint` identifies the source row for deduplication. */
  importOrigin: z.strictObject({ batchId: idSchema, fingerprint: createTextSchema(100) }).nullable(),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export interface Entry extends EntryFields {
  id: string;
}
