import type * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../interfaces/secure-store';

const SERVICE = 'pressure-log.refresh-token';

export function createSecureStore(keychain: typeof Keychain): SecureStore {
  return {
    async readRefreshToken() {
      const credentials = await keychain.getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },
    async writeRefreshToken(refreshToken) {
      const result = await keychain.setGenericPassword('refreshToken', refreshToken, {
        service: SERVICE,
        // Background refresh reads the token while the phone is locked.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) throw new Error(`setGenericPassword stored nothing for service ${SERVICE}`);
    },
    async deleteRefreshToken() {
      await keychain.resetGenericPassword({ service: SERVICE });
    },
  };
}
