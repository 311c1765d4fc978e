import { expect, it, vi } from 'vitest';
import { createNetwork } from './network';

it('disables the reachability probe, and reports offline only for a known disconnection', () => {
  const unsubscribe = vi.fn();
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn(() => unsubscribe) };
  const listener = vi.fn();
  expect(createNetwork(netInfo).subscribe(listener)).toBe(unsubscribe);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  const [emitState] = netInfo.addEventListener.mock.lastCall;
  // Without the probe, iOS always reports isInternetReachable as false.
  for (const isConnected of [null, false, true]) emitState({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
