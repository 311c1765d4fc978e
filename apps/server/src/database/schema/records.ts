import type { Settings } from '@pressure-log/core/settings';
import {
  bigint,
  boolean,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

const syncColumns = {
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull(),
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
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const settings = pgTable(
  'settings',
  {
    ...syncColumns,
    unit: text().$type<Settings['unit']>().notNull(),
    language: text().$type<Settings['language']>().notNull(),
    timeZone: text().notNull(),
    sensitivity: text().$type<Settings['sensitivity']>().notNull(),
    isTideFilterOn: boolean().notNull(),
    proAlertRule: jsonb().$type<Settings['proAlertRule']>(),
    headsUpOn: boolean().notNull(),
    headsUpHours: smallint().$type<Settings['headsUpHours']>().notNull(),
    eveningTime: text().notNull(),
    morningTime: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);
