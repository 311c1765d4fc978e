import type { BarometerReading, Entry } from '../entries';
import { createEntryMatcher, resolveRecordId, type FindRecord } from '../imports';
import { CURRENT_LOCATION_ID, type Location } from '../locations';
import { isSameCell } from '../pressure';
import { editRecord, mergeRecords, type LiveRecord, type SyncRecord } from '../sync';
import { TIER_LIMITS } from '../tiers';
import type { Backup } from './backup-file';

export interface RestorePlan {
  /** The records to write, merged with their stored versions. */
  records: SyncRecord[];
  /** They refer to the IDs that the entries have after the restore. */
  barometerReadings: BarometerReading[];
  addedEntryCount: number;
  /** The number of saved locations that exceed the limit of every tier. */
  skippedLocationCount: number;
}

/** The language, zone and clock format follow the phone, so the stored ones are kept whatever their timestamps. */
function mergeRestoredRecord(stored: SyncRecord, restored: LiveRecord): SyncRecord {
  const merged = mergeRecords(stored, restored);
  if (merged.type !== 'settings' || stored.type !== 'settings') return merged;
  const { language, timeZone, uses24HourClock } = stored.fields;
  return editRecord(merged, { language, timeZone, uses24HourClock }, 0);
}

/** Merges a backup into a diary. It deletes nothing, the later edit of a field wins, and repeating it changes nothing. */
export function planRestore(
  backup: Backup,
  diary: { entries: readonly Entry[]; locations: readonly Location[] },
  findRecord: FindRecord,
): RestorePlan {
  const resolvedIds = new Map(backup.records.map(({ id }) => [id, resolveRecordId(id, findRecord)]));
  const claimedIds = new Set(resolvedIds.values());
  // A stored record that one backup record matches by ID must not also match another by content.
  const findEntryId = createEntryMatcher(diary.entries.filter(({ id }) => !claimedIds.has(id)));
  const savedLocations = diary.locations.filter(({ id }) => id !== CURRENT_LOCATION_ID);
  let freeLocationCount = TIER_LIMITS.pro.locationCount - 1 - savedLocations.length;

  function findEquivalentId({ type, id, fields }: LiveRecord): string | undefined {
    if (type === 'entry') return findEntryId({ ...fields, id, fingerprint: fields.importOrigin?.fingerprint });
    if (type === 'settings' || id === CURRENT_LOCATION_ID) return undefined;
    return savedLocations.find(({ name, cell }) => name === fields.name && isSameCell(cell, fields.cell))?.id;
  }

  const plan: RestorePlan = { records: [], barometerReadings: [], addedEntryCount: 0, skippedLocationCount: 0 };
  for (const record of backup.records) {
    const id = resolvedIds.get(record.id)!;
    const stored = findRecord(id);
    if (stored !== undefined) {
      plan.records.push(mergeRestoredRecord(stored, record));
      continue;
    }
    // A record that was recreated under an unrelated ID has lost its timestamps, so a merge could revert its edits.
    const equivalentId = findEquivalentId(record);
    if (equivalentId !== undefined) {
      resolvedIds.set(record.id, equivalentId);
    } else if (record.type === 'location' && id !== CURRENT_LOCATION_ID && freeLocationCount-- <= 0) {
      plan.skippedLocationCount++;
    } else {
      plan.records.push(record.type === 'settings' ? record : { ...record, id });
      if (record.type === 'entry') plan.addedEntryCount++;
    }
  }
  plan.barometerReadings = backup.barometerReadings.flatMap((reading) => {
    const entryId = resolvedIds.get(reading.entryId);
    return entryId === undefined ? [] : { ...reading, entryId };
  });
  return plan;
}
