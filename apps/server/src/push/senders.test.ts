import { jwtVerify } from 'jose';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startApnsServer } from '../../../../test/mocks/apns-server';
import { createFcmError, startFcmServer } from '../../../../test/mocks/fcm-server';
import { createApnsSender } from './apns-sender';
import { createPushSenders } from './create-push-senders';
import { createFcmSender } from './fcm-sender';

const NOW = Date.parse('2027-01-14T01:00:00Z');
const clock = { getTime: () => NOW };
const device = { token: 'a1b2c3' };
const payload = { kind: 'evening', locationId: 'location', dropDate: '2027-01-14', dropHpa: 6.2 };
const text = { title: '明日の気圧低下', body: 'Body' };
const message = { ...text, payload, isSilent: false, collapseId: 'collapse', expiresAt: NOW + 3_600_000 };

const [apns, fcm] = await Promise.all([startApnsServer(), startFcmServer()]);
afterAll(() => Promise.all([apns.close(), fcm.close()]));

describe('APNs sender', () => {
  const sender = createApnsSender(apns.senderOptions);
  beforeEach(() => void (apns.requests = []));
  afterAll(() => sender.close());

  it('sends the payload with a signed provider token, an expiry and a collapse ID', async () => {
    expect(await sender.sendPush(device, message)).toEqual({ status: 'sent' });
    const [{ headers, body }] = apns.requests;
    expect(body).toEqual({ ...payload, aps: { alert: text, sound: 'default' } });
    expect(headers).toMatchObject({
      ':method': 'POST',
      ':path': '/3/device/a1b2c3',
      'apns-topic': 'example.pressurelog',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'collapse',
      'apns-expiration': String(NOW / 1000 + 3600),
    });
    const token = await jwtVerify(headers.authorization.replace('bearer ', ''), apns.providerPublicKey);
    expect(token).toMatchObject({ protectedHeader: { kid: 'KEY1234567' }, payload: { iss: 'TEAM123456' } });
  });

  it('sends a silent message as passive, without a sound', async () => {
    await sender.sendPush(device, { ...message, isSilent: true });
    expect(apns.requests[0].body.aps).toEqual({ alert: text, 'interruption-level': 'passive' });
  });

  const rejected = { status: 'rejected' };
  it.each(
    [
      [410, 'Unregistered ExpiredToken', { status: 'invalidToken', invalidSince: 1234 }],
      [400, 'BadDeviceToken DeviceTokenNotForTopic', { status: 'invalidToken' }],
      [400, 'BadCollapseId BadExpirationDate BadMessageId BadPriority BadTopic MissingTopic', rejected],
      [400, 'TopicDisallowed InvalidPushType DuplicateHeaders MissingDeviceToken PayloadEmpty', rejected],
      [404, 'BadPath', rejected],
      [405, 'MethodNotAllowed', rejected],
      [413, 'PayloadTooLarge', rejected],
      [403, 'InvalidProviderToken MissingProviderToken BadEnvironmentKeyIdInToken UnrelatedKeyIdInToken', rejected],
      [403, 'Forbidden BadCertificate BadCertificateEnvironment', rejected],
      [403, 'ExpiredProviderToken', { status: 'retryable', minDelayMs: 0 }],
      [400, 'IdleTimeout', { status: 'retryable', minDelayMs: 0 }],
      [429, 'TooManyRequests TooManyProviderTokenUpdates', { status: 'retryable', minDelayMs: 60_000 }],
      [500, 'InternalServerError', { status: 'retryable', minDelayMs: 900_000 }],
      [503, 'ServiceUnavailable Shutdown', { status: 'retryable', minDelayMs: 900_000 }],
    ].flatMap(([status, reasons, expected]) => reasons.split(' ').map((reason) => ({ status, reason, expected }))),
  )('maps $status $reason to $expected.status after one request', async ({ status, reason, expected }) => {
    apns.getReply = () => ({ status, body: { reason, timestamp: status === 410 ? 1234 : undefined } });
    expect(await sender.sendPush(device, message)).toMatchObject(expected);
    expect(apns.requests).toHaveLength(1);
  });

  it('maps a timeout to retryable', async () => {
    apns.getReply = () => null;
    const shortTimeoutSender = createApnsSender({ ...apns.senderOptions, requestTimeout: 200 });
    onTestFinished(() => shortTimeoutSender.close());
    expect(await shortTimeoutSender.sendPush(device, message)).toMatchObject({ status: 'retryable' });
  });

  it('maps a refused connection to retryable', async () => {
    const stoppedServer = await startApnsServer();
    await stoppedServer.close();
    const disconnectedSender = createApnsSender(stoppedServer.senderOptions);
    onTestFinished(() => disconnectedSender.close());
    expect(await disconnectedSender.sendPush(device, message)).toMatchObject({ status: 'retryable' });
  });
});

