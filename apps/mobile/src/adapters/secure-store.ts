import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../interfaces/secure-store';

const SERVICE = 'pressure-log.refresh-token';

export function createSecureStore(): SecureStore {
  return {
    async readRefreshToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },
    async writeRefreshToken(refreshToken) {
      const result = await setGenericPassword('refreshToken', refreshToken, {
        service: SERVICE,
        // Background refresh reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) throw new Error(`setGenericPassword stored nothing for service ${SERVICE}`);
    },
    async deleteRefreshToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
