import { DAY_MS } from '@pressure-log/core/time';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createAppStoreSigner, createRenewal, createTransaction } from '../../../../test/mocks/app-store';
import { createPurchaser } from '../../../../test/support/billing';
import { startTestServer } from '../../../../test/support/server';
import { readEmailCode } from '../../../../test/support/simulated-phone';
import { subscriptionPeriods } from '../database/schema/billing';
import { createBillingAdapters } from './adapters';
import { createAppStoreVerifier } from './app-store-verifier';
import { deleteObsoletePeriods } from './tasks';

const NOW = Date.parse('2027-01-13T17:00:00Z');
const getDayInstant = (dayOffset) => NOW + dayOffset * DAY_MS;
const { signPayload, signNotification, verifierOptions } = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();
let server, purchaser, transaction;

const createAccount = () => createPurchaser(server, 'app-store');
const postNotification = async (signedPayload) =>
  (
    await server.sendRequest('POST', '/billing/app-store/notifications', {
      body: { signedPayload: await signedPayload },
    })
  ).status;
async function deliverNotification(notification) {
  expect(await postNotification(signNotification(notification))).toBe(204);
}
const createRefund = (refunded, dayOffset, status = 5) => ({
  notificationType: 'REFUND',
  status,
  transaction: { ...refunded, revocationDate: getDayInstant(dayOffset) },
  signedDate: getDayInstant(dayOffset),
});

beforeAll(async () => {
  server = await startTestServer({
    createOverrides: ({ logger }) => ({
      storeVerifiers: { 'app-store': createAppStoreVerifier(verifierOptions, logger), 'google-play': null },
    }),
  });
});
beforeEach(async () => {
  server.clock.setTime(NOW);
  purchaser = await createAccount();
  transaction = createTransaction(NOW, { appAccountToken: purchaser.accountId.toUpperCase() });
});
afterAll(() => server.close());

describe('App Store transactions', () => {
  it.each(['Production', 'Sandbox'])('grants Pro for a signed %s transaction', async (environment) => {
    expect((await purchaser.sendReceipt(signPayload({ ...transaction, environment }))).body).toEqual({ isPro: true });
    expect(await purchaser.readProExpiry()).toBe(getDayInstant(7));
  });

  const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const createUnsigned = (environment) =>
    `${encodeJson({ alg: 'none' })}.${encodeJson({ ...transaction, environment })}.`;
  it.each([
    ['another certificate chain', () => untrustedSigner.signPayload(transaction)],
    [
      'a payload that was changed after signing',
      async () =>
        (await signPayload(transaction))
          .split('.')
          .with(1, encodeJson(createTransaction(NOW)))
          .join('.'),
    ],
    ['another bundle ID', () => signPayload({ ...transaction, bundleId: 'example.other' })],
    ['another product', () => signPayload({ ...transaction, productId: 'coins' })],
    ['no expiry', () => signPayload({ ...transaction, expiresDate: undefined })],
    ['an unsigned Xcode transaction', () => createUnsigned('Xcode')],
    ['an unsigned LocalTesting transaction', () => createUnsigned('LocalTesting')],
    ['an unsigned Sandbox transaction', () => createUnsigned('Sandbox')],
    ['a receipt of the fake store', () => `fake:id:${NOW}:${getDayInstant(7)}`],
  ])('rejects %s', async (_scenario, createReceipt) => {
    expect(await purchaser.sendReceipt(createReceipt())).toMatchObject({
      status: 422,
      body: { code: 'invalid_receipt' },
    });
    expect(await purchaser.readProExpiry()).toBeNull();
  });

  it.each([
    ['refunded', createTransaction(NOW, { revocationDate: NOW })],
    ['expired', createTransaction(getDayInstant(-8))],
  ])('grants nothing for a transaction that is %s', async (_scenario, payload) => {
    expect((await purchaser.sendReceipt(signPayload(payload))).body).toEqual({ isPro: false });
  });

  it('grants nothing for a receipt from before its refund, also after the account was deleted', async () => {
    const receipt = await signPayload(transaction);
    await purchaser.sendReceipt(receipt);
    await deliverNotification(createRefund(transaction, 1));
    expect((await purchaser.sendReceipt(receipt)).body).toEqual({ isPro: false });
    await server.requestJson('DELETE', '/account', { accessToken: purchaser.accessToken });
    expect((await (await createAccount()).sendReceipt(receipt)).body).toEqual({ isPro: false });
  });
});

