import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../api/http-client';
import { startSyncScheduler } from './sync-scheduler';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function startScheduler(error = null) {
  const listeners = {};
  const syncTimes = [];
  const createSubscriber = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  async function syncNow() {
    syncTimes.push(Date.now());
    if (error !== null) throw error;
  }
  const stopScheduler = startSyncScheduler({
    session: { syncNow, subscribeToSyncTriggers: createSubscriber('change') },
    network: { subscribe: createSubscriber('network') },
    subscribeToForeground: createSubscriber('foreground'),
  });
  return { listeners, syncTimes, stopScheduler };
}

it('syncs at launch, once per burst of changes, on reconnect and on foreground', async () => {
  const { listeners, syncTimes } = startScheduler();
  const events = [
    () => listeners.network(true),
    () => [listeners.change(), listeners.change()],
    () => listeners.network(false),
    () => listeners.network(true),
    () => listeners.foreground(),
  ];
  for (const emitEvent of events) {
    emitEvent();
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(syncTimes).toEqual([0, 1750, 3000, 4000]);
});

it.each([
  { randomValue: 0, expectedSeconds: [1, 2, 4, 8, 16, 32, 64, 128, 150, 150] },
  { randomValue: 1, expectedSeconds: [2, 4, 8, 16, 32, 64, 128, 256, 300, 300] },
])('backs off exponentially up to a limit, with jitter $randomValue', async ({ randomValue, expectedSeconds }) => {
  vi.spyOn(Math, 'random').mockReturnValue(randomValue);
  const { syncTimes } = startScheduler(new TypeError('Network request failed'));
  await vi.advanceTimersByTimeAsync(20 * 60_000);
  expect(syncTimes.slice(1, 11).map((time, index) => (time - syncTimes[index]) / 1000)).toEqual(expectedSeconds);
});

it('waits for Retry-After despite a local change, and stops when asked', async () => {
  const { listeners, syncTimes, stopScheduler } = startScheduler(new ApiError(429, 'rate_limited', 30));
  await vi.advanceTimersByTimeAsync(1000);
  listeners.change();
  await vi.advanceTimersByTimeAsync(29_000);
  expect(syncTimes).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(2000);
  stopScheduler();
  await vi.advanceTimersByTimeAsync(600_000);
  expect([syncTimes.length, listeners]).toEqual([2, {}]);
});
