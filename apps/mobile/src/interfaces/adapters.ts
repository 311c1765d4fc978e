import type { Clock } from '@pressure-log/core/time';
import type { DeviceLocale } from './device-locale';
import type { Haptics } from './haptics';
import type { Stores } from './key-value-store';
import type { Network } from './network';
import type { BackgroundRefresh } from './background-refresh';
import type { Barometer } from './barometer';
import type { Billing } from './billing';
import type { DateTimePicker } from './date-time-picker';
import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { Geolocation } from './geolocation';
import type { HealthReader } from './health-reader';
import type { Notifications } from './notifications';
import type { Printer } from './printer';
import type { SecureStore } from './secure-store';
import type { WatchBridge } from './watch-bridge';

/** Everything that the app needs from its platform. An entry point hands in real adapters or fakes. */
export interface Adapters {
  serverUrl: string;
  clock: Clock;
  deviceLocale: DeviceLocale;
  haptics: Haptics;
  network: Network;
  openStores: () => Promise<Stores>;
  backgroundRefresh: BackgroundRefresh;
  barometer: Barometer;
  billing: Billing;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  geolocation: Geolocation;
  healthReader: HealthReader;
  notifications: Notifications;
  printer: Printer;
  secureStore: SecureStore;
  watchBridge: WatchBridge;
}
