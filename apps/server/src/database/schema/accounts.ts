import { boolean, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  consentGiven: boolean().notNull().default(false),
  proExpiresAt: timestamp({ withTimezone: true }),
});
