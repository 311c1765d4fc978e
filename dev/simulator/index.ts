/** The entry point for a simulator, which has no barometer, health records or store account. */
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { name } from '../../apps/mobile/app.json';
import { createNativeAdapters } from '../../apps/mobile/src/adapters';
import { registerApp } from '../../apps/mobile/src/app/register-app';
import { createFakeBarometer } from '../fakes/barometer';
import { createFakeBilling } from '../fakes/billing';
import { createFakeHealthReader } from '../fakes/health-reader';

// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const adapters = createNativeAdapters(`http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`);

registerApp(name, {
  ...adapters,
  barometer: createFakeBarometer(),
  billing: createFakeBilling(adapters.clock),
  healthReader: createFakeHealthReader(),
});
