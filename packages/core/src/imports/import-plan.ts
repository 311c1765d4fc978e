import { doseSchema, type Dose, type Entry, type MedicationClass, type Symptom } from '../entries';
import { listOwnMedicines, suggestMedicineClass } from '../medicines';
import type { DateRange } from '../time';
import { getRatingKey, type Rating } from './model';
import type { IdentifiedRow, ParsedImport } from './parse-table';
import { createEntryMatcher, resolveRecordId, type FindRecord } from './record-identity';
import { findSymptom } from './symptoms';

export type ActivityMatch = { symptom: Symptom; dose?: undefined } | { symptom?: undefined; dose: Dose };

/** What an import would add to a diary, and what the user has to decide. */
export interface ImportPlan {
  newRows: IdentifiedRow[];
  duplicateCount: number;
  /** The dates of all readable rows, or null if there is none. */
  period: DateRange | null;
  /** The distinct ratings of `newRows`. */
  ratings: Rating[];
  /** By medicine name; null if the class is unknown. */
  medicineClasses: ReadonlyMap<string, MedicationClass | null>;
  /** By activity label. */
  activityMatches: ReadonlyMap<string, ActivityMatch>;
  needsLocation: boolean;
}

function matchActivity(label: string, ownMedicines: readonly Dose[]): ActivityMatch | null {
  const symptom = findSymptom(label);
  if (symptom !== null) return { symptom };
  const dose = doseSchema.safeParse({ name: label, class: suggestMedicineClass(label, ownMedicines), count: 1 }).data;
  return dose === undefined ? null : { dose };
}

/** @param entries The diary, newest first. */
export function planImport(
  { rows, repeatedRowCount }: ParsedImport,
  entries: readonly Entry[],
  findRecord: FindRecord,
): ImportPlan {
  const findEntryId = createEntryMatcher(entries);
  const newRows = rows.flatMap((row) => {
    const id = row.id && resolveRecordId(row.id, findRecord);
    const isStored =
      (id !== undefined && findRecord(id) !== undefined) ||
      findEntryId({ ...row.fields, face: row.rating.face, fingerprint: row.fingerprint }) !== undefined;
    return isStored ? [] : { ...row, id };
  });
  const ownMedicines = listOwnMedicines(entries);
  const dates = [...new Set(rows.map(({ dateTime }) => dateTime.date))].sort();
  const medicineNames = new Set(newRows.flatMap(({ doses = [] }) => doses.map(({ name }) => name)));
  const activityMatches = new Map<string, ActivityMatch>();
  for (const label of new Set(newRows.flatMap(({ activities = [] }) => activities))) {
    const match = matchActivity(label, ownMedicines);
    if (match !== null) activityMatches.set(label, match);
  }
  return {
    newRows,
    duplicateCount: repeatedRowCount + rows.length - newRows.length,
    period: dates.length === 0 ? null : { startDate: dates[0]!, endDate: dates.at(-1)! },
    ratings: [...new Map(newRows.map(({ rating }) => [getRatingKey(rating), rating])).values()],
    medicineClasses: new Map([...medicineNames].map((name) => [name, suggestMedicineClass(name, ownMedicines)])),
    activityMatches,
    needsLocation: newRows.some(({ fields }) => fields.cell === undefined),
  };
}
