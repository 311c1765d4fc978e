import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@pressure-log/core/billing';
import { DAY_MS } from '@pressure-log/core/time';
import { SignJWT } from 'jose';
import { createCertificate } from './certificate';

const BUNDLE_ID = 'example.pressurelog';
const APP_APPLE_ID = 1234;
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };
const ASN1_NULL = '0500';
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: ASN1_NULL };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: ASN1_NULL };

/** Returns the payload of a weekly subscription's first transaction. */
export function createTransaction(purchaseDate, fields = {}) {
  return {
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: PRODUCT_IDS.weekly,
    originalTransactionId: randomUUID(),
    transactionId: randomUUID(),
    transactionReason: 'PURCHASE',
    purchaseDate,
    signedDate: purchaseDate,
    expiresDate: purchaseDate + 7 * DAY_MS,
    ...fields,
  };
}

export function createRenewal({ originalTransactionId, appAccountToken, expiresDate }) {
  return createTransaction(expiresDate, { originalTransactionId, appAccountToken, transactionReason: 'RENEWAL' });
}

/** Signs payloads as the App Store does, under a generated certificate chain that names no OCSP responder. */
export function createAppStoreSigner() {
  const root = createCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate('Test Intermediate', [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION], root);
  const leaf = createCertificate('Test Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const signPayload = (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey);

  return {
    verifierOptions: {
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      rootCertificate: root.der,
      checksRevocation: false,
    },
    signPayload,
    async signNotification({ notificationType, status, transaction, signedDate, gracePeriodExpiresDate = undefined }) {
      const { bundleId, environment } = transaction;
      const data = {
        bundleId,
        environment,
        appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
        status,
        signedTransactionInfo: await signPayload({ ...transaction, signedDate }),
        signedRenewalInfo: await signPayload({ environment, signedDate, gracePeriodExpiresDate }),
      };
      return signPayload({ notificationType, notificationUUID: randomUUID(), signedDate, data });
    },
  };
}
