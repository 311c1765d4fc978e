import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { parseEnvironment } from '../config';
import type { AdapterContext } from '../feature';
import { createApnsSender } from './apns-sender';
import { createFcmSender } from './fcm-sender';
import type { PushSenders } from './push-sender';

const REQUEST_TIMEOUT_MS = 10_000;

/** Accepts a PEM key whose line breaks are real or written as `\n`, as in a service account file. */
function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<string> {
  return z
    .string()
    .transform((text) => text.replaceAll('\\n', '\n'))
    .refine((pem) => {
      try {
        return createPrivateKey(pem).asymmetricKeyType === keyType;
      } catch {
        return false;
      }
    }, `Expected an ${keyType.toUpperCase()} private key in PEM format`);
}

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

/** A provider is off when none of its variables is set. A partial set of them is a startup error. */
export function createPushSenders({ environment, clock, logger }: AdapterContext): PushSenders {
  function readProviderConfig<TSchema extends z.ZodObject>(name: string, schema: TSchema): z.infer<TSchema> | null {
    if (Object.keys(schema.shape).some((variable) => environment[variable])) {
      return parseEnvironment(schema, environment) as z.infer<TSchema>;
    }
    logger.warn(`${name} has no credentials, so its devices cannot register or receive alerts`);
    return null;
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
