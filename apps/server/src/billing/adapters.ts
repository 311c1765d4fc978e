import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { createPrivateKeySchema, parseOptionalEnvironment } from '../config';
import type { AdapterContext } from '../feature';
import { createAppStoreVerifier } from './app-store-verifier';
import { createGooglePlayVerifier } from './google-play-verifier';
import type { StoreVerifier, StoreVerifiers } from './store-verifier';

export interface BillingDependencies {
  storeVerifiers: StoreVerifiers;
}

const appStoreEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, 'Expected a number').transform(Number),
  APP_STORE_ROOT_CERTIFICATE: z.string().transform((text, context) => {
    try {
      return new X509Certificate(Buffer.from(text, 'base64')).raw;
    } catch {
      context.addIssue('Expected a DER certificate in base64');
      return z.NEVER;
    }
  }),
});

const googlePlayEnvironmentSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});

function createAppStoreAdapter({ environment, logger }: AdapterContext): StoreVerifier | null {
  const variables = parseOptionalEnvironment(appStoreEnvironmentSchema, environment);
  if (variables === null) return null;
  const options = {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE,
    checksRevocation: true,
  };
  return createAppStoreVerifier(options, logger);
}

function createGooglePlayAdapter(context: AdapterContext): StoreVerifier | null {
  const variables = parseOptionalEnvironment(googlePlayEnvironmentSchema, context.environment);
  if (variables === null) return null;
  const options = {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: variables.GOOGLE_PLAY_PRIVATE_KEY,
    pushAudience: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
    pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
    fetch,
  };
  return createGooglePlayVerifier(options, context);
}

export function createBillingAdapters(context: AdapterContext): BillingDependencies {
  const storeVerifiers = {
    'app-store': createAppStoreAdapter(context),
    'google-play': createGooglePlayAdapter(context),
  };
  for (const [store, verifier] of Object.entries(storeVerifiers)) {
    if (verifier === null) context.logger.warn(`The store ${store} has no credentials, so its routes answer 503`);
  }
  return { storeVerifiers };
}
