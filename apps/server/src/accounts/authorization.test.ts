import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { DAY_MS } from '@pressure-log/core/time';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { formatFakeReceipt } from '../../../../dev/fakes/receipt';
import { dumpAllRows } from '../../../../test/support/database-backup';
import { startTestServer } from '../../../../test/support/server';
import { createSimulatedPhone } from '../../../../test/support/simulated-phone';

const OWNER_EMAIL = 'owner@example.com';
const OWNER_RECEIPT = formatFakeReceipt({ subscriptionId: 'subscription', purchasedAt: 1, expiresAt: Date.UTC(2100) });

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /ready',
  'GET /openapi.json',
  'GET /weather/pressure',
  'GET /geocoding/search',
  'GET /geocoding/reverse',
  'POST /auth/anonymous',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /delete-account',
  'POST /delete-account',
  'POST /billing/:store/notifications',
];

/** For each authenticated route: a body with the owner's identifiers, and the status that another account gets. */
const AUTHENTICATED_ROUTES = {
  'PUT /account/consent': () => [
    200,
    { consentGiven: true, consentChangedAt: 1, accountId: owner.getState().accountId },
  ],
  'POST /sync': () => [
    200,
    {
      cursor: owner.getState().cursor,
      records: owner.records.listItems().map(({ record: { id } }) => ({ type: 'tombstone', id })),
    },
  ],
  'POST /account/email-code': () => [204, { email: OWNER_EMAIL }],
  'PUT /account/email': () => [400, { email: OWNER_EMAIL, code: '00000000', isMergeConfirmed: true }],
  'GET /alerts': () => [200],
  'PUT /device-token': () => [204, { platform: 'ios', token: 'bb'.repeat(32) }],
  'GET /billing/:store/purchaser': () => [200],
  'POST /billing/:store/purchases': () => [200, { receipt: OWNER_RECEIPT, allowsTransfer: false }],
  'POST /exports': () => [403, {}],
  'DELETE /account': () => [204],
};

let server, owner;
const registeredRoutes = [];

function collectRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && !url.startsWith('/dev/')) registeredRoutes.push(`${method} ${url}`);
  });
}

const listOwnerRows = async () => (await dumpAllRows(server)).filter((row) => row.includes(owner.getState().accountId));

beforeAll(async () => {
  subscribe('fastify.initialization', collectRoutes);
  server = await startTestServer();
  unsubscribe('fastify.initialization', collectRoutes);

  owner = await createSimulatedPhone(server);
  await owner.logEntry('owner note');
  await owner.diary.deleteRecords([await owner.logEntry('deleted')]);
  await owner.diary.updateSettings({ sensitivity: 'high' });
  await owner.diary.saveLocation({
    id: CURRENT_LOCATION_ID,
    name: 'owner location',
    cell: { lat: 51.5, lon: 0 },
    timeZone: 'UTC',
    alertsOn: true,
    followsDevice: false,
    createdAt: 1,
  });
  await owner.signIn(OWNER_EMAIL);
  await owner.session.runAuthenticated(async (accessToken) => {
    await server.requestJson('PUT', '/device-token', {
      accessToken,
      body: { platform: 'ios', token: 'aa'.repeat(32) },
    });
    await server.requestJson('POST', '/billing/app-store/purchases', {
      accessToken,
      body: { receipt: OWNER_RECEIPT, allowsTransfer: false },
    });
  });
  // The fake weather has a drop within any four days, which produces an evening alert.
  for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
    server.clock.setTime(Date.parse('2027-01-13T20:00:00Z') + dayIndex * DAY_MS);
    await server.requestJson('POST', '/dev/jobs');
  }
});
afterAll(() => server.close());

it('declares every route as public or authenticated', () => {
  expect(registeredRoutes.toSorted()).toEqual([...PUBLIC_ROUTES, ...Object.keys(AUTHENTICATED_ROUTES)].sort());
});

it.each(Object.keys(AUTHENTICATED_ROUTES))(
  '%s neither reads nor changes the data of another account',
  async (route) => {
    const [method, path] = route.replace(':store', 'app-store').split(' ');
    const [expectedStatus, body] = AUTHENTICATED_ROUTES[route]();
    const { accountId } = owner.getState();
    const sendRequest = (accessToken) =>
      server.sendRequest(method, `${path}?accountId=${accountId}`, { accessToken, body });
    const claims = decodeJwt(await owner.session.runAuthenticated(async (accessToken) => accessToken));
    const signToken = (payload, secret) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
    const invalidTokens = {
      missing: undefined,
      expired: await signToken({ ...claims, exp: claims.iat - 1 }, server.dependencies.config.jwtSecret),
      wronglySigned: await signToken(claims, 'another-secret-of-32-characters!'),
      unsigned: new UnsecuredJWT(claims).encode(),
    };
    const expectedRows = await listOwnerRows();

    for (const [name, accessToken] of Object.entries(invalidTokens)) {
      expect(await sendRequest(accessToken), name).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    }
    const response = await sendRequest((await server.createAccount()).accessToken);
    expect(response).toMatchObject({ status: expectedStatus, headers: { 'cache-control': 'no-store' } });
    expect(JSON.stringify(response.body)).not.toMatch(
      new RegExp(`owner[ @]|"isPro":true|${accountId}|${CURRENT_LOCATION_ID}`),
    );
    expect(await listOwnerRows()).toEqual(expectedRows);
  },
);

// This test must be the last, because it deletes the owner.
it('leaves the ID and email of a deleted account in no table', async () => {
  const { accountId } = owner.getState();
  const { rows: accountTables } = await server.database.$client.query(
    "select table_schema || '.' || table_name as name from information_schema.columns where column_name = 'account_id'",
  );
  const populatedTableNames = new Set((await listOwnerRows()).map((row) => row.split(' ')[0]));
  expect(populatedTableNames).toEqual(new Set(['public.accounts', ...accountTables.map(({ name }) => name)]));

  await owner.session.deleteAccount();
  const remainingRows = await dumpAllRows(server);
  expect(remainingRows.some((row) => row.startsWith('graphile_worker.'))).toBe(true);
  expect(remainingRows.filter((row) => row.includes(accountId) || row.includes(OWNER_EMAIL))).toEqual([]);
});
