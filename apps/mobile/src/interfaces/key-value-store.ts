export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the values or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Stores {
  /** Records and preferences. The only store in the operating system's device backup. */
  diary: KeyValueStore;
  /** Barometer readings and the period log, which never leave this device. */
  device: KeyValueStore;
  /** Whatever can be downloaded again. */
  cache: KeyValueStore;
}
