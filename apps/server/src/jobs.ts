import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Logger as WorkerLogger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { BaseDependencies, ServerFeature } from './feature';

const JOB_CONCURRENCY = 8;
const RESTART_DELAY_MS = 2000;

type JobDefinitions = Required<Pick<ServerFeature, 'recurringTasks' | 'jobHandlers'>>;

export interface JobRunner {
  stop: () => Promise<void>;
}

async function startWorkers(
  { database, logger }: BaseDependencies,
  { recurringTasks, jobHandlers }: JobDefinitions,
): Promise<Runner> {
  for (const { name, runsAtStartup } of recurringTasks) {
    if (runsAtStartup) await database.execute(sql`select graphile_worker.add_job(${name}, max_attempts => 1)`);
  }
  const shutdown = new AbortController();
  const recurringHandlers = recurringTasks.map((task): [string, Task] => [
    task.name,
    // The next pass repeats the work, so a failed job would only accumulate in the queue.
    () =>
      task
        .run(shutdown.signal)
        .catch((error: unknown) => logger.error({ err: error, task: task.name }, 'Recurring task failed')),
  ]);
  const runner = await run({
    pgPool: database.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: { ...jobHandlers, ...Object.fromEntries(recurringHandlers) },
    parsedCronItems: parseCronItems(
      recurringTasks.map((task) => ({ task: task.name, match: task.cronPattern, options: { maxAttempts: 1 } })),
    ),
    // The message text quotes error messages, which can hold query parameters.
    logger: new WorkerLogger((scope) => (level: string, _message, metadata) => {
      if (level === 'error') logger.error({ err: metadata?.error, task: scope.taskIdentifier }, 'Job queue error');
    }),
  });
  runner.events.once('pool:gracefulShutdown', () => shutdown.abort());
  return runner;
}

/** Executes queued jobs, and enqueues each recurring task on its schedule. Restarts workers that a failure stopped. */
export async function startJobRunner(dependencies: BaseDependencies, definitions: JobDefinitions): Promise<JobRunner> {
  const { logger } = dependencies;
  const shutdown = new AbortController();
  const shutdownRequested = once(shutdown.signal, 'abort');
  const logFailure = (error: unknown): undefined => void logger.error({ err: error }, 'Job runner failed');

  async function superviseWorkers(runner: Runner | undefined): Promise<void> {
    for (;;) {
      await Promise.race([runner?.promise.catch(logFailure), shutdownRequested]);
      if (shutdown.signal.aborted) return runner?.stop().catch(logFailure);
      logger.warn('Job runner is restarting');
      await delay(RESTART_DELAY_MS);
      runner = await startWorkers(dependencies, definitions).catch(logFailure);
    }
  }

  const supervision = superviseWorkers(await startWorkers(dependencies, definitions));
  return {
    stop() {
      shutdown.abort();
      return supervision;
    },
  };
}
