import type { BackgroundRefresh } from '../../apps/mobile/src/interfaces/background-refresh';

export function createFakeBackgroundRefresh(): BackgroundRefresh {
  return {};
}
