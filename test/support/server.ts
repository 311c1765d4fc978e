import { createLogger } from '../../apps/server/src/logger';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/start-dev-server';

/** Starts the dev server on a database of its own. Call `close` in `afterAll`. */
export async function startTestServer({ environment = {}, createOverrides = undefined } = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const logLines = [];
  const server = await startDevServer({
    environment: { DATABASE_URL: databaseUrl, PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...environment },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    isScheduleEnabled: false,
    createOverrides,
  });

  /** Resolves to `{ status, headers, body }` for any status. */
  async function sendRequest(method, path, { body = undefined, accessToken = undefined, headers = {} } = {}) {
    const response = await server.app.inject({
      method,
      url: path,
      body,
      headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...headers },
    });
    const isJson = response.headers['content-type']?.includes('json') && response.body !== '';
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  /** Resolves to the body, and rejects unless the status is 2xx. */
  async function requestJson(method, path, options = {}) {
    const { status, body } = await sendRequest(method, path, options);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}\n${logLines.slice(-3).join('')}`);
    return body;
  }

  return {
    ...server,
    databaseUrl,
    database: server.dependencies.database,
    logLines,
    sendRequest,
    requestJson,
    createAccount: () => requestJson('POST', '/auth/anonymous'),
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
