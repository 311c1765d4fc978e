/**
 * Phone storage format 1. The key `records/<pageIndex>` holds `{ formatVersion: 1, items: StoredRecord[] }`.
 * A record stays on the page that it was appended to, so a write replaces only the pages that it touches, and a
 * launch reads a few hundred keys for ten years of entries.
 */
import type { LiveRecord, SyncRecord } from '@pressure-log/core/sync';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { KeyValueStore } from '../interfaces/key-value-store';

const KEY_PREFIX = 'records/';
const FORMAT_VERSION = 1;
/** Keeps a page of the largest possible records under the 2 MB that Android can read as one value. */
const PAGE_CAPACITY = 24;

export interface StoredRecord {
  record: SyncRecord;
  /** True until the server has acknowledged exactly this record. */
  pendingSync: boolean;
  /** The server's reason for refusing this version of the record. */
  rejectionCode?: string;
  /** Set by the store on a tombstone that replaced a record on this phone. */
  deletedType?: LiveRecord['type'];
  /** Marks a tombstone that does not apply to an account that this phone signs in to later. */
  isAnonymousOnly?: boolean;
}

/** Records are validated before they are written; repeating that for each launch would delay it by seconds. */
const pageSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), items: z.array(z.custom<StoredRecord>()) });

/** `changedItems` is null when every record was removed. `replacedItems` are the earlier versions that existed. */
type ChangeListener = (changedItems: readonly StoredRecord[] | null, replacedItems: readonly StoredRecord[]) => void;

/** Holds every record in memory. A change becomes visible only after it is persisted. */
export class RecordStore {
  private readonly items: StoredRecord[] = [];
  private readonly indexById = new Map<string, number>();
  private readonly listeners = new Set<ChangeListener>();
  private readonly runExclusively = pLimit(1);

  private constructor(private readonly storage: KeyValueStore) {}

  /** Rejects if any page is unreadable, so that no instance exists which could overwrite it. */
  static async open(storage: KeyValueStore): Promise<RecordStore> {
    const pageCount = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).length;
    const keys = Array.from({ length: pageCount }, (_, pageIndex) => KEY_PREFIX + pageIndex);
    const pageTexts = await storage.getMany(keys);
    const store = new RecordStore(storage);
    for (const key of keys) {
      for (const item of pageSchema.parse(JSON.parse(pageTexts[key] ?? 'null')).items) {
        store.indexById.set(item.record.id, store.items.push(item) - 1);
      }
    }
    return store;
  }

  findItem(id: string): StoredRecord | undefined {
    return this.items[this.indexById.get(id) ?? -1];
  }

  listItems(): readonly StoredRecord[] {
    return this.items;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Inserts or replaces records atomically. `prepareItems` runs after every earlier write has finished, so what it
   * reads from this store cannot change before its result is written.
   */
  writeItems(prepareItems: () => readonly StoredRecord[]): Promise<void> {
    return this.runExclusively(async () => {
      const changedItems = [
        ...new Map(prepareItems().map((item) => [item.record.id, this.addDeletedType(item)])).values(),
      ];
      if (changedItems.length === 0) return;

      let nextIndex = this.items.length;
      const changes = changedItems.map((item) => ({ item, index: this.indexById.get(item.record.id) ?? nextIndex++ }));
      const pages = new Map<number, StoredRecord[]>();
      for (const { item, index } of changes) {
        const pageIndex = Math.floor(index / PAGE_CAPACITY);
        const page =
          pages.get(pageIndex) ?? this.items.slice(pageIndex * PAGE_CAPACITY, (pageIndex + 1) * PAGE_CAPACITY);
        page[index % PAGE_CAPACITY] = item;
        pages.set(pageIndex, page);
      }
      await this.storage.setMany(
        Object.fromEntries(
          [...pages].map(([pageIndex, items]) => [
            KEY_PREFIX + pageIndex,
            JSON.stringify({ formatVersion: FORMAT_VERSION, items }),
          ]),
        ),
      );

      const replacedItems = changes.flatMap(({ index }) => this.items[index] ?? []);
      for (const { item, index } of changes) {
        this.items[index] = item;
        this.indexById.set(item.record.id, index);
      }
      for (const listener of this.listeners) listener(changedItems, replacedItems);
    });
  }

  private addDeletedType(item: StoredRecord): StoredRecord {
    const previous = item.record.type === 'tombstone' ? this.findItem(item.record.id) : undefined;
    if (previous === undefined) return item;
    return { ...item, deletedType: previous.record.type === 'tombstone' ? previous.deletedType : previous.record.type };
  }

  /** Empties the underlying store, including keys that are not records. It writes no tombstones. */
  eraseStorage(): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.clear();
      this.items.length = 0;
      this.indexById.clear();
      for (const listener of this.listeners) listener(null, []);
    });
  }
}
