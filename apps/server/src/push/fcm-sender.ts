import { ANDROID_CHANNEL_IDS, type PushMessage } from '@pressure-log/core/alerts';
import { MINUTE_MS, type Clock } from '@pressure-log/core/time';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import { parseRetryTime } from '../http/retry-after';
import type { PushResult, PushSender } from './push-sender';

const errorBodySchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .default([]),
  }),
});

interface FcmOptions {
  serviceAccount: { project_id: string; client_email: string; private_key: string };
  clock: Clock;
  /** Sends both the OAuth request and the message. */
  fetch: typeof fetch;
  requestTimeoutMs: number;
}

function createFcmMessage(token: string, message: PushMessage, now: number): object {
  const { title, body, payload, collapseId } = message;
  const channelId = ANDROID_CHANNEL_IDS[message.isSilent ? 'silent' : 'audible'];
  return {
    token,
    notification: { title, body },
    // In the foreground the app posts the notification itself, and its library reads the text from `data` only.
    data: { ...payload, dropHpa: String(payload.dropHpa), title, body, android_channel_id: channelId },
    android: {
      priority: 'high',
      ttl: `${Math.max(0, Math.floor((message.expiresAt - now) / 1000))}s`,
      notification: { channel_id: channelId, tag: collapseId },
    },
  };
}

function classifyFailure({ status, headers, data }: gaxios.GaxiosResponse<unknown>, requestTime: number): PushResult {
  const { message = '', details = [] } = errorBodySchema.safeParse(data).data?.error ?? {};
  const reason = details.find((detail) => detail.errorCode !== undefined)?.errorCode ?? `Status${status}`;
  const identifiesToken =
    message.includes('not a valid FCM registration token') ||
    details.some((detail) => detail.fieldViolations.some(({ field }) => field === 'message.token'));
  if (reason === 'UNREGISTERED' || (status === 400 && identifiesToken)) {
    return { status: 'invalidToken', reason, invalidSince: requestTime };
  }
  if (status !== 429 && status < 500) return { status: 'rejected', reason };
  const retryTime = parseRetryTime(headers.get('retry-after') ?? '');
  const minDelayMs = Math.max(0, retryTime - Date.now()) || (status === 429 ? MINUTE_MS : 0);
  return { status: 'retryable', reason, minDelayMs };
}

export function createFcmSender({ serviceAccount, clock, fetch, requestTimeoutMs }: FcmOptions): PushSender {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { fetchImplementation: fetch, timeout: requestTimeoutMs },
  });
  const url = `https://fcm.googleapis.com/v1/projects/${serviceAccount.project_id}/messages:send`;
  return {
    async sendPush({ token }, message) {
      const requestTime = Date.now();
      const data = { message: createFcmMessage(token, message, clock.getTime()) };
      try {
        await client.request({ method: 'POST', url, data });
        return { status: 'sent' };
      } catch (error) {
        const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
        if (response === undefined) return { status: 'retryable', reason: 'NoResponse', minDelayMs: 0 };
        return classifyFailure(response, requestTime);
      }
    },
  };
}
