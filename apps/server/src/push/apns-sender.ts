import apn from '@parse/node-apn';
import type { PushMessage } from '@pressure-log/core/alerts';
import { MINUTE_MS } from '@pressure-log/core/time';
import type { PushResult, PushSender } from './push-sender';

/** Apple specifies this delay after a 5xx status. */
const SERVER_ERROR_DELAY_MS = 15 * MINUTE_MS;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];

interface ApnsOptions extends apn.ProviderOptions {
  bundleId: string;
  token: apn.ProviderToken;
  production: boolean;
  requestTimeout: number;
}

function createNotification(message: PushMessage, bundleId: string): apn.Notification {
  const notification = new apn.Notification();
  notification.topic = bundleId;
  notification.pushType = 'alert';
  notification.collapseId = message.collapseId;
  notification.expiry = Math.floor(message.expiresAt / 1000);
  notification.rawPayload = {
    ...message.payload,
    aps: {
      alert: { title: message.title, body: message.body },
      ...(message.isSilent ? { 'interruption-level': 'passive' } : { sound: 'default' }),
    },
  };
  return notification;
}

function classifyFailure({ status, response }: apn.ResponseFailure, requestTime: number): PushResult {
  // The library omits `response` for a timeout, a connection error, status 500 and ExpiredProviderToken.
  const reason = response?.reason ?? (status === undefined ? 'NoResponse' : `Status${status}`);
  if (status === 410 || INVALID_TOKEN_REASONS.includes(reason)) {
    return { status: 'invalidToken', reason, invalidSince: Number(response?.timestamp ?? requestTime) };
  }
  if (status === 429) return { status: 'retryable', reason, minDelayMs: MINUTE_MS };
  if (status !== undefined && status >= 500) return { status: 'retryable', reason, minDelayMs: SERVER_ERROR_DELAY_MS };
  if (response === undefined || reason === 'IdleTimeout') return { status: 'retryable', reason, minDelayMs: 0 };
  return { status: 'rejected', reason };
}

/** Create one per process: each instance signs a provider token, and Apple limits how often that may change. */
export function createApnsSender({ bundleId, ...providerOptions }: ApnsOptions): PushSender {
  // The library's own retries have no delay, and would multiply those of the outbox.
  const provider = new apn.Provider({ ...providerOptions, connectionRetryLimit: 0 });
  return {
    async sendPush({ token }, message) {
      const requestTime = Date.now();
      const [failure] = (await provider.send(createNotification(message, bundleId), token)).failed;
      return failure === undefined ? { status: 'sent' } : classifyFailure(failure, requestTime);
    },
    close: () => provider.shutdown(),
  };
}
