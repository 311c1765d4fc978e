/**
 * Records form a last-writer-wins map per field: `mergeRecords` is commutative, associative and idempotent, so
 * replicas converge whatever the order or repetition of deliveries.
 */
import { stringify } from 'safe-stable-stringify';
import type { LiveRecord, SyncRecord } from './record';

interface FieldMap {
  fields: Record<string, unknown>;
  fieldTimestamps: Partial<Record<string, number>>;
}

/** Fields that are only meaningful together. They merge as one, under the timestamp of the first. */
const COMPOUND_FIELDS: Record<LiveRecord['type'], readonly string[]> = {
  entry: ['loggedFor', 'timeZone', 'utcOffsetMinutes', 'cell'],
  location: ['cell', 'timeZone', 'name', 'followsDevice'],
  settings: [],
};

/** Returns the field names of each merge unit, by the key of its timestamp. */
function listFieldGroups(record: LiveRecord): [timestampKey: string, fieldNames: readonly string[]][] {
  const compoundNames = COMPOUND_FIELDS[record.type];
  return Object.keys(record.fields)
    .filter((name) => compoundNames.indexOf(name) <= 0)
    .map((name) => [name, name === compoundNames[0] ? compoundNames : [name]]);
}

function serializeFields({ fields }: FieldMap, fieldNames: readonly string[]): string {
  return stringify(fieldNames.map((name) => fields[name]));
}

export function areRecordsEqual(first: SyncRecord, second: SyncRecord): boolean {
  return first === second || stringify(first) === stringify(second);
}

/** Applies `changes` and gives each field whose value differs the timestamp max(now, previous + 1). */
export function editRecord<T extends LiveRecord>(record: T, changes: Partial<T['fields']>, now: number): T {
  const edited: FieldMap = { fields: { ...record.fields, ...changes }, fieldTimestamps: { ...record.fieldTimestamps } };
  for (const [timestampKey, fieldNames] of listFieldGroups(record)) {
    if (serializeFields(record, fieldNames) === serializeFields(edited, fieldNames)) continue;
    edited.fieldTimestamps[timestampKey] = Math.max(now, (edited.fieldTimestamps[timestampKey] ?? 0) + 1);
  }
  return { ...record, ...edited };
}

/** Merges two versions of one record. A tombstone wins; equal timestamps resolve to the greater serialized value. */
export function mergeRecords(first: SyncRecord, second: SyncRecord): SyncRecord {
  if (first.type === 'tombstone') return first;
  if (second.type === 'tombstone') return second;
  if (first.type !== second.type) throw new TypeError(`Cannot merge record types "${first.type}" and "${second.type}"`);

  const merged: FieldMap = { fields: { ...first.fields }, fieldTimestamps: { ...first.fieldTimestamps } };
  const other: FieldMap = second;
  for (const [timestampKey, fieldNames] of listFieldGroups(first)) {
    const otherTimestamp = other.fieldTimestamps[timestampKey] ?? 0;
    const difference = otherTimestamp - (merged.fieldTimestamps[timestampKey] ?? 0);
    if (difference < 0) continue;
    if (difference > 0) merged.fieldTimestamps[timestampKey] = otherTimestamp;
    else if (serializeFields(other, fieldNames) <= serializeFields(merged, fieldNames)) continue;
    for (const name of fieldNames) merged.fields[name] = other.fields[name];
  }
  return { ...first, ...merged } as SyncRecord;
}
