import { apiErrorSchema } from '@pressure-log/core/schema';
import {
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_RECORD_COUNT,
  syncRequestSchema,
  syncResponseSchema,
} from '@pressure-log/core/sync';
import { lockAccount } from '../accounts';
import type { AccountMergeHandler, FeatureContext, ServerFeature } from '../feature';
import { HttpError } from '../http/errors';
import { exchangeRecords } from './exchange-records';
import { listChangedRecords } from './record-tables';
import { storeRecords } from './store-records';

export { storeRecords };

const SYNC_TIMEOUT_MS = 40_000;

const mergeAccounts: AccountMergeHandler = async (transaction, { mergedAccountId, survivingAccountId }) => {
  const { syncVersion: maxVersion } = await lockAccount(transaction, mergedAccountId);
  for (let afterVersion = 0; afterVersion < maxVersion;) {
    const page = await listChangedRecords(transaction, mergedAccountId, {
      afterVersion,
      maxVersion,
      limit: MAX_SYNC_RECORD_COUNT,
    });
    // The merged account's phone uploads those of its tombstones that apply to the surviving account.
    const records = page.flatMap(({ record }) => (record.type === 'tombstone' ? [] : record));
    // No limit applies: the server may hold the only copy of a record.
    await storeRecords(transaction, await lockAccount(transaction, survivingAccountId), records, {});
    afterVersion = page.at(-1)?.version ?? maxVersion;
  }
};

export function createSyncFeature(context: FeatureContext): ServerFeature {
  return {
    mergeAccounts,
    registerRoutes(app) {
      app.route({
        method: 'POST',
        url: '/sync',
        onRequest: context.authenticateRequest,
        handlerTimeout: SYNC_TIMEOUT_MS,
        bodyLimit: MAX_SYNC_BODY_BYTES,
        schema: {
          summary: 'Push and pull entries, locations and settings, and read the account state',
          body: syncRequestSchema,
          response: { 200: syncResponseSchema, 413: apiErrorSchema },
        },
        // Records are validated when they are pushed; the default serializer would validate each page again.
        serializerCompiler: () => JSON.stringify,
        handler(request) {
          if (request.body.records.length > MAX_SYNC_RECORD_COUNT) {
            throw new HttpError(413, 'too_many_records', `records holds more than ${MAX_SYNC_RECORD_COUNT} items`);
          }
          return exchangeRecords(context, request, request.body);
        },
      });
    },
  };
}
