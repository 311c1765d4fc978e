import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../dev/fakes/memory-store';
import { applyIosBackupPolicy } from './ios-backup-policy';

const SUPPORT_DIRECTORY = '/Library/Application Support';
const stores = { diary: new MemoryStore(), device: new MemoryStore(), cache: new MemoryStore() };

function createFileSystem(databasesDirectory) {
  return {
    LibraryDirectoryPath: '/Library',
    readDir: async (path) => ['other', 'com.example.app'].map((name) => ({ path: `${path}/${name}` })),
    exists: async (path) => path === databasesDirectory,
    mkdir: vi.fn().mockRejectedValueOnce(new Error('ENOSPC')),
  };
}

it.each([SUPPORT_DIRECTORY, `${SUPPORT_DIRECTORY}/com.example.app`])(
  'excludes every store but the diary under %s, even if one flag cannot be set',
  async (parentPath) => {
    const directory = `${parentPath}/async-storage/databases`;
    const fileSystem = createFileSystem(directory);
    await applyIosBackupPolicy(stores, fileSystem);
    expect(fileSystem.mkdir.mock.calls).toEqual([
      [`${directory}/diary`, { NSURLIsExcludedFromBackupKey: false }],
      [`${directory}/device`, { NSURLIsExcludedFromBackupKey: true }],
      [`${directory}/cache`, { NSURLIsExcludedFromBackupKey: true }],
    ]);
  },
);

it('rejects if the library stores its databases elsewhere', async () => {
  await expect(applyIosBackupPolicy(stores, createFileSystem('/Documents'))).rejects.toThrow('async-storage/databases');
});
