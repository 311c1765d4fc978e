import { setTimeout as delay } from 'node:timers/promises';
import pRetry from 'p-retry';
import { parseRetryTime } from '../../http/retry-after';

const RETRY_COUNT = 3;
const MAX_RETRY_AFTER_MS = 120_000;
/** About ten times the largest message. It stops the transfer of a whole 500 MB file. */
const MAX_BODY_BYTES = 10_000_000;

/** `length` is null for a range that extends to the end of the file. */
export interface ByteRange {
  offset: number;
  length: number | null;
}

export interface DownloaderOptions {
  baseUrl: string;
  /** Covers one attempt, including its body. */
  timeoutMs: number;
  /** Doubles with each further retry. */
  firstRetryDelayMs: number;
}

/** The server works, but does not have the file or the field yet. */
export class NotPublishedError extends Error {}

/** The server could not be reached or answered incorrectly, also on every retry. */
export class DownloadError extends Error {}

function formatRange({ offset, length }: ByteRange): string {
  return `bytes=${offset}-${length === null ? '' : offset + length - 1}`;
}

async function readBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`the body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Downloads from one server. A Retry-After header suspends all requests to it, not only the refused one. */
export class Downloader {
  private resumeTime = 0;

  constructor(private readonly options: DownloaderOptions) {}

  /** Rejects with NotPublishedError or DownloadError. */
  downloadFile(path: string, range: ByteRange | null): Promise<Buffer> {
    return pRetry(
      () =>
        this.requestFile(path, range).catch((error: Error) => {
          if (error instanceof NotPublishedError) throw error;
          const { message } = error.cause instanceof Error ? error.cause : error;
          throw new DownloadError(`Cannot download ${path}: ${message}`);
        }),
      {
        retries: RETRY_COUNT,
        minTimeout: this.options.firstRetryDelayMs,
        shouldRetry: ({ error }) => error instanceof DownloadError,
      },
    );
  }

  private async requestFile(path: string, range: ByteRange | null): Promise<Buffer> {
    const waitMs = this.resumeTime - Date.now();
    if (waitMs > MAX_RETRY_AFTER_MS) throw new Error(`Retry-After suspends requests for ${Math.ceil(waitMs / 1000)} s`);
    if (waitMs > 0) await delay(waitMs);

    const response = await fetch(`${this.options.baseUrl.replace(/\/$/, '')}/${path}`, {
      headers: range === null ? {} : { range: formatRange(range) },
      // The bot protection of NOMADS redirects to an HTML page.
      redirect: 'manual',
      signal: AbortSignal.timeout(this.options.timeoutMs),
    });
    const { status } = response;
    const expectedStatus = range === null ? 200 : 206;
    if (status !== expectedStatus || response.body === null) {
      await response.body?.cancel();
      // S3 answers 403 for a missing object unless the bucket is listable.
      if (status === 403 || status === 404) throw new NotPublishedError(`${path} is not published (status ${status})`);
      this.resumeTime = Math.max(this.resumeTime, parseRetryTime(response));
      throw new Error(
        status === 200 ? 'the server ignores Range' : `expected status ${expectedStatus}, found ${status}`,
      );
    }
    const body = await readBody(response.body);
    const expectedLength = range?.length ?? body.length;
    if (body.length !== expectedLength) throw new Error(`expected ${expectedLength} bytes, found ${body.length}`);
    return body;
  }
}
