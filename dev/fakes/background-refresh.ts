import { createStore } from 'zustand/vanilla';
import type { BackgroundRefresh } from '../../apps/mobile/src/interfaces/background-refresh';

/** The registered task, which a button of the dev panel runs. */
export const backgroundScheduler = createStore<{ task: (() => Promise<void>) | null }>(() => ({ task: null }));

export function createFakeBackgroundRefresh(): BackgroundRefresh {
  return { registerTask: (task) => backgroundScheduler.setState({ task }) };
}
