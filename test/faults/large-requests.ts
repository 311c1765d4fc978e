import { request } from 'node:http';
import { Readable } from 'node:stream';
import { expect, onTestFinished } from 'vitest';
import { startPostgresCluster } from './postgres-cluster';
import { startServer } from './production-server';

export const PLACEHOLDER = 'PLACEHOLDER';

export async function startProSession() {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.close);
  const server = await startServer(cluster.url);
  const { accountId, accessToken } = await server.createAccount();
  await cluster.queryRows("update accounts set pro_expires_at = now() + '1 day' where id = $1", [accountId]);

  /** Sends only the headers. `result` resolves to the status, or to the error code of the upload. */
  function startUpload(path, extraHeaders = {}) {
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json', ...extraHeaders };
    const upload = request(server.url + path, { method: 'POST', headers });
    upload.flushHeaders();
    const result = new Promise((resolve) => {
      upload.on('response', ({ statusCode }) => resolve(statusCode)).on('error', ({ code }) => resolve(code));
    });
    return { upload, result: result.finally(() => upload.destroy()) };
  }

  return {
    startUpload,
    cluster,
    server,
    postBody: (path, body) => server.sendRequest('POST', path, { accessToken, body, timeoutMs: 100_000 }),
    /** Streams up to 4 GB without a Content-Length. */
    postHugeBody(path) {
      const { upload, result } = startUpload(path);
      Readable.from(Array(65_536).fill(Buffer.alloc(65_536, ' '))).pipe(upload);
      return result;
    },
  };
}

export function padJson(value, byteCount) {
  const body = Buffer.alloc(byteCount, ' ');
  body.write(JSON.stringify(value));
  return body;
}

/** Replaces the placeholder in `value` with an array that repeats `itemJson` until the body has `byteCount` bytes. */
export function fillJsonArray(value, itemJson, byteCount) {
  const json = JSON.stringify(value);
  const itemCount = Math.floor((byteCount - Buffer.byteLength(json)) / (Buffer.byteLength(itemJson) + 1));
  return Buffer.from(json.replace(`"${PLACEHOLDER}"`, `[${`${itemJson},`.repeat(itemCount - 1)}${itemJson}]`));
}

/** The server closes the connection after its 413, which a client that is still writing can see first. */
export const expectRefusedUpload = (result) => expect([413, 'EPIPE', 'ECONNRESET']).toContain(result);
