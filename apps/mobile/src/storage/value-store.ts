import pLimit from 'p-limit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../interfaces/key-value-store';

const KEY_PREFIX = 'values/';

/** A small value that does not sync. The feature that owns it declares it once, at module level. */
export interface StoredValue<T> {
  /** `preferences` is in the device backup; `deviceValues` never leaves this device. */
  store: 'preferences' | 'deviceValues';
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

/** Holds the `values/<key>` JSON values of one store in memory. A change becomes visible after it is persisted. */
export class ValueStore {
  private readonly runExclusively = pLimit(1);

  private constructor(
    private readonly storage: KeyValueStore,
    readonly state: StoreApi<Record<string, unknown>>,
  ) {}

  static async open(storage: KeyValueStore): Promise<ValueStore> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const values = Object.entries(await storage.getMany(keys)).map(([key, text]): [string, unknown] => [
      key.slice(KEY_PREFIX.length),
      JSON.parse(text ?? ''),
    ]);
    return new ValueStore(
      storage,
      createStore(() => Object.fromEntries(values)),
    );
  }

  getValue<T>({ key, defaultValue }: StoredValue<T>): T {
    const values = this.state.getState();
    return key in values ? (values[key] as T) : defaultValue;
  }

  setValue<T>(definition: StoredValue<T>, value: T): Promise<void> {
    return this.updateValue(definition, () => value);
  }

  /** `getNextValue` receives the value as it is at the time of the write. */
  updateValue<T>(definition: StoredValue<T>, getNextValue: (value: T) => T): Promise<void> {
    return this.runExclusively(async () => {
      const value = definition.schema.parse(getNextValue(this.getValue(definition)));
      await this.storage.setItem(KEY_PREFIX + definition.key, JSON.stringify(value));
      this.state.setState({ [definition.key]: value });
    });
  }

  /** Empties the underlying store, including keys that are not values. */
  eraseStorage(): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.clear();
      this.state.setState({}, true);
    });
  }
}
