import { expect, it, vi } from 'vitest';
import { createWatchBridge } from './watch-bridge';

const tap = { id: '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b', face: 2, loggedFor: 1_800_000_000_000, timeZone: 'GMT' };

it('publishes a snapshot as JSON, and its absence as null', async () => {
  const publishSnapshot = vi.fn();
  const bridge = createWatchBridge({ publishSnapshot }, null);
  await bridge.publishSnapshot({ hours: [{ level: null }] });
  await bridge.publishSnapshot(null);
  expect(publishSnapshot.mock.calls).toEqual([['{"hours":[{"level":null}]}'], [null]]);
});

it('returns the valid taps of an inbox that also holds an invalid one', async () => {
  const inbox = { listTaps: async () => JSON.stringify([{ ...tap, face: 6 }, tap]) };
  expect(await createWatchBridge({}, inbox).listTaps()).toEqual([tap]);
});

it('forwards confirmations and listeners to the inbox', async () => {
  const inbox = { confirmTaps: vi.fn().mockRejectedValue(new Error('write_failed')), onTapReceived: vi.fn() };
  const bridge = createWatchBridge({}, inbox);
  const listener = () => {};
  bridge.addTapListener(listener);
  await expect(bridge.confirmTaps([tap.id])).rejects.toThrow('write_failed');
  expect(inbox.confirmTaps).toHaveBeenCalledWith([tap.id]);
  expect(inbox.onTapReceived).toHaveBeenCalledWith(listener);
});

it('has no taps on Android', async () => {
  const bridge = createWatchBridge({}, null);
  bridge.addTapListener(() => {});
  expect(await bridge.listTaps()).toEqual([]);
});
