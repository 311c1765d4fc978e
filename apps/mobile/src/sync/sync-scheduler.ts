import { MINUTE_MS } from '@pressure-log/core/time';
import { ApiError } from '../api/http-client';
import type { Network } from '../interfaces/network';
import type { AccountSession } from './account-session';

/** Keeps sync work out of the frames that confirm a tap, and joins a burst of edits into one request. */
const LOCAL_CHANGE_DELAY_MS = 750;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface SchedulerDependencies {
  session: Pick<AccountSession, 'syncNow' | 'subscribeToSyncTriggers'>;
  network: Pick<Network, 'subscribe'>;
  subscribeToForeground: (listener: () => void) => () => void;
}

/** Exponential backoff with jitter, so that phones do not return together after an outage. Honours `Retry-After`. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const requestedDelayMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.min(requestedDelayMs, MAX_RETRY_DELAY_MS) + backoffMs * (0.5 + Math.random() / 2);
}

/** Syncs at once, after local changes, on reconnect and on foreground. Returns the function that stops it. */
export function startSyncScheduler({ session, network, subscribeToForeground }: SchedulerDependencies): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let wasOnline = true;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timeout);
    if (!isStopped) timeout = setTimeout(runSync, delayMs);
  }

  function runSync(): void {
    timeout = undefined;
    session.syncNow().then(
      () => (failureCount = 0),
      (error: unknown) => scheduleSync(getRetryDelayMs(++failureCount, error)),
    );
  }

  function syncImmediately(): void {
    failureCount = 0;
    scheduleSync(0);
  }

  const unsubscribeFunctions = [
    subscribeToForeground(syncImmediately),
    // Retries continue while offline, because the platform can report a working connection as unavailable.
    network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) syncImmediately();
      wasOnline = isOnline;
    }),
    session.subscribeToSyncTriggers(() => {
      if (timeout === undefined) scheduleSync(LOCAL_CHANGE_DELAY_MS);
    }),
  ];
  syncImmediately();
  return () => {
    isStopped = true;
    clearTimeout(timeout);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
