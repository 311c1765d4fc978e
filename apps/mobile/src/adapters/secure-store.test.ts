import { expect, it, vi } from 'vitest';
import { createSecureStore } from './secure-store';

function createKeychain() {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
    getGenericPassword: vi.fn(async ({ service }) => credentialsByService.get(service) ?? false),
    setGenericPassword: vi.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  };
}

it('writes, reads and deletes a token that is bound to this device', async () => {
  const keychain = createKeychain();
  const store = createSecureStore(keychain);
  await store.writeRefreshToken('token');
  expect(keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
  expect(await store.readRefreshToken()).toBe('token');
  await store.deleteRefreshToken();
  expect(await store.readRefreshToken()).toBeNull();
});

it('rejects a failed read instead of reporting a missing token, and rejects a write that stored nothing', async () => {
  const keychain = createKeychain();
  keychain.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed'));
  keychain.setGenericPassword.mockResolvedValue(false);
  const store = createSecureStore(keychain);
  await expect(store.readRefreshToken()).rejects.toThrow('not allowed');
  await expect(store.writeRefreshToken('token')).rejects.toThrow('stored nothing');
});
