import type { SecureStore } from '../../apps/mobile/src/interfaces/secure-store';

export function createFakeSecureStore(): SecureStore {
  return {};
}
