import { z } from 'zod';
import { createPrivateKeySchema, parseOptionalEnvironment } from '../config';
import type { AdapterContext } from '../feature';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import type { PushSenders } from './push-sender';

const REQUEST_TIMEOUT_MS = 10_000;

const apnsEnvironmentSchema = z.object({
  APNS_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

const fcmEnvironmentSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: createPrivateKeySchema('rsa'),
});

export function createPushSenders({ environment, clock, logger }: AdapterContext): PushSenders {
  function readProviderConfig<TSchema extends z.ZodObject>(name: string, schema: TSchema): z.infer<TSchema> | null {
    const config = parseOptionalEnvironment(schema, environment);
    if (config === null) logger.warn(`${name} has no credentials, so its devices cannot register or receive alerts`);
    return config;
  }
  const apns = readProviderConfig('APNs', apnsEnvironmentSchema);
  const fcm = readProviderConfig('FCM', fcmEnvironmentSchema);
  return {
    ios:
      apns &&
      createApnsSender({
        token: { key: apns.APNS_PRIVATE_KEY, keyId: apns.APNS_KEY_ID, teamId: apns.APNS_TEAM_ID },
        bundleId: apns.APNS_BUNDLE_ID,
        production: apns.APNS_ENVIRONMENT === 'production',
        requestTimeout: REQUEST_TIMEOUT_MS,
      }),
    android:
      fcm &&
      createFcmSender({
        serviceAccount: {
          project_id: fcm.FCM_PROJECT_ID,
          client_email: fcm.FCM_CLIENT_EMAIL,
          private_key: fcm.FCM_PRIVATE_KEY,
        },
        clock,
        fetch,
        requestTimeoutMs: REQUEST_TIMEOUT_MS,
      }),
  };
}
