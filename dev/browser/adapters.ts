import type { Clock } from '@pressure-log/core/time';
import { openStores } from '../../apps/mobile/src/adapters/stores';
import type { Adapters } from '../../apps/mobile/src/interfaces/adapters';
import { createFakeDeviceLocale } from '../fakes/device-locale';
import { createFakeNetwork } from '../fakes/network';
import { createFakeBackgroundRefresh } from '../fakes/background-refresh';
import { createFakeBarometer } from '../fakes/barometer';
import { createFakeBilling } from '../fakes/billing';
import { createFakeDateTimePicker } from '../fakes/date-time-picker';
import { createFakeFilePicker } from '../fakes/file-picker';
import { createFakeFileSharer } from '../fakes/file-sharer';
import { createFakeGeolocation } from '../fakes/geolocation';
import { createFakeHealthReader } from '../fakes/health-reader';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePrinter } from '../fakes/printer';
import { createFakeSecureStore } from '../fakes/secure-store';
import { createFakeWatchBridge } from '../fakes/watch-bridge';
import { API_PATH } from './dev-api';

export function createBrowserAdapters(clock: Clock): Adapters {
  return {
    serverUrl: API_PATH,
    clock,
    deviceLocale: createFakeDeviceLocale(),
    haptics: { playConfirmation() {} },
    network: createFakeNetwork(),
    // The library's own web build stores the data in IndexedDB.
    openStores,
    backgroundRefresh: createFakeBackgroundRefresh(),
    barometer: createFakeBarometer(),
    billing: createFakeBilling(clock),
    dateTimePicker: createFakeDateTimePicker(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    geolocation: createFakeGeolocation(),
    healthReader: createFakeHealthReader(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    secureStore: createFakeSecureStore(),
    watchBridge: createFakeWatchBridge(),
  };
}
