import type { BackgroundRefresh } from '../interfaces/background-refresh';

export function createBackgroundRefresh(): BackgroundRefresh {
  return {};
}
