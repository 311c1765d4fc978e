import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@pressure-log/core/billing';
import { DAY_MS, MINUTE_MS } from '@pressure-log/core/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startGooglePlayServer } from '../../../../test/mocks/google-play-server';
import { createPurchaser } from '../../../../test/support/billing';
import { startTestServer } from '../../../../test/support/server';
import { createGooglePlayVerifier } from './google-play-verifier';

const NOW = Date.parse('2027-01-13T17:00:00Z');
const EXPIRY = NOW + 7 * DAY_MS;
let server, play, purchaser, token;

function setSubscription(
  purchaseToken,
  { state = 'ACTIVE', expiry = EXPIRY, productId = PRODUCT_IDS.weekly, ...fields } = {},
) {
  play.subscriptions.set(purchaseToken, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId, expiryTime: new Date(expiry).toISOString() }],
    ...fields,
  });
}
const isAcknowledged = (purchaseToken) =>
  play.subscriptions.get(purchaseToken).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

async function postNotification(fields, pushToken = play.signPushToken()) {
  const data = btoa(JSON.stringify({ packageName: play.verifierOptions.packageName, ...fields }));
  const headers = { authorization: `Bearer ${await pushToken}` };
  return (
    await server.sendRequest('POST', '/billing/google-play/notifications', { body: { message: { data } }, headers })
  ).status;
}
async function notifyChange(purchaseToken) {
  expect(await postNotification({ subscriptionNotification: { notificationType: 2, purchaseToken } })).toBe(204);
}

beforeAll(async () => {
  play = await startGooglePlayServer();
  server = await startTestServer({
    createOverrides: (context) => ({
      storeVerifiers: { 'app-store': null, 'google-play': createGooglePlayVerifier(play.verifierOptions, context) },
    }),
  });
});
beforeEach(async () => {
  server.clock.setTime(NOW);
  purchaser = await createPurchaser(server, 'google-play');
  token = `abc.AO-J1_${randomUUID()}`;
  setSubscription(token);
});
afterAll(() => Promise.all([server.close(), play.close()]));

describe('Google Play purchase tokens', () => {
  it.each([
    [{ state: 'ACTIVE' }, true],
    [{ state: 'IN_GRACE_PERIOD' }, true],
    [{ state: 'CANCELED' }, true],
    [{ state: 'ACTIVE', expiry: NOW - 1 }, false],
    [{ state: 'PENDING' }, false],
    [{ state: 'ON_HOLD' }, false],
    [{ state: 'PAUSED' }, false],
    [{ state: 'EXPIRED' }, false],
  ])('answers %j with isPro %s', async (fields, isPro) => {
    setSubscription(token, fields);
    expect((await purchaser.sendReceipt(token)).body).toEqual({ isPro });
  });

  it('rejects an unknown token, a malformed token and another product', async () => {
    expect((await purchaser.sendReceipt('unknown')).status).toBe(422);
    expect((await purchaser.sendReceipt(`${token}?alias`)).status).toBe(422);
    setSubscription(token, { productId: 'coins' });
    expect((await purchaser.sendReceipt(token)).status).toBe(422);
    expect(await purchaser.readProExpiry()).toBeNull();
  });

  it('keeps Pro and logs no token while Play refuses the request, and ends Pro on status 410', async () => {
    await purchaser.sendReceipt(token);
    play.subscriptions.set(token, 403);
    expect(await purchaser.sendReceipt(token)).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
    expect(await postNotification({ subscriptionNotification: { purchaseToken: token } })).toBe(503);
    expect(await purchaser.readProExpiry()).toBe(EXPIRY);
    expect(server.logLines.join('')).not.toContain(token);
    play.subscriptions.set(token, 410);
    expect((await purchaser.sendReceipt(token)).body).toEqual({ isPro: false });
  });
});

describe('Google Play notifications', () => {
  it('applies a renewal and a refund, and a late renewal notification changes nothing', async () => {
    await purchaser.sendReceipt(token);
    setSubscription(token, { expiry: EXPIRY + 7 * DAY_MS });
    await notifyChange(token);
    expect(await purchaser.readProExpiry()).toBe(EXPIRY + 7 * DAY_MS);
    setSubscription(token, { state: 'EXPIRED' });
    expect(await postNotification({ voidedPurchaseNotification: { purchaseToken: token } })).toBe(204);
    expect(await purchaser.readProExpiry()).toBeNull();
    await notifyChange(token);
    expect(await purchaser.readProExpiry()).toBeNull();
  });

  it.each([
    ['no token', () => ''],
    ['another key', () => play.signPushToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey)],
    ['another audience', () => play.signPushToken({ aud: 'other' })],
    ['another service account', () => play.signPushToken({ email: 'other@pressure-log.example' })],
    ['an unverified email', () => play.signPushToken({ email_verified: false })],
  ])('rejects a push with %s', async (_scenario, createPushToken) => {
    expect(await postNotification({ subscriptionNotification: { purchaseToken: token } }, createPushToken())).toBe(401);
  });

  it('acknowledges a purchase only once an account owns it, and ignores other packages', async () => {
    await notifyChange(token);
    setSubscription('deleted-account', { externalAccountIdentifiers: { obfuscatedExternalAccountId: randomUUID() } });
    await notifyChange('deleted-account');
    expect([isAcknowledged(token), isAcknowledged('deleted-account')]).toEqual([false, false]);

    setSubscription(token, { externalAccountIdentifiers: { obfuscatedExternalAccountId: purchaser.accountId } });
    expect(await postNotification({ testNotification: {} })).toBe(204);
    expect(
      await postNotification({ packageName: 'example.other', subscriptionNotification: { purchaseToken: token } }),
    ).toBe(204);
    expect(await purchaser.readProExpiry()).toBeNull();
    await notifyChange(token);
    expect([isAcknowledged(token), await purchaser.readProExpiry()]).toEqual([true, EXPIRY]);
  });

  it('ends a replaced token only when its successor grants access', async () => {
    await purchaser.sendReceipt(token);
    setSubscription('successor', { state: 'PENDING_PURCHASE_CANCELED', linkedPurchaseToken: token });
    await notifyChange('successor');
    expect(await purchaser.readProExpiry()).toBe(EXPIRY);
    setSubscription('successor', { expiry: NOW + DAY_MS, linkedPurchaseToken: token });
    await notifyChange('successor');
    expect(await purchaser.readProExpiry()).toBe(NOW + DAY_MS);
    expect((await (await createPurchaser(server, 'google-play')).sendReceipt(token)).body).toEqual({ isPro: false });
  });

  it('assigns a resubscription from the Play Store to the owner of the expired token', async () => {
    setSubscription(token, { state: 'EXPIRED' });
    await purchaser.sendReceipt(token);
    setSubscription('resubscription', { outOfAppPurchaseContext: { expiredPurchaseToken: token } });
    await notifyChange('resubscription');
    expect(await purchaser.readProExpiry()).toBe(EXPIRY);
  });
});

it('finds an extension that Play did not announce, before the old expiry', async () => {
  await purchaser.sendReceipt(token);
  setSubscription(token, { expiry: EXPIRY + DAY_MS });
  server.clock.setTime(EXPIRY - 10 * MINUTE_MS);
  await server.requestJson('POST', '/dev/jobs');
  expect(await purchaser.readProExpiry()).toBe(EXPIRY + DAY_MS);
});
