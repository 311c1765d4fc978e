import {
  getEntryChanges,
  getEntryPressureTenths,
  type EntryFields,
  type ValidEntryDraft,
} from '@pressure-log/core/entries';
import type { Services } from '../../services/services';
import { findCachedEntryPressure } from '../../weather/forecast';
import { recordBarometerReading } from '../barometer';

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

/** Returns the ID of the stored entry. One that another phone deleted meanwhile is stored under a new ID. */
export async function saveEntry(
  services: Services,
  { entryId, original }: EditorTarget,
  draft: ValidEntryDraft,
): Promise<string> {
  const { diary, adapters } = services;
  const changes = getEntryChanges(original, draft);
  function applyChanges(fields: EntryFields): EntryFields {
    const changedFields = { ...fields, ...changes };
    return { ...changedFields, pressure: resolveEntryPressure(services, changedFields) };
  }

  if (entryId === undefined) {
    const newEntryId = await diary.createEntry(applyChanges({ ...original, createdAt: adapters.clock.getTime() }));
    void recordBarometerReading(services, newEntryId);
    return newEntryId;
  }
  await diary.updateEntries([entryId], applyChanges);
  const isStored = diary.state.getState().entries.some(({ id }) => id === entryId);
  return isStored ? entryId : diary.createEntry(applyChanges(original));
}
