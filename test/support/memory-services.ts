import { loadServices } from '../../apps/mobile/src/services/services';
import { MemoryStore } from '../../dev/fakes/memory-store';

/**
 * Opens the app's services on memory stores, without a server. `device` is mutable: its `now` is the clock.
 * `adapters` adds to or replaces the adapters.
 */
export async function openMemoryServices(adapters = {}) {
  const device = { now: Date.parse('2027-01-13T17:00:00Z'), timeZone: 'America/New_York' };
  const stores = { diary: new MemoryStore(), device: new MemoryStore(), cache: new MemoryStore() };
  const services = await loadServices({
    serverUrl: 'http://server.test',
    clock: { getTime: () => device.now },
    deviceLocale: { getSettings: () => ({ languageTags: ['en'], regionCode: 'US', timeZone: device.timeZone }) },
    haptics: { playConfirmation() {} },
    network: { fetch: () => Promise.reject(new TypeError('Network request failed')) },
    secureStore: { readRefreshToken: async () => null },
    openStores: async () => stores,
    ...adapters,
  });
  return { services, stores, device, listEntries: () => services.diary.state.getState().entries };
}
