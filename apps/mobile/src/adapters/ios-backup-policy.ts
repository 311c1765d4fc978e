import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type { Stores } from '../interfaces/key-value-store';

type FileSystem = Pick<typeof ReactNativeFs, 'LibraryDirectoryPath' | 'exists' | 'mkdir' | 'readDir'>;

const IS_EXCLUDED_FROM_BACKUP: Record<keyof Stores, boolean> = { diary: false, device: true, cache: true };
const STORE_NAMES = Object.keys(IS_EXCLUDED_FROM_BACKUP) as (keyof Stores)[];
const DATABASES_PATH = 'async-storage/databases';

/** async-storage documents Application Support as the parent directory, but its source adds the bundle ID. */
async function findDatabasesDirectory(fileSystem: FileSystem): Promise<string> {
  const supportDirectory = `${fileSystem.LibraryDirectoryPath}/Application Support`;
  const childPaths = (await fileSystem.readDir(supportDirectory)).map(({ path }) => path);
  for (const parentPath of [...childPaths, supportDirectory]) {
    if (await fileSystem.exists(`${parentPath}/${DATABASES_PATH}`)) return `${parentPath}/${DATABASES_PATH}`;
  }
  throw new Error(`${DATABASES_PATH} is not in ${supportDirectory}, so no store can be excluded from the backup`);
}

/** Keeps only the diary in the device backup. Android's equivalent is res/xml/data_extraction_rules.xml. */
export async function applyIosBackupPolicy(stores: Stores, fileSystem: FileSystem): Promise<void> {
  // The first read creates a store's directory and attempts to exclude it, so it must precede the flags.
  await Promise.all(STORE_NAMES.map((name) => stores[name].getItem(name)));
  const directory = await findDatabasesDirectory(fileSystem);
  // A flag persists, and each launch sets it again, so a full disk need not make the diary unreadable.
  await Promise.allSettled(
    STORE_NAMES.map((name) =>
      fileSystem.mkdir(`${directory}/${name}`, { NSURLIsExcludedFromBackupKey: IS_EXCLUDED_FROM_BACKUP[name] }),
    ),
  );
}
