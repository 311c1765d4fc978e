import * as fileSystem from '@dr.pogodin/react-native-fs';
import { systemClock } from '@pressure-log/core/time';
import NativeGeolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as documentPicker from '@react-native-documents/picker';
import * as documentViewer from '@react-native-documents/viewer';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import { Notifications as NotificationLibrary } from 'react-native-notifications';
import * as permissions from 'react-native-permissions';
import Share from 'react-native-share';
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
import NativeCalendarSettings from './specs/NativeCalendarSettings';
import NativeHeadlessTaskStarter from './specs/NativeHeadlessTaskStarter';
import NativePrinter from './specs/NativePrinter';
import NativeSnapshotPublisher from './specs/NativeSnapshotPublisher';
import NativeWatchInbox from './specs/NativeWatchInbox';
import { openStores } from './stores';
import { createWatchBridge } from './watch-bridge';

async function openNativeStores(): Promise<Stores> {
  const stores = await openStores();
  return Platform.OS === 'ios' ? applyIosBackupPolicy(stores, fileSystem) : stores;
}

export function createNativeAdapters(serverUrl: string): Adapters {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    serverUrl,
    clock: systemClock,
    deviceLocale: createDeviceLocale(localize, NativeCalendarSettings),
    haptics: createHaptics(),
    network: createNetwork(NetInfo),
    openStores: openNativeStores,
    backgroundRefresh: createBackgroundRefresh(BackgroundFetch, AppRegistry, NativeHeadlessTaskStarter),
    barometer: createBarometer(NativeBarometer),
    billing: createBilling(),
    dateTimePicker: createDateTimePicker(),
    filePicker: createFilePicker(documentPicker, fileSystem),
    fileSharer: createFileSharer(fileSystem, Share, documentViewer),
    geolocation: createGeolocation(NativeGeolocation, permissions, platform),
    healthReader: createHealthReader(systemClock),
    notifications: createNotifications(NotificationLibrary, permissions, platform),
    printer: createPrinter(NativePrinter),
    secureStore: createSecureStore(keychain),
    watchBridge: createWatchBridge(NativeSnapshotPublisher, NativeWatchInbox),
  };
}
