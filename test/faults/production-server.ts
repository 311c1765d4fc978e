import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { startWeatherMirror } from '../mocks/weather-mirror';

/** The memory that docs/operations.md asks for. An allocation beyond it fails, which terminates the process. */
const MEMORY_CAP_BYTES = 2 * 1024 ** 3;
/** Above the server's pool, lock and SMTP timeouts in sequence, so only a request without a bound reaches it. */
const REQUEST_TIMEOUT_MS = 20_000;

/** Runs the production build under a memory cap until the test ends. Its weather mirror is empty by default. */
export async function spawnServer(databaseUrl, { environment = {}, mirror = undefined } = {}) {
  if (mirror === undefined) {
    mirror = await startWeatherMirror(() => null);
    onTestFinished(mirror.close);
  }
  const command = [process.execPath, '--import', './test/faults/redirect-fetch.js', 'apps/server/dist/main.js'];
  const child = spawn('prlimit', [`--data=${MEMORY_CAP_BYTES}`, '--core=0', ...command], {
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      JWT_SECRET: 'fault-test-secret-of-32-characters',
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
      RATE_LIMIT_PER_MINUTE: '1000000',
      WEATHER_HISTORY_DAYS: '0',
      ...environment,
      GFS_BASE_URL: mirror.url,
      ECMWF_BASE_URL: mirror.url,
    },
  });
  const exited = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => ({ code, stderr }));
  function stop(signal) {
    child.kill(signal);
    return exited;
  }
  onTestFinished(() => stop('SIGKILL'));
  return { exited, stop, logReader: createInterface(child.stdout) };
}

export async function startServer(databaseUrl, options = {}) {
  const { exited, stop, logReader } = await spawnServer(databaseUrl, options);
  const logMessages = [];
  await new Promise((resolve, reject) => {
    exited.then(({ stderr }) => reject(new Error(`The server exited: ${stderr}`)));
    logReader.on('line', (line) => {
      logMessages.push(JSON.parse(line).msg);
      if (logMessages.at(-1) === 'Server started') resolve();
    });
  });
  const [url, metricsUrl] = logMessages.flatMap((message) => message.match(/(?<=listening at )\S+/) ?? []);

  /** Resolves to `{ status, body }`. A Buffer is sent as it is. */
  async function sendRequest(method, path, { body, accessToken, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    url,
    metricsUrl,
    logMessages,
    stop,
    sendRequest,
    readMetrics: async () => (await fetch(metricsUrl)).text(),
    /** The account has consented to storing entries. */
    async createAccount() {
      const { body: account } = await sendRequest('POST', '/auth/anonymous');
      const body = { consentGiven: true, consentChangedAt: 1 };
      await sendRequest('PUT', '/account/consent', { accessToken: account.accessToken, body });
      return account;
    },
  };
}
