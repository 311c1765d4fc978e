import {
  emailLinkResultSchema,
  type EmailCodeRequest,
  type EmailLinkRequest,
  type EmailLinkResult,
} from '@pressure-log/core/accounts';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode, type ApiRequest, type HttpClient } from '../api/http-client';
import type { Adapters } from '../interfaces/adapters';
import type { RecordStore } from '../storage/record-store';
import type { ValueStore } from '../storage/value-store';
import { isUploadAllowed } from './record-changes';
import { chooseConsent, STORED_SESSION, type StoredSession } from './stored-session';
import { SyncEngine } from './sync-engine';
import { TokenProvider } from './token-provider';

export interface SessionState extends StoredSession {
  syncStatus: 'idle' | 'syncing' | 'failed';
}

export interface AccountSession {
  state: StoreApi<SessionState>;
  /** Creates the account if needed, and repeats `sendRequest` once with a new token after a 401. */
  runAuthenticated<T>(sendRequest: (accessToken: string) => Promise<T>): Promise<T>;
  /** Works offline: the choice is stored and sent with the next sync. */
  setConsent(consentGiven: boolean): Promise<void>;
  /** Syncs records and account state, in a pass that starts after this call. Rejects if that fails. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but also sends the records that the server has refused. */
  retrySync(): Promise<void>;
  /** Calls `listener` after each change or failure that needs a sync. Returns the function that unsubscribes. */
  subscribeToSyncTriggers(listener: () => void): () => void;
  requestEmailCode(request: EmailCodeRequest): Promise<void>;
  /** The records of the linked account arrive with the next sync. */
  linkEmail(request: EmailLinkRequest): Promise<EmailLinkResult>;
  /** Erases this phone's data, synced or not. The account remains on the server. */
  signOut(): Promise<void>;
  /** Erases this phone's data only after the server has confirmed the deletion. */
  deleteAccount(): Promise<void>;
}

interface SessionDependencies {
  adapters: Pick<Adapters, 'clock' | 'secureStore'>;
  http: HttpClient;
  records: RecordStore;
  preferences: ValueStore;
  eraseLocalData: () => Promise<void>;
}

function isSyncTrigger(current: SessionState, previous: SessionState): boolean {
  return (
    (current.isConsentPending && current.consentChangedAt !== previous.consentChangedAt) ||
    (current.syncStatus === 'failed' && previous.syncStatus !== 'failed') ||
    (current.syncStatus !== 'syncing' && (current.email !== previous.email || current.accountId !== previous.accountId))
  );
}

export async function openAccountSession(dependencies: SessionDependencies): Promise<AccountSession> {
  const { adapters, http, records, preferences, eraseLocalData } = dependencies;
  const { clock, secureStore } = adapters;
  const state = createStore<SessionState>(() => ({ ...preferences.getValue(STORED_SESSION), syncStatus: 'idle' }));
  preferences.state.subscribe(() => state.setState(preferences.getValue(STORED_SESSION)));

  const tokens = new TokenProvider({ http, secureStore, preferences, handleAccountDeletion: erasePhone });
  const createEngine = (): SyncEngine => new SyncEngine({ clock, http, tokens, records, preferences });
  const runExclusively = pLimit(1);
  let engine = createEngine();
  let queuedSync: Promise<void> | null = null;

  /** The token is deleted last. An interruption in the other order would upload the data to a new account. */
  async function erasePhone(): Promise<void> {
    engine.cancelSync();
    try {
      await eraseLocalData();
      await secureStore.deleteRefreshToken();
    } finally {
      engine = createEngine();
    }
  }

  async function runSync(): Promise<void> {
    state.setState({ syncStatus: 'syncing' });
    try {
      await engine.runSync();
      state.setState({ syncStatus: 'idle' });
    } catch (error) {
      state.setState({ syncStatus: 'failed' });
      throw error;
    }
  }

  function syncNow(): Promise<void> {
    queuedSync ??= runExclusively(() => {
      queuedSync = null;
      return runSync();
    });
    return queuedSync;
  }

  function sendCommand(request: ApiRequest): Promise<void> {
    return http.sendRequest(request, async () => {});
  }

  return {
    state,
    syncNow,
    runAuthenticated: (sendRequest) => tokens.runAuthenticated(sendRequest),
    setConsent: (consentGiven) =>
      preferences.updateValue(STORED_SESSION, (session) => chooseConsent(session, consentGiven, clock.getTime())),

    retrySync() {
      engine.resetRejections();
      return syncNow();
    },

    subscribeToSyncTriggers(listener) {
      const unsubscribeFromRecords = records.subscribe((items) => {
        if (items?.some((item) => item.pendingSync && isUploadAllowed(item, state.getState()))) listener();
      });
      const unsubscribeFromState = state.subscribe((current, previous) => {
        if (isSyncTrigger(current, previous)) listener();
      });
      return () => {
        unsubscribeFromRecords();
        unsubscribeFromState();
      };
    },

    requestEmailCode: (body) =>
      tokens.runAuthenticated((accessToken) =>
        sendCommand({ method: 'POST', path: '/account/email-code', body, accessToken }),
      ),

    linkEmail: (body) =>
      runExclusively(async () => {
        // A consent choice that the server lacks was made for this account, not for the one that it may merge into.
        await runSync();
        const result = await tokens.runAuthenticated((accessToken) =>
          http.requestJson({ method: 'PUT', path: '/account/email', body, accessToken }, emailLinkResultSchema),
        );
        if (result.status === 'linked') {
          await preferences.updateValue(STORED_SESSION, (session) => ({
            ...session,
            email: body.email,
            // Confirming a merge is agreeing to the consent state that the confirmation named.
            isConsentUnconfirmed: session.isConsentUnconfirmed && !body.isMergeConfirmed,
          }));
        }
        return result;
      }),

    signOut: () =>
      runExclusively(async () => {
        const refreshToken = await secureStore.readRefreshToken();
        await tokens.discardTokens(erasePhone);
        // The only copy of the token is gone, so a revocation that fails leaves nothing usable.
        await sendCommand({ method: 'POST', path: '/auth/sign-out', body: { refreshToken } }).catch(() => {});
      }),

    deleteAccount: () =>
      runExclusively(async () => {
        try {
          await tokens.runAuthenticated((accessToken) =>
            sendCommand({ method: 'DELETE', path: '/account', accessToken }),
          );
        } catch (error) {
          if (!hasErrorCode(error, 'account_deleted')) throw error;
        }
        await tokens.discardTokens(erasePhone);
      }),
  };
}

/** Resolves to whether the sync completed. */
export function attemptSync(session: AccountSession): Promise<boolean> {
  return session.syncNow().then(
    () => true,
    () => false,
  );
}
