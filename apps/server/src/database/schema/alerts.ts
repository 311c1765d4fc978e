import type { AlertKind } from '@pressure-log/core/alerts';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  real,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAccountIdColumn } from './accounts';

/** The alert history, and the outbox of the pushes. A row outlives its location. */
export const alertEvents = pgTable(
  'alert_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: createAccountIdColumn(),
    locationId: uuid().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    timeZone: text().notNull(),
    thresholdTenths: smallint().notNull(),
    sentAt: timestamp({ withTimezone: true }).notNull(),

    // The properties of `Alert` in core.
    kind: text().$type<AlertKind>().notNull(),
    dropDate: date().notNull(),
    scheduledAt: bigint({ mode: 'number' }).notNull(),
    forecastDropTenths: integer().notNull(),
    dropTenths: integer().notNull(),
    startHour: integer().notNull(),
    steepestHour: integer().notNull(),
    endHour: integer().notNull(),
    nextStartHour: integer(),
    isContinuation: boolean().notNull(),

    /** Real time at which a worker may claim the row; null once its delivery has ended. */
    nextAttemptAt: timestamp({ withTimezone: true }).defaultNow(),
    attemptCount: smallint().notNull().default(0),
    /** The devices that a retry skips. */
    completedEndpointIds: bigint({ mode: 'number' })
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => [
    uniqueIndex('alert_events_location_index').on(table.accountId, table.dropDate, table.locationId, table.kind),
    uniqueIndex('alert_events_cell_index').on(table.dropDate, table.lat, table.lon, table.accountId, table.kind),
    index('alert_events_pending_index').on(table.nextAttemptAt).where(isNotNull(table.nextAttemptAt)),
  ],
);
