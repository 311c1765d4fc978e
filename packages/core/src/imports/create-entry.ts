import { v4 as createUuid } from 'uuid';
import { createEntryFields, MAX_DOSES_PER_ENTRY, type Entry, type Face, type MedicationClass } from '../entries';
import type { GridCell } from '../pressure';
import { toInstant } from '../time';
import { joinNoteLines } from './cells';
import type { ImportPlan } from './import-plan';
import { getRatingKey } from './model';
import type { IdentifiedRow } from './parse-table';

/** The user's choices in the preview. */
export interface ImportChoices {
  /** Applies to rows without coordinates or a zone of their own. */
  location: { cell: GridCell | null; timeZone: string };
  /** By `getRatingKey`. It must cover every rating without a face. */
  faces: ReadonlyMap<string, Face>;
  medicineClasses: ReadonlyMap<string, MedicationClass>;
  confirmedActivities: ReadonlySet<string>;
}

export function createImportedEntry(
  { id = createUuid(), fingerprint, lineNumber, dateTime, rating, fields, doses = [], activities = [] }: IdentifiedRow,
  { plan, choices, batchId, now }: { plan: ImportPlan; choices: ImportChoices; batchId: string; now: number },
): Entry {
  const { cell, timeZone } = choices.location;
  const face = rating.face ?? choices.faces.get(getRatingKey(rating));
  if (face === undefined) throw new RangeError(`choices.faces has no face for the rating on line ${lineNumber}`);
  const isConfirmed = (label: string): boolean =>
    choices.confirmedActivities.has(label) && plan.activityMatches.has(label);
  const matches = activities.filter(isConfirmed).map((label) => plan.activityMatches.get(label)!);
  const classifiedDoses = doses.map((dose) => ({
    ...dose,
    class: choices.medicineClasses.get(dose.name) ?? plan.medicineClasses.get(dose.name) ?? 'other',
  }));
  const entryFields = createEntryFields({
    // A row for today without a clock time has a nominal time, which can be later than now.
    loggedFor: fields.loggedFor ?? Math.min(now, toInstant(dateTime, timeZone)),
    timeZone,
    cell,
    createdAt: now,
    source: 'import',
    ...fields,
    face,
    symptoms: [...new Set([...(fields.symptoms ?? []), ...matches.flatMap(({ symptom }) => symptom ?? [])])],
    doses:
      fields.doses ?? [...classifiedDoses, ...matches.flatMap(({ dose }) => dose ?? [])].slice(0, MAX_DOSES_PER_ENTRY),
    note: joinNoteLines([fields.note ?? '', activities.filter((label) => !isConfirmed(label)).join(', ')]),
    importOrigin: { batchId, fingerprint },
  });
  return { ...entryFields, id };
}
