import { expect, it, vi } from 'vitest';
import { coalesceReads } from './coalesce-reads';

it('shares a read among simultaneous calls, but never one that has already started', async () => {
  let readCount = 0;
  let lateResult;
  const readValue = coalesceReads(async () => {
    lateResult ??= readValue();
    return ++readCount;
  });
  expect(await Promise.all([readValue(), readValue()])).toEqual([1, 1]);
  expect(await lateResult).toBe(2);
});

it('reads again after a failure', async () => {
  const readValue = coalesceReads(vi.fn().mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue(1));
  await expect(readValue()).rejects.toThrow('Connection lost');
  expect(await readValue()).toBe(1);
});
