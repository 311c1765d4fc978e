import { setTimeout as delay } from 'node:timers/promises';
import { createEntryFields, entryFieldsSchema } from '@pressure-log/core/entries';
import { coordinatesSchema, snapToGrid } from '@pressure-log/core/pressure';
import { idSchema, instantSchema } from '@pressure-log/core/schema';
import { MAX_SYNC_RECORD_COUNT, type SyncRecord } from '@pressure-log/core/sync';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { lockAccount, toAccountState, type AccountsDependencies, type Email } from '../../apps/server/src/accounts';
import { accounts } from '../../apps/server/src/database/schema/accounts';
import type { AdapterContext } from '../../apps/server/src/feature';
import { HttpError } from '../../apps/server/src/http/errors';
import { storeRecords } from '../../apps/server/src/sync';
import type { StandIn } from './stand-in';
import { devInstantSchema } from './time-control';

const MAX_SEED_BODY_BYTES = 50 * 1024 * 1024;
const CONSENT_TIMEOUT_MS = 5000;
const CONSENT_POLL_INTERVAL_MS = 50;

const accountParamsSchema = z.object({ id: idSchema });
const boundedInstantSchema = devInstantSchema.pipe(instantSchema);

const seedEntrySchema = entryFieldsSchema
  .pick({ symptoms: true, doses: true, note: true, tags: true, impact: true, source: true })
  .partial()
  .extend({
    loggedFor: boundedInstantSchema,
    createdAt: boundedInstantSchema.optional(),
    timeZone: entryFieldsSchema.shape.timeZone,
    face: entryFieldsSchema.shape.face,
    ...coordinatesSchema.shape,
  });

function createEntryRecord({ lat, lon, ...seed }: z.infer<typeof seedEntrySchema>): SyncRecord {
  const fields = createEntryFields({
    ...seed,
    createdAt: seed.createdAt ?? seed.loggedFor,
    cell: snapToGrid({ lat, lon }),
  });
  return { type: 'entry', id: crypto.randomUUID(), fields, fieldTimestamps: {} };
}

export function createAccountsStandIn({ database, clock }: AdapterContext): StandIn<AccountsDependencies> {
  const sentEmails: Email[] = [];

  async function requireAccount(id: string): Promise<void> {
    if ((await database.$count(accounts, eq(accounts.id, id))) === 0) {
      throw new HttpError(404, 'account_not_found', `No account has the ID ${id}`);
    }
  }

  /** A phone sends the consent of Onboarding with its first sync, shortly after it has created the account. */
  async function waitForConsent(id: string): Promise<void> {
    const timeout = AbortSignal.timeout(CONSENT_TIMEOUT_MS);
    const condition = and(eq(accounts.id, id), eq(accounts.consentGiven, true));
    while (!timeout.aborted && (await database.$count(accounts, condition)) === 0)
      await delay(CONSENT_POLL_INTERVAL_MS);
  }

  async function storeEntries(accountId: string, records: SyncRecord[]): Promise<void> {
    await database.transaction(async (transaction) => {
      for (let index = 0; index < records.length; index += MAX_SYNC_RECORD_COUNT) {
        const account = await lockAccount(transaction, accountId);
        if (!account.consentGiven) {
          throw new HttpError(409, 'consent_required', 'The account has not consented to storing entries');
        }
        await storeRecords(transaction, account, records.slice(index, index + MAX_SYNC_RECORD_COUNT), {});
      }
    });
  }

  return {
    dependencies: { mailer: { sendEmail: async (email) => void sentEmails.push(email) } },
    registerRoutes(app) {
      app.get('/dev/emails', () => sentEmails);
      app.get('/dev/accounts', async () => {
        const rows = await database.select().from(accounts).orderBy(desc(accounts.createdAt));
        return rows.map((row) => ({
          ...toAccountState(row, clock.getTime()),
          entryCount: row.recordCounts.entry ?? 0,
        }));
      });
      app.post(
        '/dev/accounts/:id/entries',
        { bodyLimit: MAX_SEED_BODY_BYTES, schema: { params: accountParamsSchema, body: z.array(seedEntrySchema) } },
        async ({ params, body }) => {
          await requireAccount(params.id);
          await waitForConsent(params.id);
          const records = body.map(createEntryRecord);
          await storeEntries(params.id, records);
          return records.map(({ id }) => ({ id }));
        },
      );
      app.put(
        '/dev/accounts/:id/entitlement',
        { schema: { params: accountParamsSchema, body: z.object({ proExpiresAt: boundedInstantSchema.nullable() }) } },
        async ({ params, body }) => {
          await requireAccount(params.id);
          const proExpiresAt = body.proExpiresAt === null ? null : new Date(body.proExpiresAt);
          await database.update(accounts).set({ proExpiresAt }).where(eq(accounts.id, params.id));
          return { proExpiresAt };
        },
      );
    },
  };
}
