import type BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../interfaces/background-refresh';

const REFRESH_INTERVAL_MINUTES = 60;

export function createBackgroundRefresh(library: typeof BackgroundFetch): BackgroundRefresh {
  const finishTask = (taskId: string): void => library.finish(taskId);
  return {
    registerTask(task) {
      async function runTask(taskId: string): Promise<void> {
        // The system throttles an app that leaves a task unfinished. Failed work is repeated by the next run.
        await task().catch(() => {});
        finishTask(taskId);
      }

      library.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finishTask(taskId) : runTask(taskId)));
      const options = {
        minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
        requiredNetworkType: library.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      };
      // It rejects while the user has Background App Refresh switched off.
      library.configure(options, (taskId) => void runTask(taskId), finishTask).catch(() => {});
    },
  };
}
