import type { KeyValueStore } from '../../apps/mobile/src/interfaces/key-value-store';
import type { SecureStore } from '../../apps/mobile/src/interfaces/secure-store';

const STORAGE_KEY = 'dev-keychain';

/** Like the iOS keychain, `localStorage` is separate from the app's stores and survives their removal. */
export function createFakeSecureStore(storage: Storage | KeyValueStore = localStorage): SecureStore {
  return {
    readRefreshToken: async () => storage.getItem(STORAGE_KEY),
    writeRefreshToken: async (refreshToken) => storage.setItem(STORAGE_KEY, refreshToken),
    deleteRefreshToken: async () => storage.removeItem(STORAGE_KEY),
  };
}
