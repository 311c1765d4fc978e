import { accessGrantSchema, credentialsSchema, type AccessGrant } from '@pressure-log/core/accounts';
import { ApiError, hasErrorCode, type HttpClient } from '../api/http-client';
import type { SecureStore } from '../interfaces/secure-store';
import type { ValueStore } from '../storage/value-store';
import { STORED_SESSION } from './stored-session';

interface TokenProviderDependencies {
  http: HttpClient;
  secureStore: SecureStore;
  preferences: ValueStore;
  handleAccountDeletion: () => Promise<void>;
}

/** Holds the access token in memory. Concurrent callers share one refresh or one account creation. */
export class TokenProvider {
  private accessToken: Promise<string> | null = null;

  constructor(private readonly dependencies: TokenProviderDependencies) {}

  async runAuthenticated<T>(sendRequest: (accessToken: string) => Promise<T>): Promise<T> {
    const usedToken = this.getAccessToken();
    const accessToken = await usedToken;
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      if (this.accessToken === usedToken) this.accessToken = null;
      return sendRequest(await this.getAccessToken());
    }
  }

  /** Runs `removeRefreshToken` while no token is being acquired. Requests that start meanwhile are rejected. */
  async discardTokens(removeRefreshToken: () => Promise<void>): Promise<void> {
    const removal = Promise.allSettled([this.accessToken]).then(removeRefreshToken);
    void this.cacheAccessToken(removal.then(() => Promise.reject(new Error('The session was signed out'))));
    await removal;
  }

  private getAccessToken(): Promise<string> {
    return this.accessToken ?? this.cacheAccessToken(this.acquireAccessToken());
  }

  private cacheAccessToken(accessToken: Promise<string>): Promise<string> {
    this.accessToken = accessToken;
    accessToken.catch(() => {
      if (this.accessToken === accessToken) this.accessToken = null;
    });
    return accessToken;
  }

  private async acquireAccessToken(): Promise<string> {
    const { preferences } = this.dependencies;
    const { accountId, accessToken } = (await this.refreshAccessToken()) ?? (await this.createAccount());
    if (preferences.getValue(STORED_SESSION).accountId !== accountId) {
      await preferences.updateValue(STORED_SESSION, (session) => ({ ...session, accountId, email: null }));
    }
    return accessToken;
  }

  /** Returns null if this phone needs a new account. */
  private async refreshAccessToken(): Promise<AccessGrant | null> {
    const { http, secureStore, preferences, handleAccountDeletion } = this.dependencies;
    const refreshToken = await secureStore.readRefreshToken();
    if (refreshToken === null) return null;
    try {
      return await http.requestJson(
        { method: 'POST', path: '/auth/refresh', body: { refreshToken } },
        accessGrantSchema,
      );
    } catch (error) {
      // The codes are checked, not the statuses: a 401 or 410 from a proxy must not cost the user an account.
      if (hasErrorCode(error, 'unknown_account')) return null;
      if (hasErrorCode(error, 'account_deleted')) {
        // The token survived a reinstall, and this diary has never belonged to its account.
        if (preferences.getValue(STORED_SESSION).accountId === null) return null;
        await handleAccountDeletion();
      }
      throw error;
    }
  }

  private async createAccount(): Promise<AccessGrant> {
    const { http, secureStore } = this.dependencies;
    const credentials = await http.requestJson(
      { method: 'POST', path: '/auth/anonymous', body: {} },
      credentialsSchema,
    );
    await secureStore.writeRefreshToken(credentials.refreshToken);
    return credentials;
  }
}