describe('App Store notifications', () => {
  it.each(['Production', 'Sandbox'])('grants Pro in %s before the phone has sent a receipt', async (environment) => {
    await deliverNotification({
      notificationType: 'SUBSCRIBED',
      status: 1,
      transaction: { ...transaction, environment },
      signedDate: NOW,
    });
    expect(await purchaser.readProExpiry()).toBe(getDayInstant(7));
  });

  it('rejects an untrusted or missing signature, and accepts a TEST notification', async () => {
    const notification = { notificationType: 'SUBSCRIBED', status: 1, transaction, signedDate: NOW };
    expect(await postNotification(untrustedSigner.signNotification(notification))).toBe(401);
    expect(await postNotification(undefined)).toBe(401);
    const data = { bundleId: transaction.bundleId, environment: 'Sandbox' };
    expect(await postNotification(signPayload({ notificationType: 'TEST', signedDate: NOW, data }))).toBe(204);
    expect(await purchaser.readProExpiry()).toBeNull();
  });

  it('keeps a grace period when the phone sends the expired transaction, until the store ends it', async () => {
    const failure = { transaction, gracePeriodExpiresDate: getDayInstant(13) };
    await deliverNotification({
      ...failure,
      notificationType: 'DID_FAIL_TO_RENEW',
      status: 4,
      signedDate: getDayInstant(7),
    });
    await purchaser.sendReceipt(signPayload({ ...transaction, signedDate: getDayInstant(8) }));
    expect(await purchaser.readProExpiry()).toBe(getDayInstant(13));
    await deliverNotification({ ...failure, notificationType: 'EXPIRED', status: 2, signedDate: getDayInstant(9) });
    expect(await purchaser.readProExpiry()).toBeNull();
  });

  it.each([
    { refundedPeriod: 'earlier', expectedExpiry: getDayInstant(14) },
    { refundedPeriod: 'current', expectedExpiry: null },
  ])(
    'converges in any order and with repeats when the $refundedPeriod period is refunded',
    async ({ refundedPeriod, expectedExpiry }) => {
      const deliveryOrders = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
      const property = fc.asyncProperty(deliveryOrders, async (indexes) => {
        const account = await createAccount();
        const first = createTransaction(NOW, { appAccountToken: account.accountId });
        const renewal = createRenewal(first);
        const notifications = [
          { notificationType: 'SUBSCRIBED', status: 1, transaction: first, signedDate: NOW },
          {
            notificationType: 'DID_FAIL_TO_RENEW',
            status: 4,
            transaction: first,
            signedDate: getDayInstant(7),
            gracePeriodExpiresDate: getDayInstant(23),
          },
          { notificationType: 'DID_RENEW', status: 1, transaction: renewal, signedDate: getDayInstant(8) },
          refundedPeriod === 'earlier' ? createRefund(first, 9, 1) : createRefund(renewal, 9),
        ];
        for (const index of indexes) await deliverNotification(notifications[index]);
        expect(await account.readProExpiry()).toBe(expectedExpiry);
      });
      await fc.assert(property, { seed: 6, numRuns: 6 });
    },
  );

  it('restores access when a refund is reversed', async () => {
    await deliverNotification(createRefund(transaction, 1));
    await deliverNotification({
      notificationType: 'REFUND_REVERSED',
      status: 1,
      transaction,
      signedDate: getDayInstant(2),
    });
    expect(await purchaser.readProExpiry()).toBe(getDayInstant(7));
  });
});

