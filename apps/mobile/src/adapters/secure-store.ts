import type { SecureStore } from '../interfaces/secure-store';

export function createSecureStore(): SecureStore {
  return {};
}
