import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startApnsServer } from '../../../../test/mocks/apns-server';
import { createFcmError, startFcmServer } from '../../../../test/mocks/fcm-server';
import { advanceOutboxTime, createHourlyPressure, createSubscriber, runJobsAt } from '../../../../test/support/alerts';
import { startTestServer } from '../../../../test/support/server';
import { accounts } from '../database/schema/accounts';
import { deviceTokens } from '../database/schema/push';
import { locations } from '../database/schema/records';
import { createApnsSender } from '../push/apns-sender';
import { createFcmSender } from '../push/fcm-sender';

const TOKYO = { lat: 35.75, lon: 139.75, timeZone: 'Asia/Tokyo' };
const EVENING = '2027-01-13T20:00+09:00';

const [apns, fcm] = await Promise.all([startApnsServer(), startFcmServer()]);
const server = await startTestServer({
  createOverrides: ({ clock }) => ({
    pushSenders: {
      ios: createApnsSender(apns.senderOptions),
      android: createFcmSender({ ...fcm.senderOptions, clock }),
    },
  }),
});
const hourly = createHourlyPressure({ '2027-01-14T09:00+09:00': 6 });
await server.requestJson('PUT', '/dev/pressure', { body: { ...TOKYO, hourly } });
afterAll(async () => {
  await server.close();
  await Promise.all([apns.close(), fcm.close()]);
});

const createAccount = (platform) => createSubscriber(server, { locations: [TOKYO], platform });
const countTokens = ({ accountId }) => server.database.$count(deviceTokens, eq(deviceTokens.accountId, accountId));

async function runJobsAfter(seconds, now = EVENING) {
  await advanceOutboxTime(server, seconds);
  await runJobsAt(server, now);
}

beforeEach(async () => {
  await server.database.delete(accounts);
  server.metricsRegistry.resetMetrics();
  Object.assign(apns, { requests: [], getReply: () => ({ status: 200 }) });
  Object.assign(fcm, { messages: [], getReply: () => createFcmError(503, 'UNAVAILABLE') });
});

describe('delivery', () => {
  it('retries a failing device three times, and does not repeat the push to the other', async () => {
    const account = await createAccount('android');
    await account.registerDevice({ platform: 'ios', token: 'abc123' });
    for (let passIndex = 0; passIndex < 6; passIndex++) await runJobsAfter(600);
    expect(fcm.messages).toHaveLength(4);
    expect(apns.requests).toHaveLength(1);
    expect(await countTokens(account)).toBe(2);

    const metrics = await server.metricsRegistry.metrics();
    expect(metrics).toContain('push_failures_total{platform="android",status="retryable",reason="UNAVAILABLE"} 4');
    expect(metrics).toContain('abandoned_alerts_total{cause="retryLimit"} 1');
    expect(metrics).toContain('alert_delay_seconds_count{kind="evening"} 1');
    expect(server.logLines.join('')).not.toContain(account.token);
  });

  it('waits for Retry-After, and stops after a success', async () => {
    await createAccount('android');
    fcm.getReply = () => createFcmError(429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '900' } });
    await runJobsAt(server, EVENING);
    fcm.getReply = () => ({ status: 200, body: {} });
    await runJobsAfter(600);
    expect(fcm.messages).toHaveLength(1);
    await runJobsAfter(300);
    await runJobsAfter(3600);
    expect(fcm.messages).toHaveLength(2);
  });

  it('does not retry an alert that is over two hours late', async () => {
    await createAccount('android');
    await runJobsAt(server, EVENING);
    await runJobsAfter(7260, '2027-01-13T22:01+09:00');
    expect(fcm.messages).toHaveLength(1);
  });

  it('does not retry an alert for a cell that the phone has left', async () => {
    await createAccount('android');
    await runJobsAt(server, EVENING);
    await server.database.update(locations).set({ lat: 34.75 });
    await runJobsAfter(600);
    expect(fcm.messages).toHaveLength(1);
  });

  it.each([
    ['ios', 0, { status: 410, body: { reason: 'Unregistered', timestamp: Date.UTC(2999, 0) } }],
    ['ios', 1, { status: 410, body: { reason: 'Unregistered', timestamp: 1 } }],
    ['ios', 0, { status: 400, body: { reason: 'BadDeviceToken' } }],
    ['ios', 1, { status: 403, body: { reason: 'InvalidProviderToken' } }],
    ['android', 0, createFcmError(404, 'UNREGISTERED')],
    ['android', 1, createFcmError(403, 'SENDER_ID_MISMATCH')],
  ])('on %s keeps %i tokens and does not retry after permanent error %#', async (platform, tokenCount, reply) => {
    const account = await createAccount(platform);
    apns.getReply = fcm.getReply = () => reply;
    await runJobsAt(server, EVENING);
    await runJobsAfter(3600);
    expect(await countTokens(account)).toBe(tokenCount);
    expect([...apns.requests, ...fcm.messages]).toHaveLength(1);
  });
});

describe('PUT /device-token', () => {
  it('moves a token to the account that registered it last', async () => {
    const [first, second] = [await createAccount('ios'), await createAccount('ios')];
    await second.registerDevice({ platform: 'ios', token: first.token });
    expect([await countTokens(first), await countTokens(second)]).toEqual([0, 2]);
  });

  it('keeps the ten most recent devices', async () => {
    const account = await createAccount('ios');
    const tokens = [...'0123456789'];
    for (const token of tokens) await account.registerDevice({ platform: 'ios', token });
    expect((await server.database.select().from(deviceTokens)).map(({ token }) => token).sort()).toEqual(tokens);
  });

  it('removes the token of a phone that signs out', async () => {
    const account = await createAccount('ios');
    await server.database.update(accounts).set({ email: 'user@example.com' });
    await server.requestJson('POST', '/auth/sign-out', { body: { refreshToken: account.refreshToken } });
    expect(await countTokens(account)).toBe(0);
  });

  it('refuses a malformed token, a missing access token and a platform without credentials', async () => {
    const { accessToken } = await server.createAccount();
    const putToken = (token, options) =>
      server.sendRequest('PUT', '/device-token', { accessToken, body: { platform: 'android', token }, ...options });
    expect(await putToken('a/b')).toMatchObject({ status: 400, body: { message: expect.stringContaining('token') } });
    expect(await putToken('abc', { accessToken: undefined })).toMatchObject({ status: 401 });
    const { pushSenders } = server.dependencies;
    const { android } = pushSenders;
    pushSenders.android = null;
    expect(await putToken('abc')).toMatchObject({ status: 503 });
    pushSenders.android = android;
  });
});
