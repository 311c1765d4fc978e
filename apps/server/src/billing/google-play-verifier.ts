import type { Clock } from '@pressure-log/core/time';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Logger } from '../logger';
import { createExpiredPeriod, parsePlaySubscription } from './google-play-subscription';
import {
  createInvalidNotificationError,
  createInvalidReceiptError,
  createStoreUnavailableError,
  type StoreVerifier,
  type VerifiedSubscription,
} from './store-verifier';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404];
/** Play's answer for a subscription that expired more than 60 days ago. */
const EXPIRED_TOKEN_STATUS = 410;

/** A token is a segment of the request path, so it must hold no separator and must not be a dot segment. */
const purchaseTokenSchema = z.string().regex(/^[\w-][\w.-]{0,1999}$/);
const tokenHolderSchema = z.object({ purchaseToken: purchaseTokenSchema }).optional();
const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });
const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

export interface GooglePlayOptions {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  /** The `aud` and `email` claims of the Pub/Sub push subscription's OIDC token. */
  pushAudience: string;
  pushEmail: string;
  fetch: typeof fetch;
}

function parsePushBody(body: unknown): z.infer<typeof developerNotificationSchema> | null {
  try {
    const text = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
    return developerNotificationSchema.parse(JSON.parse(text));
  } catch {
    // An error status would only make Pub/Sub deliver the malformed message again.
    return null;
  }
}

export function createGooglePlayVerifier(
  options: GooglePlayOptions,
  { clock, logger }: { clock: Clock; logger: Logger },
): StoreVerifier {
  const client = new JWT({
    email: options.clientEmail,
    key: options.privateKey,
    scopes: [API_SCOPE],
    transporterOptions: { fetchImplementation: options.fetch, timeout: REQUEST_TIMEOUT_MS },
  });

  async function sendRequest(
    method: 'GET' | 'POST',
    path: string,
    expectedErrorStatuses: number[],
  ): Promise<{ status: number; data: unknown }> {
    const url = `${API_URL}/${options.packageName}/purchases/${path}`;
    const validateStatus = (status: number): boolean => status < 300 || expectedErrorStatuses.includes(status);
    try {
      return await client.request({ method, url, validateStatus });
    } catch (error) {
      // The error itself quotes the URL, which holds the purchase token.
      logger.warn({ status: (error as { status?: number }).status }, 'Google Play request failed');
      throw createStoreUnavailableError();
    }
  }

  async function fetchSubscription(purchaseToken: string): Promise<VerifiedSubscription | null> {
    const read = {
      purchaseToken,
      // Taken before the request, so that a slow reply cannot replace that of a later request.
      observedAt: new Date(clock.getTime()),
      async acknowledgeProduct(productId: string) {
        await sendRequest('POST', `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`, []);
      },
    };
    const path = `subscriptionsv2/tokens/${purchaseToken}`;
    const { status, data } = await sendRequest('GET', path, [...UNKNOWN_TOKEN_STATUSES, EXPIRED_TOKEN_STATUS]);
    if (status === EXPIRED_TOKEN_STATUS) return { paidPeriod: createExpiredPeriod(read), relatedPeriods: [] };
    return UNKNOWN_TOKEN_STATUSES.includes(status) ? null : parsePlaySubscription(data, read);
  }

  return {
    async verifyReceipt(receipt) {
      const subscription = purchaseTokenSchema.safeParse(receipt).success ? await fetchSubscription(receipt) : null;
      if (subscription === null) throw createInvalidReceiptError();
      return subscription;
    },
    async verifyNotification({ body, authorization = '' }) {
      const idToken = authorization.replace(/^Bearer /, '');
      const ticket = await client.verifyIdToken({ idToken, audience: options.pushAudience }).catch(() => null);
      const claims = ticket?.getPayload();
      // Any Google account can obtain a token for the audience, and the library does not check whose it is.
      if (claims?.email !== options.pushEmail || claims.email_verified !== true) throw createInvalidNotificationError();

      const notification = parsePushBody(body);
      if (notification?.packageName !== options.packageName) return null;
      const tokenHolder = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return tokenHolder === undefined ? null : fetchSubscription(tokenHolder.purchaseToken);
    },
  };
}
