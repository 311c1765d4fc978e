import type { WatchBridge } from '../../apps/mobile/src/interfaces/watch-bridge';

export function createFakeWatchBridge(): WatchBridge {
  return {};
}
