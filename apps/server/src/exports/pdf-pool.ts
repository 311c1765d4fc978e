import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { HttpError } from '../http/errors';
import type { RenderResult } from './pdf.worker';

const MAX_THREAD_COUNT = 2;
const MAX_THREAD_HEAP_MB = 384;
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
        resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
      });
      const result = await pool.run(requestJson, { signal }).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
          throw new HttpError(413, 'export_too_large', `Rendering needs more than ${MAX_THREAD_HEAP_MB} MB of memory`);
        }
        throw signal.aborted ? new HttpError(400, 'request_aborted', 'The client closed the connection') : error;
      });
      if ('pdf' in result) return result.pdf;
      throw new HttpError(result.statusCode, result.code, result.message);
    },
    close: async () => pool?.destroy(),
  };
}
