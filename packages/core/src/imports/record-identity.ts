import { v5 as createNameUuid } from 'uuid';
import type { Entry } from '../entries';
import type { SyncRecord } from '../sync';

/** The IDs of restored records depend on this value. */
const SUCCESSOR_NAMESPACE = 'b3a9e4d1-27c6-4f08-8d5a-91c0f6e27b43';

export type FindRecord = (id: string) => SyncRecord | undefined;

/**
 * Returns `id`, or its first successor that is not deleted. A tombstone is permanent, and a deterministic successor
 * lets a repeated restore, on this phone or another, find the record that the first one created.
 */
export function resolveRecordId(id: string, findRecord: FindRecord): string {
  let resolvedId = id;
  while (findRecord(resolvedId)?.type === 'tombstone') resolvedId = createNameUuid(resolvedId, SUCCESSOR_NAMESPACE);
  return resolvedId;
}

type EntryIdentity = Partial<Pick<Entry, 'id' | 'source' | 'createdAt' | 'loggedFor'>> & {
  face: number | null;
  fingerprint?: string;
};

function listIdentityKeys({ id, fingerprint, source, createdAt, loggedFor, face }: EntryIdentity): string[] {
  // Undoing a deletion changes the ID but not `createdAt`. The entries of one import all have the same `createdAt`.
  const creationKey = source === undefined || source === 'import' ? undefined : `${createdAt}/${loggedFor}/${face}`;
  return [id, fingerprint, creationKey].filter((key) => key !== undefined);
}

/** Returns a function that finds the ID under which an incoming entry is already among `entries`. */
export function createEntryMatcher(entries: readonly Entry[]): (identity: EntryIdentity) => string | undefined {
  const idsByKey = new Map<string, string>();
  for (const entry of entries) {
    for (const key of listIdentityKeys({ ...entry, fingerprint: entry.importOrigin?.fingerprint }))
      idsByKey.set(key, entry.id);
  }
  return (identity) =>
    listIdentityKeys(identity)
      .map((key) => idsByKey.get(key))
      .find(Boolean);
}
