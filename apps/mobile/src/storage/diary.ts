import type { Entry, EntryFields } from '@pressure-log/core/entries';
import {
  compareLocations,
  findCurrentLocation,
  type Location,
  type LocationFields,
} from '@pressure-log/core/locations';
import type { GridCell } from '@pressure-log/core/pressure';
import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '@pressure-log/core/settings';
import {
  areRecordsEqual,
  editRecord,
  syncRecordSchema,
  type LiveRecord,
  type SyncRecord,
} from '@pressure-log/core/sync';
import type { Clock } from '@pressure-log/core/time';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore, StoredRecord } from './record-store';

export type DiaryEntry = Entry & Omit<StoredRecord, 'record'>;
type DeletionScope = Pick<StoredRecord, 'isAnonymousOnly'>;

/** Each property keeps its identity until it changes. */
export interface DiaryState {
  /** Newest first. */
  entries: readonly DiaryEntry[];
  /** The current location first. */
  locations: readonly Location[];
  settings: Settings;
}

const EMPTY_STATE: DiaryState = { entries: [], locations: [], settings: DEFAULT_SETTINGS };

function compareEntries(first: Entry, second: Entry): number {
  return second.loggedFor - first.loggedFor || second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

/** Returns `items` itself if nothing changes. An insertion at the front, as by a tap, reads no other item. */
function updateSortedList<T extends { id: string }>(
  items: readonly T[],
  removedIds: ReadonlySet<string>,
  addedItems: T[],
  compareItems: (first: T, second: T) => number,
): readonly T[] {
  const keptItems = removedIds.size === 0 ? items : items.filter(({ id }) => !removedIds.has(id));
  if (addedItems.length === 0) return keptItems;
  const mergedItems: T[] = [];
  let index = 0;
  for (const item of addedItems.sort(compareItems)) {
    while (index < keptItems.length && compareItems(keptItems[index]!, item) < 0) mergedItems.push(keptItems[index++]!);
    mergedItems.push(item);
  }
  return mergedItems.concat(keptItems.slice(index));
}

function applyChanges(
  state: DiaryState,
  changedItems: readonly StoredRecord[],
  replacedItems: readonly StoredRecord[],
): DiaryState {
  const entries: DiaryEntry[] = [];
  const locations: Location[] = [];
  let { settings } = state;
  for (const { record, pendingSync, rejectionCode } of changedItems) {
    if (record.type === 'entry') entries.push({ id: record.id, pendingSync, rejectionCode, ...record.fields });
    else if (record.type === 'location') locations.push({ id: record.id, ...record.fields });
    else if (record.type === 'settings') settings = record.fields;
  }
  const getReplacedIds = (type: LiveRecord['type']): Set<string> =>
    new Set(replacedItems.flatMap(({ record }) => (record.type === type ? record.id : [])));
  return {
    entries: updateSortedList(state.entries, getReplacedIds('entry'), entries, compareEntries),
    locations: updateSortedList(state.locations, getReplacedIds('location'), locations, compareLocations),
    settings,
  };
}

/** Returns the fields that recreate an entry. Undo needs them, because a deleted ID can never be used again. */
export function getEntryFields({ id, pendingSync, rejectionCode, ...fields }: DiaryEntry): EntryFields {
  return fields;
}

/** The user's edits to entries, locations and settings. A method rejects, and changes nothing, if its write fails. */
export class Diary {
  readonly state: StoreApi<DiaryState>;

  constructor(
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {
    this.state = createStore(() => applyChanges(EMPTY_STATE, records.listItems(), []));
    records.subscribe((changedItems, replacedItems) => {
      this.state.setState((state) =>
        changedItems === null ? EMPTY_STATE : applyChanges(state, changedItems, replacedItems),
      );
    });
  }

  /** Returns a tombstone for a deleted ID. */
  readonly findRecord = (id: string): SyncRecord | undefined => this.records.findItem(id)?.record;

  findEntry(id: string): DiaryEntry | undefined {
    return this.state.getState().entries.find((entry) => entry.id === id);
  }

  findCurrentCell(): GridCell | null {
    return findCurrentLocation(this.state.getState().locations)?.cell ?? null;
  }

  listLiveRecords(): LiveRecord[] {
    return this.records.listItems().flatMap(({ record }) => (record.type === 'tombstone' ? [] : record));
  }

  /** Returns the ID of the new entry. */
  async createEntry(fields: EntryFields): Promise<string> {
    const id = createUuid();
    await this.insertEntries([{ ...fields, id }]);
    return id;
  }

  /** Skips an entry whose ID exists or was deleted, so a repeated delivery adds nothing. */
  insertEntries(entries: readonly Entry[]): Promise<void> {
    return this.saveRecords(() =>
      entries
        .filter((entry) => this.records.findItem(entry.id) === undefined)
        .map(({ id, ...fields }) => ({ type: 'entry', id, fields, fieldTimestamps: {} })),
    );
  }

  /** `getChanges` receives the fields as they are at the time of the write. A deleted entry is skipped. */
  updateEntries(ids: readonly string[], getChanges: (fields: EntryFields) => Partial<EntryFields>): Promise<void> {
    return this.saveRecords((now) =>
      ids.flatMap((id) => {
        const record = this.records.findItem(id)?.record;
        return record?.type === 'entry' ? editRecord(record, getChanges(record.fields), now) : [];
      }),
    );
  }

  /** Creates the location, or replaces all of its fields. */
  saveLocation({ id, ...fields }: Location): Promise<void> {
    return this.saveRecords((now) => {
      const record = this.records.findItem(id)?.record;
      if (record?.type === 'location') return [editRecord(record, fields, now)];
      // Every phone creates the current location under the same ID, and the latest position must win.
      return record === undefined ? [{ type: 'location', id, fields, fieldTimestamps: { cell: now } }] : [];
    });
  }

  updateLocation(id: string, changes: Partial<LocationFields>): Promise<void> {
    return this.saveRecords((now) => {
      const record = this.records.findItem(id)?.record;
      return record?.type === 'location' ? [editRecord(record, changes, now)] : [];
    });
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.saveRecords((now) => {
      const record = this.records.findItem(SETTINGS_ID)?.record;
      const defaultRecord = {
        type: 'settings',
        id: SETTINGS_ID,
        fields: DEFAULT_SETTINGS,
        fieldTimestamps: {},
      } as const;
      return [editRecord(record?.type === 'settings' ? record : defaultRecord, changes, now)];
    });
  }

  /** Deletes entries or saved locations. The current location must never be deleted: its ID is fixed. */
  deleteRecords(ids: readonly string[], scope?: DeletionScope): Promise<void> {
    return this.saveRecords(() => ids.map((id) => ({ type: 'tombstone', id })), scope);
  }

  /** Validates the records and queues those that changed for sync, in one atomic write. */
  saveRecords(prepareRecords: (now: number) => SyncRecord[], scope?: DeletionScope): Promise<void> {
    return this.records.writeItems(() =>
      prepareRecords(this.clock.getTime()).flatMap((record) => {
        const previous = this.records.findItem(record.id)?.record;
        if (previous !== undefined && areRecordsEqual(previous, record)) return [];
        return { record: syncRecordSchema.parse(record), pendingSync: true, ...scope };
      }),
    );
  }
}
