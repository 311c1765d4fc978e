import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Server } from '../../apps/server/src/app';
import type { Database } from '../../apps/server/src/database/connection';
import type { AdjustableClock } from '../adjustable-clock';

const QUEUE_POLL_INTERVAL_MS = 10;

/** An ISO 8601 instant or epoch milliseconds, as epoch milliseconds. */
export const devInstantSchema = z
  .union([z.string(), z.number()])
  .pipe(z.coerce.date())
  .transform((date) => date.getTime());

/** Ignores an old lock: a killed process leaves its job locked for four hours. */
async function hasDueJobs(database: Database): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`select from graphile_worker.jobs
      where locked_at > now() - interval '30 seconds' or (locked_at is null and run_at <= now() and attempts < max_attempts)
      limit 1`,
  );
  return rowCount !== 0;
}

export function registerTimeControlRoutes(
  { app, recurringTasks }: Server,
  { clock, database }: { clock: AdjustableClock; database: Database },
): void {
  const readClock = (): { now: string } => ({ now: new Date(clock.getTime()).toISOString() });
  const shutdown = new AbortController();
  app.addHook('preClose', async () => shutdown.abort());

  app.get('/dev/clock', readClock);
  app.put('/dev/clock', { schema: { body: z.object({ now: devInstantSchema }) } }, (request) => {
    clock.setTime(request.body.now);
    return readClock();
  });
  app.post('/dev/jobs', async () => {
    for (const task of recurringTasks) await task.run(shutdown.signal);
    while (await hasDueJobs(database)) await delay(QUEUE_POLL_INTERVAL_MS, undefined, { signal: shutdown.signal });
    return readClock();
  });
}
