/** The wire format of sync, which docs/sync.md specifies. */
import { z } from 'zod';
import { accountStateSchema, consentSchema } from '../accounts';
import { idSchema } from '../schema';
import { syncRecordSchema } from './record';

export const MAX_SYNC_RECORD_COUNT = 500;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_ENTRIES_PER_ACCOUNT = 50_000;
/** The records per page in both directions. It bounds the time for which a page occupies either side's thread. */
export const SYNC_PAGE_RECORD_COUNT = 200;

const syncCursorSchema = z.strictObject({ epoch: idSchema, version: z.int().min(0) });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const syncRequestSchema = z.strictObject({
  cursor: syncCursorSchema.nullable().default(null),
  records: z
    .array(z.unknown())
    .default([])
    .describe('Records in the format of the response. Each is validated separately.'),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const consentRequestSchema = consentSchema.extend({
  cursor: syncCursorSchema.nullable().default(null).describe('A withdrawal needs a cursor that is up to date.'),
});
export type ConsentRequest = z.infer<typeof consentRequestSchema>;

const syncRejectionSchema = z.object({
  /** The index of the record in the request. */
  index: z.int().min(0),
  code: z.enum(['invalid_record', 'limit_exceeded', 'consent_required']),
  message: z.string(),
});
export type SyncRejection = z.infer<typeof syncRejectionSchema>;

export const syncResponseSchema = z.object({
  /** An epoch other than the request's voids all earlier acknowledgements; `records` then starts from version 0. */
  cursor: syncCursorSchema,
  /** The stored state of the records that changed after the request's cursor, including those just pushed. */
  records: z.array(syncRecordSchema),
  hasMore: z.boolean(),
  rejections: z.array(syncRejectionSchema),
  account: accountStateSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
