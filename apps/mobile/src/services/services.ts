import { isKnownTimeZone, toLocalDate, type LocalDate } from '@pressure-log/core/time';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { HttpClient } from '../api/http-client';
import type { Adapters } from '../interfaces/adapters';
import type { LocaleSettings } from '../interfaces/device-locale';
import { Diary } from '../storage/diary';
import { RecordStore } from '../storage/record-store';
import { ValueStore } from '../storage/value-store';
import { openAccountSession, type AccountSession } from '../sync/account-session';
import { PressureHistory } from '../weather/pressure-history';
import { STORED_HISTORY_QUERY_KEY } from '../weather/query-keys';
import { openQueryClient } from './query-client';

export interface DeviceState extends LocaleSettings {
  now: number;
}

/** The state of the app outside React. No module that it imports may import `react-native`. */
export interface Services {
  adapters: Adapters;
  diary: Diary;
  preferences: ValueStore;
  deviceValues: ValueStore;
  /** Refreshed every minute and at each return to the foreground. */
  deviceState: StoreApi<DeviceState>;
  http: HttpClient;
  queryClient: QueryClient;
  pressureHistory: PressureHistory;
  session: AccountSession;
}

export function getToday({ now, timeZone }: DeviceState): LocalDate {
  return toLocalDate(now, timeZone);
}

export function readDeviceState({ clock, deviceLocale }: Adapters): DeviceState {
  const settings = deviceLocale.getSettings();
  const now = clock.getTime();
  if (isKnownTimeZone(settings.timeZone)) return { ...settings, now };
  // A zone that is newer than the bundled tzdata must not prevent logging. Etc/GMT names count hours west of UTC.
  const hoursWest = Math.round(new Date(now).getTimezoneOffset() / 60);
  return { ...settings, now, timeZone: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}` };
}

/** Reads local storage and makes no request. Rejects, without having written anything, if the diary is unreadable. */
async function openServices(adapters: Adapters): Promise<Services> {
  const { clock } = adapters;
  const stores = await adapters.openStores();
  const [records, preferences, deviceValues] = await Promise.all([
    RecordStore.open(stores.diary),
    ValueStore.open(stores.diary),
    ValueStore.open(stores.device),
  ]);
  const diary = new Diary(records, clock);
  const http = new HttpClient(adapters.serverUrl, adapters.network);
  const queryClient = await openQueryClient(stores.cache, diary);
  const pressureHistory = new PressureHistory({
    storage: stores.cache,
    http,
    clock,
    onChange() {
      // Invalidation alone would let a first read that is still running finish with outdated data.
      const filters = { queryKey: [STORED_HISTORY_QUERY_KEY] };
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    },
  });

  /** Returns the app to Onboarding. */
  async function eraseLocalData(): Promise<void> {
    await deviceValues.eraseStorage();
    await records.eraseStorage();
    await preferences.eraseStorage();
    queryClient.clear();
    await stores.cache.clear();
  }

  const session = await openAccountSession({ adapters, http, records, preferences, eraseLocalData });
  const deviceState = createStore(() => readDeviceState(adapters));
  return { adapters, diary, preferences, deviceValues, deviceState, http, queryClient, pressureHistory, session };
}

const servicesByAdapters = new WeakMap<Adapters, Promise<Services>>();

/**
 * Returns the one instance for `adapters`, shared by the screens and by background work: two instances would
 * overwrite each other's pages. A failure is not cached.
 */
export function loadServices(adapters: Adapters): Promise<Services> {
  const services = servicesByAdapters.get(adapters) ?? openServices(adapters);
  servicesByAdapters.set(adapters, services);
  services.catch(() => servicesByAdapters.delete(adapters));
  return services;
}
