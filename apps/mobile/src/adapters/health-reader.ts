import type { Clock } from '@pressure-log/core/time';
import * as healthConnect from 'react-native-health-connect';
import type { HealthReader } from '../interfaces/health-reader';
import { createHealthConnectReader } from './health/health-connect';
import { createHealthKitReader } from './health/health-kit';
import NativeHealthStore from './specs/NativeHealthStore';

export function createHealthReader(clock: Clock): HealthReader {
  return NativeHealthStore ? createHealthKitReader(NativeHealthStore) : createHealthConnectReader(healthConnect, clock);
}
