import {
  getEntryChanges,
  getEntryPressureTenths,
  type EntryFields,
  type ValidEntryDraft,
} from '@pressure-log/core/entries';
import type { Services } from '../../services/services';
import { findCachedEntryPressure } from '../../weather/forecast';

export interface EditorTarget {
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** The fields as they were when the editor opened. */
  original: EntryFields;
}

/** Returns the stored pressure if it still matches the cell and hour; otherwise the cached one, or null. */
export function resolveEntryPressure(services: Services, fields: EntryFields): EntryFields['pressure'] {
  return getEntryPressureTenths(fields) === null ? findCachedEntryPressure(services, fields) : fields.pressure;
}

/**
 * Returns the ID of the stored entry. A new entry, or one that another phone deleted meanwhile, is stored under
 * `insertId`, so a repeated call adds no duplicate.
 */
export async function saveEntry(
  services: Services,
  { entryId, original, insertId }: EditorTarget & { insertId: string },
  draft: ValidEntryDraft,
): Promise<string> {
  const { diary, adapters } = services;
  const changes = getEntryChanges(original, draft);
  function applyChanges(fields: EntryFields): EntryFields {
    const changedFields = { ...fields, ...changes };
    return { ...changedFields, pressure: resolveEntryPressure(services, changedFields) };
  }

  if (entryId !== undefined) {
    await diary.updateEntries([entryId], applyChanges);
    if (diary.findEntry(entryId) !== undefined) return entryId;
  }
  const createdAt = entryId === undefined ? adapters.clock.getTime() : original.createdAt;
  await diary.insertEntries([{ ...applyChanges(original), createdAt, id: insertId }]);
  return insertId;
}
