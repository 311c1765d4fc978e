import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { replaceDatabaseName } from '../../../../dev/server/database';
import { startTestServer } from '../../../../test/support/server';

const RATE_LIMIT = 60;
const PROXY_ADDRESS = '192.0.2.200';

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT), TRUSTED_PROXIES: `2001:db8::/32, ${PROXY_ADDRESS}` },
  });
});
afterAll(() => server.close());

async function collectStatuses(requestCount, createRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await server.app.inject({ method: 'POST', ...createRequest(index) })).statusCode);
  }
  return statuses;
}

describe('rate limits', () => {
  it('counts failed authentications, and exempts the health and dev routes', async () => {
    const remoteAddress = '192.0.2.1';
    expect(await collectStatuses(RATE_LIMIT, () => ({ url: '/sync', remoteAddress }))).toEqual(
      Array(RATE_LIMIT).fill(401),
    );
    const response = await server.app.inject({ url: '/openapi.json', remoteAddress });
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    for (const url of ['/health', '/ready', '/dev/clock'])
      expect((await server.app.inject({ url, remoteAddress })).statusCode).toBe(200);
  });

  it.each([
    { peer: 'an untrusted peer', remoteAddress: '192.0.2.2', expected: [200, 200, 429] },
    { peer: 'each client of a trusted proxy', remoteAddress: PROXY_ADDRESS, expected: [200, 200, 200] },
  ])('gives $peer a thirtieth of the limit for account creation', async ({ remoteAddress, expected }) => {
    const statuses = await collectStatuses(3, (index) => ({
      url: '/auth/anonymous',
      remoteAddress,
      headers: { 'x-forwarded-for': `198.51.100.${index}` },
    }));
    expect(statuses).toEqual(expected);
  });
});

it('answers an unknown route in the error format, with security headers', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'route_not_found' },
    headers: { 'x-content-type-options': 'nosniff', 'strict-transport-security': expect.stringContaining('max-age') },
  });
});

it('names the invalid field of a request', async () => {
  const { status, body } = await server.sendRequest('POST', '/auth/refresh', { body: { refreshToken: 7 } });
  expect([status, body.message]).toEqual([400, expect.stringContaining('refreshToken')]);
});

it.each([
  { path: '/dev/jobs', expected: 200 },
  { path: '/auth/refresh', expected: 400 },
])('treats an empty JSON body of POST $path as absent', async ({ path, expected }) => {
  const { status } = await server.sendRequest('POST', path, { headers: { 'content-type': 'application/json' } });
  expect(status).toBe(expected);
});

it('logs route patterns without queries, headers or bodies', async () => {
  await server.sendRequest('GET', '/weather/pressure?lat=35.75&lon=139.75', { accessToken: 'private-token' });
  await server.sendRequest('GET', '/private-path?lat=35.75');
  await server.sendRequest('POST', '/auth/refresh', {
    body: '{"private-body',
    headers: { 'content-type': 'application/json' },
  });
  const log = server.logLines.join('');
  expect(log).toContain('"route":"/weather/pressure"');
  expect(log).toContain('"errorCode":"route_not_found"');
  expect(log).not.toMatch(/35\.75|private-/);
});

it('answers 503 while the database refuses connections, and recovers', async () => {
  const { accessToken } = await server.createAccount();
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  const admin = new pg.Client(replaceDatabaseName(server.databaseUrl, 'postgres'));
  await admin.connect();
  const sendRequests = () =>
    Promise.all([server.sendRequest('GET', '/ready'), server.sendRequest('POST', '/sync', { accessToken, body: {} })]);
  try {
    await admin.query(`alter database ${databaseName} allow_connections false`);
    await admin.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      databaseName,
    ]);
    const expected = { status: 503, body: { code: 'service_unavailable' }, headers: { 'retry-after': '5' } };
    expect(await sendRequests()).toMatchObject([expected, expected]);
  } finally {
    await admin.query(`alter database ${databaseName} allow_connections true`);
    await admin.end();
  }
  expect(await sendRequests()).toMatchObject([{ status: 200 }, { status: 200 }]);
});
