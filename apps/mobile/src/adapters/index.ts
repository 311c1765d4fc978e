import { systemClock } from '@pressure-log/core/time';
import type { Adapters } from '../interfaces/adapters';
import { createDeviceLocale } from './device-locale';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { openStores } from './stores';
import { createBackgroundRefresh } from './background-refresh';
import { createBarometer } from './barometer';
import { createBilling } from './billing';
import { createDateTimePicker } from './date-time-picker';
import { createFilePicker } from './file-picker';
import { createFileSharer } from './file-sharer';
import { createGeolocation } from './geolocation';
import { createHealthReader } from './health-reader';
import { createNotifications } from './notifications';
import { createPrinter } from './printer';
import { createSecureStore } from './secure-store';
import NativeBarometer from './specs/NativeBarometer';
import NativePrinter from './specs/NativePrinter';
import { createWatchBridge } from './watch-bridge';

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    clock: systemClock,
    deviceLocale: createDeviceLocale(),
    haptics: createHaptics(),
    network: createNetwork(),
    openStores,
    backgroundRefresh: createBackgroundRefresh(),
    barometer: createBarometer(NativeBarometer),
    billing: createBilling(),
    dateTimePicker: createDateTimePicker(),
    filePicker: createFilePicker(),
    fileSharer: createFileSharer(),
    geolocation: createGeolocation(),
    healthReader: createHealthReader(systemClock),
    notifications: createNotifications(),
    printer: createPrinter(NativePrinter),
    secureStore: createSecureStore(),
    watchBridge: createWatchBridge(),
  };
}
