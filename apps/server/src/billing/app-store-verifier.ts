import {
  Environment,
  SignedDataVerifier,
  Status,
  TransactionReason,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { isProProduct } from '@pressure-log/core/billing';
import { z } from 'zod';
import type { Logger } from '../logger';
import {
  createInvalidNotificationError,
  createInvalidReceiptError,
  createStoreUnavailableError,
  type StoreVerifier,
  type VerifiedSubscription,
} from './store-verifier';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  /** Whether to ask the OCSP responders that the certificates name. */
  checksRevocation: boolean;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });
const proTransactionSchema = z.object({
  productId: z.string().refine(isProProduct),
  originalTransactionId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
});

function toSubscription(transaction: JWSTransactionDecodedPayload): VerifiedSubscription | null {
  const { data } = proTransactionSchema.safeParse(transaction);
  if (data === undefined) return null;
  const isRenewal = transaction.transactionReason === TransactionReason.RENEWAL;
  return {
    paidPeriod: {
      subscriptionId: data.originalTransactionId,
      kind: 'paid',
      // The refund of an earlier transaction is signed later than the current one, and must not replace it.
      sequence: data.purchaseDate,
      observedAt: new Date(data.signedDate),
      expiresAt: transaction.revocationDate === undefined ? new Date(data.expiresDate) : null,
      isSandbox: transaction.environment === Environment.SANDBOX,
    },
    relatedPeriods: [],
    // A renewal still names the first purchaser after a restore has moved the subscription.
    purchaserAccountId: isRenewal ? undefined : transaction.appAccountToken?.toLowerCase(),
  };
}

async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<VerifiedSubscription | null> {
  const { data, signedDate } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (data?.signedTransactionInfo === undefined) return null;
  const subscription = toSubscription(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
  const status = z.enum(Status).safeParse(data.status).data;
  if (subscription === null || status === undefined || signedDate === undefined) return subscription;

  const paidPeriod = { ...subscription.paidPeriod, observedAt: new Date(signedDate) };
  if (status !== Status.ACTIVE) paidPeriod.expiresAt = null;
  let graceExpiresAt: Date | null = null;
  if (status === Status.BILLING_GRACE_PERIOD) {
    if (data.signedRenewalInfo === undefined) return subscription;
    const { gracePeriodExpiresDate } = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
    graceExpiresAt = gracePeriodExpiresDate === undefined ? null : new Date(gracePeriodExpiresDate);
  }
  return {
    ...subscription,
    paidPeriod,
    relatedPeriods: [{ ...paidPeriod, kind: 'grace', sequence: 0, expiresAt: graceExpiresAt }],
  };
}

export function createAppStoreVerifier(options: AppStoreOptions, logger: Logger): StoreVerifier {
  const { rootCertificate, checksRevocation, bundleId, appAppleId } = options;
  // App Review and TestFlight buy in Sandbox. The library checks no signature in the two other environments.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) => new SignedDataVerifier([rootCertificate], checksRevocation, environment, bundleId, appAppleId),
  );

  async function decodeInAnyEnvironment<T>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<T>,
    createRejection: () => Error,
  ): Promise<T> {
    const verificationStatuses: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw createStoreUnavailableError();
        verificationStatuses.push(VerificationStatus[error.status]);
      }
    }
    logger.warn({ verificationStatuses }, 'App Store payload rejected');
    throw createRejection();
  }

  return {
    async verifyReceipt(receipt) {
      const transaction = await decodeInAnyEnvironment(
        (verifier) => verifier.verifyAndDecodeTransaction(receipt),
        createInvalidReceiptError,
      );
      const subscription = toSubscription(transaction);
      if (subscription === null) throw createInvalidReceiptError();
      return subscription;
    },
    async verifyNotification({ body }) {
      const { data } = notificationBodySchema.safeParse(body);
      if (data === undefined) throw createInvalidNotificationError();
      return decodeInAnyEnvironment(
        (verifier) => decodeNotification(verifier, data.signedPayload),
        createInvalidNotificationError,
      );
    },
  };
}
