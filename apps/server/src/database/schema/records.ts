import type { EntryFields } from '@pressure-log/core/entries';
import type { Settings } from '@pressure-log/core/settings';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAccountIdColumn } from './accounts';

const versionColumns = {
  accountId: createAccountIdColumn(),
  version: bigint({ mode: 'number' }).notNull(),
};

const syncColumns = {
  ...versionColumns,
  fieldTimestamps: jsonb().$type<Record<string, number>>().notNull(),
};

export const locations = pgTable(
  'locations',
  {
    ...syncColumns,
    id: uuid().notNull(),
    name: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    timeZone: text().notNull(),
    alertsOn: boolean().notNull(),
    followsDevice: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index('locations_time_zone_index').on(table.timeZone),
  ],
);

export const settings = pgTable(
  'settings',
  {
    ...syncColumns,
    unit: text().$type<Settings['unit']>().notNull(),
    language: text().$type<Settings['language']>().notNull(),
    timeZone: text().notNull(),
    uses24HourClock: boolean('uses_24_hour_clock').notNull(),
    sensitivity: text().$type<Settings['sensitivity']>().notNull(),
    isTideFilterOn: boolean().notNull(),
    proAlertRule: jsonb().$type<Settings['proAlertRule']>(),
    headsUpOn: boolean().notNull(),
    headsUpHours: smallint().$type<Settings['headsUpHours']>().notNull(),
    eveningTime: text().notNull(),
    morningTime: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId] }),
    index('settings_evening_index').on(table.timeZone, table.eveningTime),
    index('settings_morning_index').on(table.timeZone, table.morningTime),
    index('settings_heads_up_index')
      .on(table.accountId)
      .where(sql`${table.headsUpOn}`),
  ],
);

/** The fields are one document, because the server only merges and returns them and never queries by them. */
export const entries = pgTable(
  'entries',
  { ...syncColumns, id: uuid().notNull(), fields: jsonb().$type<EntryFields>().notNull() },
  (table) => [
    primaryKey({ columns: [table.id, table.accountId] }),
    index('entries_version_index').on(table.accountId, table.version),
  ],
);

export const tombstones = pgTable('tombstones', { ...versionColumns, id: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.id, table.accountId] }),
  index('tombstones_version_index').on(table.accountId, table.version),
]);
