/** The keychain or keystore. It is bound to this device, and on iOS it survives a reinstall. */
export interface SecureStore {
  /** Resolves to null only if no token is stored. Rejects if the store is locked or unavailable. */
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  deleteRefreshToken(): Promise<void>;
}
