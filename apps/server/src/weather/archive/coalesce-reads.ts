import { setImmediate } from 'node:timers/promises';

/**
 * Lets all calls of one event loop iteration share one `readValue`. It starts after the last of them, so no caller
 * receives a value that is older than its call.
 */
export function coalesceReads<T>(readValue: () => Promise<T>): () => Promise<T> {
  let scheduledRead: Promise<T> | undefined;
  return () =>
    (scheduledRead ??= setImmediate().then(() => {
      scheduledRead = undefined;
      return readValue();
    }));
}
