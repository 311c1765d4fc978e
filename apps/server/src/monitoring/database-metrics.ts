import { isNotNull, sql } from 'drizzle-orm';
import { Gauge, type Registry } from 'prom-client';
import type { Database } from '../database/connection';
import { alertEvents } from '../database/schema/alerts';

const waitingJobs = sql`graphile_worker.jobs where locked_at is null and run_at <= now() and attempts < max_attempts`;

const QUERY_GAUGES = [
  {
    name: 'job_queue_depth',
    help: 'Jobs that are due and that no worker has started',
    query: sql`select count(*) as value from ${waitingJobs}`,
  },
  {
    name: 'job_queue_delay_seconds',
    help: 'Time for which the oldest due job has been waiting',
    query: sql`select coalesce(extract(epoch from now() - min(run_at)), 0) as value from ${waitingJobs}`,
  },
  {
    name: 'alert_outbox_depth',
    help: 'Alerts whose delivery is waiting, in progress or to be retried',
    query: sql`select count(*) as value from ${alertEvents} where ${isNotNull(alertEvents.nextAttemptAt)}`,
  },
];

export function registerDatabaseMetrics(registry: Registry, database: Database): void {
  for (const { name, help, query } of QUERY_GAUGES) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        const { rows } = await database.execute<{ value: string }>(query);
        this.set(Number(rows[0]!.value));
      },
    });
  }
  const pool = database.$client;
  new Gauge({
    name: 'database_pool_clients',
    help: 'Connections of this process that are busy or idle, and callers that are waiting for one',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}