describe('FCM sender', () => {
  const sender = createFcmSender({ ...fcm.senderOptions, clock });
  beforeEach(() => void (fcm.messages = []));

  it.each([
    [false, 'pressure_alerts'],
    [true, 'pressure_alerts_silent'],
  ])('sends a message with isSilent %s on channel %s', async (isSilent, channelId) => {
    expect(await sender.sendPush(device, { ...message, isSilent })).toEqual({ status: 'sent' });
    expect(fcm.messages).toEqual([
      {
        token: 'a1b2c3',
        notification: text,
        data: { ...payload, ...text, dropHpa: '6.2', android_channel_id: channelId },
        android: { priority: 'high', ttl: '3600s', notification: { channel_id: channelId, tag: 'collapse' } },
      },
    ]);
  });

  const malformedTokenMessage = 'The registration token is not a valid FCM registration token';
  it.each([
    [404, 'UNREGISTERED', {}, { status: 'invalidToken' }],
    [404, undefined, {}, { status: 'rejected' }],
    [400, 'INVALID_ARGUMENT', { field: 'message.token' }, { status: 'invalidToken' }],
    [400, 'INVALID_ARGUMENT', { message: malformedTokenMessage }, { status: 'invalidToken' }],
    [400, 'INVALID_ARGUMENT', { field: 'message.android.ttl' }, { status: 'rejected' }],
    [403, 'SENDER_ID_MISMATCH', {}, { status: 'rejected', reason: 'SENDER_ID_MISMATCH' }],
    [401, 'THIRD_PARTY_AUTH_ERROR', {}, { status: 'rejected' }],
    [429, 'QUOTA_EXCEEDED', {}, { status: 'retryable', minDelayMs: 60_000 }],
    [429, 'QUOTA_EXCEEDED', { headers: { 'retry-after': '300' } }, { status: 'retryable', minDelayMs: 300_000 }],
    [503, 'UNAVAILABLE', { headers: { 'retry-after': '45' } }, { status: 'retryable', minDelayMs: 45_000 }],
    [500, 'INTERNAL', {}, { status: 'retryable', minDelayMs: 0 }],
  ])('maps %i %s %j to %j after one request', async (status, errorCode, options, expected) => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => vi.useRealTimers());
    fcm.getReply = () => createFcmError(status, errorCode, options);
    expect(await sender.sendPush(device, message)).toMatchObject(expected);
    expect(fcm.messages).toHaveLength(1);
  });

  it('maps a timeout to retryable', async () => {
    fcm.getReply = () => null;
    const shortTimeoutSender = createFcmSender({ ...fcm.senderOptions, clock, requestTimeoutMs: 300 });
    expect(await shortTimeoutSender.sendPush(device, message)).toMatchObject({ status: 'retryable' });
  });
});

describe('createPushSenders', () => {
  it('names each provider without credentials once, and creates no sender for it', () => {
    const logger = { warn: vi.fn() };
    expect(createPushSenders({ environment: {}, clock, logger })).toEqual({ ios: null, android: null });
    expect(logger.warn.mock.calls).toEqual([[expect.stringContaining('APNs')], [expect.stringContaining('FCM')]]);
  });

  it('names the missing and malformed variables of a partial configuration', () => {
    const environment = { APNS_PRIVATE_KEY: 'not a key', APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM' };
    expect(() => createPushSenders({ environment, clock })).toThrow(/APNS_PRIVATE_KEY.*APNS_BUNDLE_ID/);
  });

  it('accepts a key with escaped line breaks', () => {
    const { project_id, client_email, private_key } = fcm.senderOptions.serviceAccount;
    const environment = {
      FCM_PROJECT_ID: project_id,
      FCM_CLIENT_EMAIL: client_email,
      FCM_PRIVATE_KEY: private_key.replaceAll('\n', '\\n'),
    };
    expect(createPushSenders({ environment, clock, logger: { warn() {} } }).android).not.toBeNull();
  });
});
