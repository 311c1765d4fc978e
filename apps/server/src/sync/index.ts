import { apiErrorSchema } from '@pressure-log/core/schema';
import {
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_RECORD_COUNT,
  syncRequestSchema,
  syncResponseSchema,
} from '@pressure-log/core/sync';
import type { FeatureContext, ServerFeature } from '../feature';
import { HttpError } from '../http/errors';
import { exchangeRecords } from './exchange-records';
import { moveRecords } from './move-records';

export { storeRecords } from './store-records';

const SYNC_TIMEOUT_MS = 40_000;

export function createSyncFeature(context: FeatureContext): ServerFeature {
  return {
    mergeAccounts: moveRecords,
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
