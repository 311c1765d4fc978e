import type { HealthReader, HealthSample } from '../../interfaces/health-reader';
import type { HealthKitSample, Spec } from '../specs/NativeHealthStore';
import { mergeIntervals } from './intervals';

/** HKCategoryValueSleepAnalysis: asleepUnspecified, asleepCore, asleepDeep and asleepREM; not inBed or awake. */
const ASLEEP_VALUES = [1, 3, 4, 5];
/** HKCategoryValueSeverity.notPresent records the absence of a symptom. */
const NOT_PRESENT_SEVERITY = 1;

function toHealthSample({ startTime, value }: HealthKitSample): HealthSample {
  return { time: startTime, value };
}

export function createHealthKitReader(store: Spec): HealthReader {
  return {
    async requestAccess() {
      if (!(await store.isAvailable())) return 'unavailable';
      await store.requestAuthorization();
      return 'granted';
    },

    async readHealthData(interval) {
      if (!(await store.isAvailable()) || !(await store.hasRequestedAuthorization())) return null;
      const querySamples = (sampleType: string): Promise<HealthKitSample[]> =>
        store.querySamples(sampleType, interval.startTime, interval.endTime);
      const [sleep, variability, restingRates, headaches] = await Promise.all([
        querySamples('sleep'),
        querySamples('heartRateVariability'),
        querySamples('restingHeartRate'),
        querySamples('headache'),
      ]);
      return {
        sleepIntervals: mergeIntervals(sleep.filter(({ value }) => ASLEEP_VALUES.includes(value))),
        heartRateVariability: { method: 'sdnn', samples: variability.map(toHealthSample) },
        restingHeartRates: restingRates.map(toHealthSample),
        headaches: headaches
          .filter(({ value }) => value !== NOT_PRESENT_SEVERITY)
          .map(({ startTime, endTime }) => ({ startTime, endTime })),
      };
    },
  };
}
