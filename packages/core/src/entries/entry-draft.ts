import { stringify } from 'safe-stable-stringify';
import { z } from 'zod';
import { countCodePoints, localDateSchema, localTimeSchema, removeUnstorableCharacters } from '../schema';
import { toInstant, toLocalDate, type Clock, type LocalDateTime } from '../time';
import {
  doseSchema,
  entryFieldsSchema,
  FACES,
  MAX_DOSES_PER_ENTRY,
  MAX_MEDICINE_NAME_CODE_POINTS,
  MEDICATION_CLASSES,
  type EntryFields,
  type Face,
} from './entry';
import {
  createEntryTime,
  findEntryTimeError,
  getEntryDateTime,
  getMaxNoteCodePoints,
  type EntryTime,
} from './entry-rules';

/** The `message` of each validation issue that user input can cause. */
export type EntryDraftError =
  'faceMissing' | 'inFuture' | 'tooOld' | 'noteTooLong' | 'nameMissing' | 'nameTooLong' | 'classMissing';

const EDITABLE_FIELD_NAMES = ['face', 'symptoms', 'doses', 'note', 'tags', 'impact', 'cell'] as const;

export type ValidEntryDraft = Pick<EntryFields, (typeof EDITABLE_FIELD_NAMES)[number]> & LocalDateTime;

/** The values of the editor, in which the face and the class of a dose may not be chosen yet. */
export interface EntryDraft extends Omit<ValidEntryDraft, 'face' | 'doses'> {
  face: Face | null;
  doses: z.input<typeof draftDoseSchema>[];
}

function createDraftTextSchema(maxCodePointCount: number, error: EntryDraftError): z.ZodString {
  return z
    .string()
    .overwrite(removeUnstorableCharacters)
    .refine((text) => countCodePoints(text) <= maxCodePointCount, error);
}

const dateTimeSchema = z.object({ date: localDateSchema, time: localTimeSchema });

const draftDoseSchema = doseSchema.extend({
  name: createDraftTextSchema(MAX_MEDICINE_NAME_CODE_POINTS, 'nameTooLong').trim().min(1, 'nameMissing'),
  class: doseSchema.shape.class.nullable().pipe(z.enum(MEDICATION_CLASSES, 'classMissing')),
});

export function createEntryDraft(entry: EntryFields): ValidEntryDraft {
  const { face, symptoms, doses, note, tags, impact, cell } = entry;
  return { face, symptoms, doses, note, tags, impact, cell, ...getEntryDateTime(entry) };
}

/** Reads the draft's date and time in the entry's own zone. Returns null if the user has not changed them. */
export function findChangedEntryTime(original: EntryTime, { date, time }: LocalDateTime): EntryTime | null {
  const originalDateTime = getEntryDateTime(original);
  if (date === originalDateTime.date && time === originalDateTime.time) return null;
  return createEntryTime(toInstant({ date, time }, original.timeZone), original.timeZone);
}

export function createEntryDraftSchema(original: EntryFields, clock: Clock): z.ZodType<ValidEntryDraft, EntryDraft> {
  return entryFieldsSchema
    .pick({ symptoms: true, tags: true, impact: true, cell: true })
    .extend({
      face: z.literal(FACES).nullable().pipe(z.literal(FACES, 'faceMissing')),
      doses: z.array(draftDoseSchema).max(MAX_DOSES_PER_ENTRY),
      note: createDraftTextSchema(getMaxNoteCodePoints(original.source), 'noteTooLong'),
      ...dateTimeSchema.shape,
    })
    .superRefine(
      (draft, context) => {
        const now = clock.getTime();
        const changedTime = findChangedEntryTime(original, draft);
        const message = changedTime && findEntryTimeError(changedTime, now);
        if (message === null) return;
        const fieldName = draft.date === toLocalDate(now, original.timeZone) ? 'time' : 'date';
        context.addIssue({ code: 'custom', path: [fieldName], message });
      },
      // By default a missing face or class would suppress this check, and a malformed date would not.
      { when: ({ value }) => dateTimeSchema.safeParse(value).success },
    );
}

/** Returns only what the user changed, so that saving cannot revert a field that synced while the editor was open. */
export function getEntryChanges(original: EntryFields, draft: ValidEntryDraft): Partial<EntryFields> {
  const changedNames = EDITABLE_FIELD_NAMES.filter((name) => stringify(draft[name]) !== stringify(original[name]));
  return {
    ...Object.fromEntries(changedNames.map((name) => [name, draft[name]])),
    ...findChangedEntryTime(original, draft),
  };
}
