import type { SecureStore } from '../../apps/mobile/src/interfaces/secure-store';

const STORAGE_KEY = 'dev-keychain';

/** Like the iOS keychain, `localStorage` is separate from the app's stores and survives their removal. */
export function createFakeSecureStore(): SecureStore {
  return {
    readRefreshToken: async () => localStorage.getItem(STORAGE_KEY),
    writeRefreshToken: async (refreshToken) => localStorage.setItem(STORAGE_KEY, refreshToken),
    deleteRefreshToken: async () => localStorage.removeItem(STORAGE_KEY),
  };
}
