import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { HOUR_MS } from '@pressure-log/core/time';
import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../../dev/fakes/memory-store';
import { loadServices } from '../../services/services';
import { IS_ONBOARDED } from '../../storage/preferences';
import { importWatchTaps, registerCompanionTasks } from './companion-tasks';

const NOW = Date.parse('2027-01-13T17:00:00Z');
const cell = { lat: 40.75, lon: -74 };
const tap = { id: '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b', face: 2, loggedFor: NOW - HOUR_MS, timeZone: 'Asia/Tokyo' };

/** A phone whose screens never start, and whose server answers only forecast requests. */
async function createPhone({ inboxTaps = [tap], isOnboarded = true } = {}) {
  const stores = { diary: new MemoryStore(), device: new MemoryStore(), cache: new MemoryStore() };
  const hourly = { time: ['2027-01-13T16:00', '2027-01-13T17:00'], surface_pressure: [1009.1, 1008.4] };
  const forecast = { cell, elevationMeters: 0, modelRunTime: '2027-01-13T12:00:00Z', hourly };
  const adapters = {
    serverUrl: '',
    clock: { getTime: () => NOW },
    deviceLocale: { getSettings: () => ({ languageTags: ['en'], regionCode: 'US', timeZone: 'America/New_York' }) },
    network: { fetch: async (url) => Response.json(forecast, { status: url.startsWith('/weather') ? 200 : 503 }) },
    openStores: async () => stores,
    secureStore: { readRefreshToken: async () => null },
    backgroundRefresh: { registerTask: vi.fn() },
    watchBridge: {
      listTaps: async () => inboxTaps,
      confirmTaps: vi.fn(),
      publishSnapshot: vi.fn(),
      addTapListener() {},
    },
  };
  const { diary, preferences } = await loadServices(adapters);
  await preferences.setValue(IS_ONBOARDED, isOnboarded);
  const location = { name: 'Home', cell, timeZone: 'UTC', alertsOn: true, followsDevice: true, createdAt: NOW };
  await diary.saveLocation({ id: CURRENT_LOCATION_ID, ...location });
  return { adapters, stores, diary, listEntries: () => diary.state.getState().entries, ...adapters.watchBridge };
}

it('stores a tap that arrived before the process started', async () => {
  const { adapters, confirmTaps, listEntries } = await createPhone();
  registerCompanionTasks(adapters);
  await vi.waitFor(() => expect(confirmTaps).toHaveBeenCalledWith([tap.id]));
  expect(listEntries()).toMatchObject([
    { ...tap, createdAt: tap.loggedFor, utcOffsetMinutes: 540, cell, source: 'watch' },
  ]);
});

it('confirms no tap whose entry could not be written', async () => {
  const { adapters, stores, confirmTaps } = await createPhone();
  stores.diary.setMany = () => Promise.reject(new Error('ENOSPC'));
  await expect(importWatchTaps(adapters)).rejects.toThrow('ENOSPC');
  expect(confirmTaps).not.toHaveBeenCalled();
});

it('leaves taps queued until Onboarding is complete', async () => {
  const { adapters, confirmTaps, listEntries } = await createPhone({ isOnboarded: false });
  await importWatchTaps(adapters);
  expect([listEntries(), confirmTaps.mock.calls]).toEqual([[], []]);
});

it('confirms a repeat of a deleted entry without restoring it', async () => {
  const { adapters, diary, confirmTaps, listEntries } = await createPhone();
  await importWatchTaps(adapters);
  await diary.deleteRecords([tap.id]);
  await importWatchTaps(adapters);
  expect(listEntries()).toEqual([]);
  expect(confirmTaps).toHaveBeenCalledTimes(2);
});

it("uses the phone's time zone if the watch's is unknown", async () => {
  const { adapters, listEntries } = await createPhone({ inboxTaps: [{ ...tap, timeZone: 'GMT+0900' }] });
  await importWatchTaps(adapters);
  expect(listEntries()).toMatchObject([{ loggedFor: tap.loggedFor, timeZone: 'America/New_York' }]);
});

it('publishes a new forecast in the background, even if the sync fails', async () => {
  const { adapters, publishSnapshot } = await createPhone({ inboxTaps: [] });
  registerCompanionTasks(adapters);
  const [runRefresh] = adapters.backgroundRefresh.registerTask.mock.lastCall;
  await expect(runRefresh()).rejects.toThrow('503');
  expect(publishSnapshot.mock.lastCall[0].hours[0]).toMatchObject({ startTime: NOW, valueText: '1008.4' });
});
