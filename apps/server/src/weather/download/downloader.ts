import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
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

/** Avoids `fetch`, which detaches ArrayBuffers: after that, V8 slows every typed-array loop of the thread. */
function sendRequest(url: URL, options: RequestOptions): Promise<IncomingMessage> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => client.get(url, options, resolve).on('error', reject));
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
    return pRetry(() => this.attemptDownload(path, range), {
      retries: RETRY_COUNT,
      minTimeout: this.options.firstRetryDelayMs,
      shouldRetry: ({ error }) => error instanceof DownloadError,
    });
  }

  private async attemptDownload(path: string, range: ByteRange | null): Promise<Buffer> {
    const createError = (cause: string): Error => new DownloadError(`Cannot download ${path}: ${cause}`);
    const waitMs = this.resumeTime - Date.now();
    if (waitMs > MAX_RETRY_AFTER_MS)
      throw createError(`Retry-After suspends requests for ${Math.ceil(waitMs / 1000)} s`);
    if (waitMs > 0) await delay(waitMs);

    const signal = AbortSignal.timeout(this.options.timeoutMs);
    return this.requestFile(path, range, signal).catch((error: NodeJS.ErrnoException) => {
      if (error instanceof NotPublishedError) throw error;
      throw createError(signal.aborted ? `timeout after ${this.options.timeoutMs} ms` : (error.code ?? error.message));
    });
  }

  private async requestFile(path: string, range: ByteRange | null, signal: AbortSignal): Promise<Buffer> {
    const url = new URL(`${this.options.baseUrl.replace(/\/$/, '')}/${path}`);
    const response = await sendRequest(url, { headers: range === null ? {} : { range: formatRange(range) }, signal });
    const status = response.statusCode;
    const expectedStatus = range === null ? 200 : 206;
    if (status !== expectedStatus) {
      // Draining an error page keeps the connection; a status of 200 is followed by the whole file.
      if (status === 200) response.destroy();
      else response.resume();
      // S3 answers 403 for a missing object unless the bucket is listable.
      if (status === 403 || status === 404) throw new NotPublishedError(`${path} is not published (status ${status})`);
      this.resumeTime = Math.max(this.resumeTime, parseRetryTime(response.headers['retry-after'] ?? ''));
      throw new Error(
        status === 200 ? 'the server ignores Range' : `expected status ${expectedStatus}, found ${status}`,
      );
    }
    const body = await readBody(response);
    const expectedLength = range?.length ?? body.length;
    if (body.length !== expectedLength) throw new Error(`expected ${expectedLength} bytes, found ${body.length}`);
    return body;
  }
}
