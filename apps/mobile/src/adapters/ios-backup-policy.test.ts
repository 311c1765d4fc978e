import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../dev/fakes/memory-store';
import { applyIosBackupPolicy } from './ios-backup-policy';

const SUPPORT_DIRECTORY = '/Library/Application Support';

function openStores(parentPath, mkdir) {
  const stores = { diary: new MemoryStore(), device: new MemoryStore(), cache: new MemoryStore() };
  stores.device.values.set('periods', 'stored');
  return applyIosBackupPolicy(stores, {
    LibraryDirectoryPath: '/Library',
    readDir: async (path) => ['other', 'com.example.app'].map((name) => ({ path: `${path}/${name}` })),
    exists: async (path) => path.startsWith(`${parentPath}/async-storage/databases/`),
    mkdir,
  });
}

it.each([SUPPORT_DIRECTORY, `${SUPPORT_DIRECTORY}/com.example.app`])(
  'excludes every store but the diary under %s',
  async (parentPath) => {
    const mkdir = vi.fn();
    openStores(parentPath, mkdir);
    await vi.waitFor(() =>
      expect(Object.fromEntries(mkdir.mock.calls)).toEqual({
        [`${parentPath}/async-storage/databases/diary`]: { NSURLIsExcludedFromBackupKey: false },
        [`${parentPath}/async-storage/databases/device`]: { NSURLIsExcludedFromBackupKey: true },
        [`${parentPath}/async-storage/databases/cache`]: { NSURLIsExcludedFromBackupKey: true },
      }),
    );
  },
);

it.each([
  { scenario: 'a flag cannot be set', parentPath: SUPPORT_DIRECTORY, expected: 'ENOSPC' },
  { scenario: 'the databases are elsewhere', parentPath: '/Documents', expected: 'backup flag' },
])('rejects only new device-only values if $scenario', async ({ parentPath, expected }) => {
  const { diary, device } = openStores(parentPath, vi.fn().mockRejectedValue(new Error('ENOSPC')));
  await expect(device.setItem('periods', 'changed')).rejects.toThrow(expected);
  await expect(device.setMany({ readings: 'added' })).rejects.toThrow(expected);
  expect(await device.getMany(await device.getAllKeys())).toEqual({ periods: 'stored' });
  await device.clear();
  expect(await device.getAllKeys()).toEqual([]);
  await diary.setItem('records/0', 'entry');
  expect(await diary.getItem('records/0')).toBe('entry');
});

it('sets the flag again before a write if it failed at launch', async () => {
  const mkdir = vi.fn().mockRejectedValue(new Error('ENOSPC'));
  const { device } = openStores(SUPPORT_DIRECTORY, mkdir);
  await expect(device.setItem('periods', 'changed')).rejects.toThrow('ENOSPC');
  mkdir.mockResolvedValue(undefined);
  await device.setItem('periods', 'changed');
  expect(await device.getItem('periods')).toBe('changed');
});
