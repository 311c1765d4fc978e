import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type { Stores } from '../interfaces/key-value-store';

type FileSystem = Pick<typeof ReactNativeFs, 'LibraryDirectoryPath' | 'exists' | 'mkdir' | 'readDir'>;
type StoreName = keyof Stores;

const IS_EXCLUDED_FROM_BACKUP: Record<StoreName, boolean> = { diary: false, device: true, cache: true };

/** async-storage documents Application Support as the parent directory, but its source adds the bundle ID. */
async function findStoreDirectory(name: StoreName, fileSystem: FileSystem): Promise<string> {
  const supportDirectory = `${fileSystem.LibraryDirectoryPath}/Application Support`;
  const childPaths = (await fileSystem.readDir(supportDirectory)).map(({ path }) => path);
  for (const parentPath of [...childPaths, supportDirectory]) {
    const directory = `${parentPath}/async-storage/databases/${name}`;
    if (await fileSystem.exists(directory)) return directory;
  }
  throw new Error(`The directory of store "${name}" is not in ${supportDirectory}, so its backup flag cannot be set`);
}

/**
 * Keeps only the diary in the device backup. Android's equivalent is res/xml/data_extraction_rules.xml.
 * The returned `device` store rejects new values until it is excluded. No other operation depends on a flag.
 */
export function applyIosBackupPolicy(stores: Stores, fileSystem: FileSystem): Stores {
  async function setBackupFlag(name: StoreName): Promise<void> {
    // The first read creates the directory and attempts to exclude it, so it must precede the flag.
    await stores[name].getItem(name);
    const directory = await findStoreDirectory(name, fileSystem);
    await fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: IS_EXCLUDED_FROM_BACKUP[name] });
  }

  const deviceExclusion = setBackupFlag('device');
  // A flag persists, and each launch sets it again.
  void Promise.allSettled([deviceExclusion, setBackupFlag('diary'), setBackupFlag('cache')]);
  const requireExclusion = (): Promise<void> => deviceExclusion.catch(() => setBackupFlag('device'));

  const { device } = stores;
  return {
    ...stores,
    device: {
      setItem: (key, value) => requireExclusion().then(() => device.setItem(key, value)),
      setMany: (values) => requireExclusion().then(() => device.setMany(values)),
      getItem: (key) => device.getItem(key),
      getMany: (keys) => device.getMany(keys),
      getAllKeys: () => device.getAllKeys(),
      removeItem: (key) => device.removeItem(key),
      removeMany: (keys) => device.removeMany(keys),
      clear: () => device.clear(),
    },
  };
}
