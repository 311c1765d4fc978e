import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@pressure-log/core/time';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFileSharer } from './file-sharer';

const FILE = { fileName: '記録 #1.csv', mimeType: 'text/csv', content: 'date,face', encoding: 'utf8' };

function setUpSharer(contentsByPath = new Map()) {
  const listPaths = () => [...contentsByPath.keys()];
  const fileSystem = {
    CachesDirectoryPath: '/Caches',
    mkdir: async () => {},
    writeFile: async (path, content) => contentsByPath.set(path, content),
    readDir: async () => listPaths().map((path) => ({ path: dirname(path), name: basename(dirname(path)) })),
    unlink: async (directory) => contentsByPath.delete(listPaths().find((path) => dirname(path) === directory)),
  };
  const share = { open: vi.fn() };
  const viewer = { viewDocument: vi.fn() };
  return { contentsByPath, share, viewer, sharer: createFileSharer(fileSystem, share, viewer) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('shares the URL of the written file, accepts a dismissal, and deletes the file after 10 minutes', async () => {
  const { contentsByPath, share, sharer } = setUpSharer();
  await sharer.shareFile(FILE);
  const [{ url, ...options }] = share.open.mock.lastCall;
  expect(options).toEqual({ type: 'text/csv', failOnCancel: false });
  expect(contentsByPath.get(fileURLToPath(url))).toBe('date,face');
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(contentsByPath.size).toBe(0);
});

it('deletes only the expired files at launch', async () => {
  const [expiredPath, recentPath] = [-1, 1].map((offset) => `/Caches/shared-files/${Date.now() + offset}/a.csv`);
  const { contentsByPath } = setUpSharer(new Map([expiredPath, recentPath].map((path) => [path, ''])));
  await vi.advanceTimersByTimeAsync(0);
  expect([...contentsByPath.keys()]).toEqual([recentPath]);
});

it('rejects if no app can open the file', async () => {
  const { viewer, sharer } = setUpSharer();
  viewer.viewDocument.mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(sharer.openFile(FILE)).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
