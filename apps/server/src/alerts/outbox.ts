/**
 * The event rows are the outbox. A delivery job has no payload: it claims whichever rows are due. A job that is lost
 * therefore loses nothing, and the queue holds no trace of an account.
 */
import type { Alert } from '@pressure-log/core/alerts';
import type { GridCell } from '@pressure-log/core/pressure';
import { lte, sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { alertEvents } from '../database/schema/alerts';

export const DELIVERY_JOB_NAME = 'deliver-alerts';
const DELIVERY_BATCH_SIZE = 100;
/** After the recurring tasks, whose priority is 0. */
const DELIVERY_JOB_PRIORITY = 1;
/** Longer than one attempt with all of its timeouts. */
const CLAIM_DURATION = sql`interval '55 seconds'`;

export type AlertEventRow = typeof alertEvents.$inferSelect;

export interface PlannedAlert extends Alert, GridCell {
  /** A PostgreSQL `uuid[]` literal. */
  accountIds: string;
  locationId: string;
  timeZone: string;
  thresholdTenths: number;
}

export interface AttemptOutcome extends Pick<AlertEventRow, 'id' | 'completedEndpointIds'> {
  /** Null ends the delivery. */
  retryDelayMs: number | null;
}

const isClaimable = lte(alertEvents.nextAttemptAt, sql`now()`);

/** Inserts one row per account. An existing alert is kept, as is the first of two for one account and cell. */
export async function insertAlertEvents(database: Database, alerts: PlannedAlert[], sentAt: number): Promise<void> {
  if (alerts.length === 0) return;
  // Overlapping passes insert in the same order, so they cannot deadlock on the unique indexes.
  await database.execute(sql`
    insert into alert_events (account_id, sent_at, location_id, lat, lon, time_zone, threshold_tenths, kind, drop_date,
      scheduled_at, forecast_drop_tenths, drop_tenths, start_hour, steepest_hour, end_hour, next_start_hour,
      is_continuation)
    select unnest("accountIds") as account_id, ${new Date(sentAt)}::timestamptz, "locationId", lat, lon, "timeZone",
      "thresholdTenths", kind, "dropDate", "scheduledAt", "forecastDropTenths", "dropTenths", "startHour",
      "steepestHour", "endHour", "nextStartHour", "isContinuation"
    from rows from (json_to_recordset(${JSON.stringify(alerts)}) as (
      "accountIds" uuid[], "locationId" uuid, lat real, lon real, "timeZone" text, "thresholdTenths" smallint,
      kind text, "dropDate" date, "scheduledAt" bigint, "forecastDropTenths" integer, "dropTenths" integer,
      "startHour" integer, "steepestHour" integer, "endHour" integer, "nextStartHour" integer, "isContinuation" boolean
    )) with ordinality
    order by account_id, "dropDate", kind, ordinality
    on conflict do nothing`);
}

/** Enqueues a job for each batch of due rows: new ones, retries, and those whose worker stopped. */
export async function enqueueDeliveries(database: Database): Promise<void> {
  const jobCount = Math.ceil((await database.$count(alertEvents, isClaimable)) / DELIVERY_BATCH_SIZE);
  if (jobCount === 0) return;
  // The key replaces a job that an earlier pass left waiting, so a backlog does not grow the queue.
  const jobs = Array.from({ length: jobCount }, (_, index) => ({
    identifier: DELIVERY_JOB_NAME,
    job_key: `${DELIVERY_JOB_NAME}:${index}`,
    priority: DELIVERY_JOB_PRIORITY,
  }));
  await database.execute(sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobs)})))`);
}

/** Claims a batch of due rows. They become due again unless `saveAttemptOutcomes` follows in time. */
export function claimAlertEvents(database: Database): Promise<AlertEventRow[]> {
  const dueIds = database
    .select({ id: alertEvents.id })
    .from(alertEvents)
    .where(isClaimable)
    .orderBy(alertEvents.nextAttemptAt)
    .limit(DELIVERY_BATCH_SIZE)
    .for('update', { skipLocked: true });
  return database
    .update(alertEvents)
    .set({ nextAttemptAt: sql`now() + ${CLAIM_DURATION}`, attemptCount: sql`${alertEvents.attemptCount} + 1` })
    .where(sql`${alertEvents.id} = any(array(${dueIds}))`)
    .returning();
}

export async function saveAttemptOutcomes(database: Database, outcomes: AttemptOutcome[]): Promise<void> {
  await database.execute(sql`
    update alert_events
    set next_attempt_at = now() + "retryDelayMs" * interval '1 millisecond',
      completed_endpoint_ids = "completedEndpointIds"
    from json_to_recordset(${JSON.stringify(outcomes)})
      as outcome(id bigint, "retryDelayMs" double precision, "completedEndpointIds" bigint[])
    where alert_events.id = outcome.id and next_attempt_at is not null`);
}
