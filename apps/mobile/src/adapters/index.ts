import * as fileSystem from '@dr.pogodin/react-native-fs';
import { systemClock } from '@pressure-log/core/time';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Adapters } from '../interfaces/adapters';
import type { Stores } from '../interfaces/key-value-store';
import { createBackgroundRefresh } from './background-refresh';
import { createBarometer } from './barometer';
import { createBilling } from './billing';
import { createDateTimePicker } from './date-time-picker';
import { createDeviceLocale } from './device-locale';
import { createFilePicker } from './file-picker';
import { createFileSharer } from './file-sharer';
import { createGeolocation } from './geolocation';
import { createHaptics } from './haptics';
import { createHealthReader } from './health-reader';
import { applyIosBackupPolicy } from './ios-backup-policy';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPrinter } from './printer';
import { createSecureStore } from './secure-store';
import NativeBarometer from './specs/NativeBarometer';
import NativeHeadlessTaskStarter from './specs/NativeHeadlessTaskStarter';
import NativePrinter from './specs/NativePrinter';
import NativeSnapshotPublisher from './specs/NativeSnapshotPublisher';
import NativeWatchInbox from './specs/NativeWatchInbox';
import { openStores } from './stores';
import { createWatchBridge } from './watch-bridge';

async function openNativeStores(): Promise<Stores> {
  const stores = await openStores();
  if (Platform.OS === 'ios') await applyIosBackupPolicy(stores, fileSystem);
  return stores;
}

export function createNativeAdapters(serverUrl: string): Adapters {
  return {
    serverUrl,
    clock: systemClock,
    deviceLocale: createDeviceLocale(),
    haptics: createHaptics(),
    network: createNetwork(),
    openStores: openNativeStores,
    backgroundRefresh: createBackgroundRefresh(BackgroundFetch, AppRegistry, NativeHeadlessTaskStarter),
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
    watchBridge: createWatchBridge(NativeSnapshotPublisher, NativeWatchInbox),
  };
}