describe('ownership', () => {
  it('moves on restore, and does not move back with a renewal or an outdated receipt', async () => {
    const restorer = await createAccount();
    const readExpiries = () => Promise.all([purchaser.readProExpiry(), restorer.readProExpiry()]);
    await purchaser.sendReceipt(signPayload(transaction));
    await restorer.sendReceipt(signPayload(transaction), { allowsTransfer: false });
    expect(await readExpiries()).toEqual([getDayInstant(7), null]);
    await restorer.sendReceipt(signPayload(transaction));
    expect(await readExpiries()).toEqual([null, getDayInstant(7)]);
    await purchaser.sendReceipt(signPayload(createRenewal(transaction)), { allowsTransfer: false });
    await purchaser.sendReceipt(signPayload(transaction));
    expect(await readExpiries()).toEqual([null, getDayInstant(14)]);
  });

  it('moves to the account that subscribed again, also when recovery delivers the receipt', async () => {
    const { originalTransactionId } = transaction;
    await (
      await createAccount()
    ).sendReceipt(signPayload(createTransaction(getDayInstant(-30), { originalTransactionId })));
    expect((await purchaser.sendReceipt(signPayload(transaction), { allowsTransfer: false })).body).toEqual({
      isPro: true,
    });
  });

  it('leaves one owner after concurrent restores', async () => {
    const claimants = await Promise.all(Array.from({ length: 6 }, createAccount));
    const receipt = await signPayload(transaction);
    const responses = await Promise.all(claimants.map((claimant) => claimant.sendReceipt(receipt)));
    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(200));
    const expiries = await Promise.all(claimants.map((claimant) => claimant.readProExpiry()));
    expect(expiries.filter(Boolean)).toEqual([getDayInstant(7)]);
  });

  it('follows an account merge, with its later renewals', async () => {
    const survivor = await createAccount();
    const email = 'merge@pressure-log.example';
    await purchaser.sendReceipt(signPayload(transaction));
    for (const { accessToken } of [survivor, purchaser]) {
      await server.requestJson('POST', '/account/email-code', { accessToken, body: { email, language: 'en' } });
      const body = { email, code: await readEmailCode(server, email), isMergeConfirmed: true };
      await server.requestJson('PUT', '/account/email', { accessToken, body });
    }
    expect(await survivor.readProExpiry()).toBe(getDayInstant(7));
    await deliverNotification({
      notificationType: 'DID_RENEW',
      status: 1,
      transaction: createRenewal(transaction),
      signedDate: getDayInstant(7),
    });
    expect(await survivor.readProExpiry()).toBe(getDayInstant(14));
  });
});

it('deletes a period 400 days after its expiry', async () => {
  await purchaser.sendReceipt(signPayload({ ...transaction, expiresDate: getDayInstant(365) }));
  server.clock.setTime(getDayInstant(764));
  await deleteObsoletePeriods(server.dependencies);
  expect(await server.database.$count(subscriptionPeriods)).toBe(1);
  server.clock.setTime(getDayInstant(766));
  await deleteObsoletePeriods(server.dependencies);
  expect(await server.database.$count(subscriptionPeriods)).toBe(0);
});

describe('configuration', () => {
  it('answers 503 for a store without credentials, and 401 without a token', async () => {
    const { accessToken } = purchaser;
    const body = { receipt: 'token', allowsTransfer: true };
    expect((await server.sendRequest('GET', '/billing/google-play/purchaser', { accessToken })).status).toBe(503);
    expect((await server.sendRequest('POST', '/billing/google-play/purchases', { accessToken, body })).status).toBe(
      503,
    );
    expect((await server.sendRequest('POST', '/billing/google-play/notifications', { body })).status).toBe(503);
    expect((await server.sendRequest('POST', '/billing/app-store/purchases', { body })).status).toBe(401);
  });

  it('creates a verifier only from a complete and valid set of variables', () => {
    const createVerifiers = (environment) =>
      createBillingAdapters({ ...server.dependencies, environment }).storeVerifiers;
    const environment = {
      APP_STORE_BUNDLE_ID: 'example.pressurelog',
      APP_STORE_APP_ID: '1234',
      APP_STORE_ROOT_CERTIFICATE: verifierOptions.rootCertificate.toString('base64'),
    };
    expect(createVerifiers({})).toEqual({ 'app-store': null, 'google-play': null });
    expect(createVerifiers(environment)['app-store']).not.toBeNull();
    expect(() => createVerifiers({ ...environment, APP_STORE_ROOT_CERTIFICATE: 'x' })).toThrow(
      'APP_STORE_ROOT_CERTIFICATE',
    );
    expect(() => createVerifiers({ GOOGLE_PLAY_PACKAGE_NAME: 'x' })).toThrow('GOOGLE_PLAY_PRIVATE_KEY: Required');
  });
});
