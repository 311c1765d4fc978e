import type { AppRegistry } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../interfaces/background-refresh';
import type { Spec as HeadlessTaskStarter } from './specs/NativeHeadlessTaskStarter';

const REFRESH_INTERVAL_MINUTES = 60;
const HEADLESS_TASK_KEY = 'BackgroundRefresh';

/** `taskStarter` is null on iOS. */
export function createBackgroundRefresh(
  library: typeof BackgroundFetch,
  registry: Pick<typeof AppRegistry, 'registerHeadlessTask'>,
  taskStarter: HeadlessTaskStarter | null,
): BackgroundRefresh {
  const finishTask = (taskId: string): void => library.finish(taskId);
  return {
    registerTask(task) {
      async function runTask({ taskId, timeout = false }: { taskId: string; timeout?: boolean }): Promise<void> {
        // The system throttles an app that leaves a task unfinished. Failed work is repeated by the next run.
        if (!timeout) await task().catch(() => {});
        finishTask(taskId);
      }

      // Outside a headless task, Android pauses timers in the background, and `fetch` resolves through a timer.
      // The library starts such a task only if the app has no activity.
      function handleEvent(taskId: string): void {
        if (taskStarter) taskStarter.startTask(HEADLESS_TASK_KEY, taskId);
        else void runTask({ taskId });
      }

      library.registerHeadlessTask(runTask);
      registry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runTask);
      const options = {
        minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
        requiredNetworkType: library.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      };
      // It rejects while the user has Background App Refresh switched off.
      library.configure(options, handleEvent, finishTask).catch(() => {});
    },
  };
}
