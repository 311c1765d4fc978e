import type { WatchBridge } from '../interfaces/watch-bridge';

export function createWatchBridge(): WatchBridge {
  return {};
}
