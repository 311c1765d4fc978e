import { Logger as WorkerLogger, parseCronItems, run, type Task } from 'graphile-worker';
import type { BaseDependencies, ServerFeature } from './feature';

const JOB_CONCURRENCY = 8;

export interface JobRunner {
  stop: () => Promise<void>;
}

/** Executes queued jobs, and enqueues each recurring task on its schedule. */
export async function startJobRunner(
  { database, logger }: BaseDependencies,
  { recurringTasks, jobHandlers }: Required<Pick<ServerFeature, 'recurringTasks' | 'jobHandlers'>>,
): Promise<JobRunner> {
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
    taskList: { ...jobHandlers, ...Object.fromEntries(recurringHandlers) },
    parsedCronItems: parseCronItems(
      recurringTasks.map((task) => ({ task: task.name, match: task.cronPattern, options: { maxAttempts: 1 } })),
    ),
    // The message text quotes error messages, which can hold query parameters.
    logger: new WorkerLogger((scope) => (level: string, _message, metadata) => {
      if (level === 'error') logger.error({ err: metadata?.error, task: scope.taskIdentifier }, 'Job queue error');
    }),
  });
  for (const { name, runsAtStartup } of recurringTasks) {
    if (runsAtStartup) await runner.addJob(name, {}, { maxAttempts: 1 });
  }
  return {
    async stop() {
      shutdown.abort();
      await runner.stop();
    },
  };
}
