import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Times are epoch milliseconds. `value` is the raw value of a category, or a quantity in ms or count/min. */
export type HealthKitSample = { startTime: number; endTime: number; value: number };

export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  /** Whether the user has answered the prompt. HealthKit does not disclose the answer. */
  hasRequestedAuthorization(): Promise<boolean>;
  requestAuthorization(): Promise<void>;
  /** `sampleType` is "sleep", "heartRateVariability", "restingHeartRate" or "headache". Oldest first. */
  querySamples(sampleType: string, startTime: number, endTime: number): Promise<HealthKitSample[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('HealthStore');
