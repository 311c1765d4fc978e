import type { PushPlatform } from '@pressure-log/core/alerts';
import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    endpointId: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: text().$type<PushPlatform>().notNull(),
    /** Real time, because it is compared with the time at which a provider invalidated the token. */
    registeredAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('device_tokens_account_index').on(table.accountId)],
);
