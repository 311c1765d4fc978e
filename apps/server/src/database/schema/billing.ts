import type { Store } from '@pressure-log/core/billing';
import { bigint, boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { createAccountIdColumn } from './accounts';

const subscriptionKeyColumns = {
  store: text().$type<Store>().notNull(),
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  subscriptionId: text().notNull(),
};

export const subscriptionOwners = pgTable(
  'subscription_owners',
  {
    ...subscriptionKeyColumns,
    accountId: createAccountIdColumn(),
  },
  (table) => [primaryKey({ columns: [table.store, table.subscriptionId] }), index().on(table.accountId)],
);

/**
 * The stores' latest statements. They name no account and outlive its deletion: otherwise a transaction that was
 * signed before a refund would grant Pro to a new account.
 */
export const subscriptionPeriods = pgTable(
  'subscription_periods',
  {
    ...subscriptionKeyColumns,
    /** App Store grace periods are separate rows, because a transaction from a phone says nothing about them. */
    kind: text().$type<'paid' | 'grace'>().notNull(),
    /** A statement replaces the row unless its (`sequence`, `observedAt`) is lower. */
    sequence: bigint({ mode: 'number' }).notNull(),
    observedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null if the period grants no access. */
    expiresAt: timestamp({ withTimezone: true }),
    isSandbox: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId, table.kind] }),
    index().on(table.store, table.expiresAt),
  ],
);
