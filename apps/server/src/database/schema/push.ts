import type { PushPlatform } from '@pressure-log/core/alerts';
import { bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createAccountIdColumn, sessions } from './accounts';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    endpointId: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: createAccountIdColumn(),
    /** Signing out deletes the session, which ends the pushes to its phone. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: text().$type<PushPlatform>().notNull(),
    /** Real time, because it is compared with the time at which a provider invalidated the token. */
    registeredAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('device_tokens_account_index').on(table.accountId),
    index('device_tokens_session_index').on(table.sessionId),
  ],
);
