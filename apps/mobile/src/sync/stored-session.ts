import { consentSchema, type AccountState } from '@pressure-log/core/accounts';
import { idSchema, instantSchema } from '@pressure-log/core/schema';
import { syncRequestSchema } from '@pressure-log/core/sync';
import { cachedEntitlementSchema } from '@pressure-log/core/tiers';
import { z } from 'zod';
import type { StoredValue } from '../storage/value-store';

const storedSessionSchema = consentSchema.extend({
  /** Null until this diary has been connected to an account. */
  accountId: idSchema.nullable(),
  email: z.string().nullable(),
  /** The last linked address. It outlives `email` when the phone loses its account, as after a device transfer. */
  lastLinkedEmail: z.string().nullable(),
  /** Confirmed again by every sync. */
  entitlement: cachedEntitlementSchema.nullable(),
  /** True until the server has received the consent choice. */
  isConsentPending: z.boolean(),
  /**
   * The keychain has reconnected a reinstalled app to an account with consent, but Onboarding's switch was left off.
   * `consentGiven` stays false, and the server's copy stays, until the user chooses.
   */
  isConsentUnconfirmed: z.boolean(),
  cursor: syncRequestSchema.shape.cursor,
  /** The end of the last complete sync since this phone's latest consent choice. */
  lastSyncedAt: instantSchema.nullable(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** It shares a store with the records, so a device backup holds a cursor together with the records that it covers. */
export const STORED_SESSION: StoredValue<StoredSession> = {
  store: 'preferences',
  key: 'session',
  schema: storedSessionSchema,
  defaultValue: {
    accountId: null,
    email: null,
    lastLinkedEmail: null,
    entitlement: null,
    consentGiven: false,
    consentChangedAt: 0,
    isConsentPending: false,
    isConsentUnconfirmed: false,
    cursor: null,
    lastSyncedAt: null,
  },
};

/** Repeating the current value is no choice: Onboarding after a reinstall must not withdraw the account's consent. */
export function chooseConsent(session: StoredSession, consentGiven: boolean, now: number): StoredSession {
  if (session.consentGiven === consentGiven && !session.isConsentUnconfirmed) return session;
  return {
    ...session,
    consentGiven,
    consentChangedAt: Math.max(now, session.consentChangedAt + 1),
    isConsentPending: true,
    isConsentUnconfirmed: false,
    lastSyncedAt: null,
  };
}

export function applyAccountState(session: StoredSession, account: AccountState, now: number): StoredSession {
  const { id: accountId, email, isPro, proExpiresAt, consentGiven, consentChangedAt } = account;
  // A server with an older choice than this phone knows has lost the newer one, which is therefore sent again.
  const isConsentPending = session.isConsentPending || consentChangedAt < session.consentChangedAt;
  const isFirstReply = session.entitlement === null;
  const isConsentUnconfirmed =
    consentGiven && !session.consentGiven && !isConsentPending && (isFirstReply || session.isConsentUnconfirmed);
  return {
    ...session,
    accountId,
    email,
    lastLinkedEmail: email ?? session.lastLinkedEmail,
    entitlement: { isPro, proExpiresAt, confirmedAt: now },
    isConsentPending,
    isConsentUnconfirmed,
    ...(!isConsentPending && !isConsentUnconfirmed && { consentGiven, consentChangedAt }),
  };
}

/** Returns the address to sign in with again, if this phone has lost its linked account. */
export function findUnlinkedEmail({ email, lastLinkedEmail }: StoredSession): string | null {
  return email === null ? lastLinkedEmail : null;
}
