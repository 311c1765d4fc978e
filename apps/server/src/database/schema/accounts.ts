import type { SyncRecord } from '@pressure-log/core/sync';
import { isNull, type NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** Accurate to one day. */
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    email: text().unique(),
    consentGiven: boolean().notNull().default(false),
    consentChangedAt: bigint({ mode: 'number' }).notNull().default(0),
    proExpiresAt: timestamp({ withTimezone: true }),
    /** The highest version of the account's records. It changes only while this row is locked. */
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Makes the cost of enforcing the record limits independent of the account's size. */
    recordCounts: jsonb().$type<Partial<Record<SyncRecord['type'], number>>>().notNull().default({}),
  },
  (table) => [index('accounts_idle_index').on(table.lastUsedAt).where(isNull(table.email))],
);
export type AccountRow = typeof accounts.$inferSelect;

/** Deleting an account deletes every row that refers to it. */
export function createAccountIdColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

/** One row per phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: createAccountIdColumn(),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_unique'),
    cursorEpoch: uuid().notNull().defaultRandom(),
    /** The highest cursor version issued to this phone. A higher one in a request proves a database restore. */
    cursorVersion: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [index('sessions_account_index').on(table.accountId)],
);

/** Tells the phones of a deleted account to erase their data. It identifies neither the account nor its owner. */
export const deletionMarkers = pgTable('deletion_markers', { refreshTokenHash: text().primaryKey() });

/** One row per address: its latest code, and its usage in the current one-hour window. */
export const emailCodes = pgTable('email_codes', {
  emailHmac: text().primaryKey(),
  /** Null once the code has been used. */
  codeHmac: text(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  attemptCount: smallint().notNull().default(0),
  windowEndsAt: timestamp({ withTimezone: true }).notNull(),
  windowAttemptCount: smallint().notNull().default(0),
  windowSendCount: smallint().notNull().default(0),
});
