import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { HttpError } from '../http/errors';
import type { RenderResult } from './pdf.worker';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_LENGTH = 8;
const IDLE_TIMEOUT_MS = 60_000;

export interface PdfPool {
  /** @param requestJson A `PdfRequest` as UTF-8 JSON, not yet validated. */
  renderPdf: (requestJson: Buffer, signal: AbortSignal) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export function createPdfPool(): PdfPool {
  let pool: Piscina<Uint8Array, RenderResult> | undefined;
  return {
    async renderPdf(requestJson, signal) {
      pool ??= new Piscina({
        filename: new URL(`./pdf.worker${extname(import.meta.filename)}`, import.meta.url).href,
        minThreads: 0,
        // One core stays free for the API.
        maxThreads: Math.max(1, Math.min(MAX_THREAD_COUNT, availableParallelism() - 1)),
        idleTimeout: IDLE_TIMEOUT_MS,
      });
      if (pool.queueSize >= MAX_QUEUE_LENGTH) {
        throw new HttpError(503, 'export_queue_full', `${MAX_QUEUE_LENGTH} exports are queued`, {
          'retry-after': '30',
        });
      }
      const result = await pool.run(requestJson, { signal }).catch((error: unknown) => {
        throw signal.aborted ? new HttpError(400, 'request_aborted', 'The client closed the connection') : error;
      });
      if ('pdf' in result) return result.pdf;
      throw new HttpError(result.statusCode, result.code, result.message);
    },
    close: async () => pool?.destroy(),
  };
}
