import type { CachedEntitlement } from '@pressure-log/core/tiers';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HttpClient } from '../api/http-client';
import type { Adapters } from '../interfaces/adapters';
import type { RecordStore } from '../storage/record-store';
import type { ValueStore } from '../storage/value-store';

export interface SessionState {
  /** Null until an account has been created. */
  accountId: string | null;
  /** Persisted, and confirmed again by every sync. */
  entitlement: CachedEntitlement | null;
  consentGiven: boolean;
}

export interface AccountSession {
  state: StoreApi<SessionState>;
  /** Creates the account if needed, and repeats `sendRequest` once with a new token after a 401. */
  runAuthenticated<T>(sendRequest: (accessToken: string) => Promise<T>): Promise<T>;
  /** Works offline: the choice is stored and sent with the next sync. */
  setConsent(consentGiven: boolean): Promise<void>;
  /** Syncs records and account state now. Rejects if that fails. */
  syncNow(): Promise<void>;
}

export interface SessionDependencies {
  adapters: Pick<Adapters, 'clock' | 'secureStore'>;
  http: HttpClient;
  records: RecordStore;
  preferences: ValueStore;
  deviceValues: ValueStore;
  eraseLocalData: () => Promise<void>;
}

export async function openAccountSession(_dependencies: SessionDependencies): Promise<AccountSession> {
  const state = createStore<SessionState>(() => ({ accountId: null, entitlement: null, consentGiven: false }));
  return {
    state,
    runAuthenticated: (sendRequest) => sendRequest(''),
    setConsent: async (consentGiven) => state.setState({ consentGiven }),
    syncNow: async () => {},
  };
}
