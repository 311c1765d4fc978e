import { expect, it } from 'vitest';
import { createHealthKitReader } from './health-kit';

const interval = { startTime: 0, endTime: 1000 };
const SAMPLES = {
  sleep: [
    [0, 500, 0],
    [10, 100, 3],
    [50, 200, 1],
    [60, 70, 4],
    [200, 250, 2],
    [250, 300, 5],
  ],
  heartRateVariability: [[20, 21, 41.5]],
  restingHeartRate: [[30, 900, 58]],
  headache: [
    [100, 100, 0],
    [200, 210, 1],
    [300, 400, 4],
  ],
};

function createReader(overrides) {
  return createHealthKitReader({
    isAvailable: async () => true,
    hasRequestedAuthorization: async () => true,
    requestAuthorization: async () => {},
    querySamples: async (type) => SAMPLES[type].map(([startTime, endTime, value]) => ({ startTime, endTime, value })),
    ...overrides,
  });
}

it('merges asleep samples, and omits in-bed, awake and "no headache" samples', async () => {
  expect(await createReader().requestAccess()).toBe('granted');
  expect(await createReader().readHealthData(interval)).toEqual({
    sleepIntervals: [
      { startTime: 10, endTime: 200 },
      { startTime: 250, endTime: 300 },
    ],
    heartRateVariability: { method: 'sdnn', samples: [{ time: 20, value: 41.5 }] },
    restingHeartRates: [{ time: 30, value: 58 }],
    headaches: [
      { startTime: 100, endTime: 100 },
      { startTime: 300, endTime: 400 },
    ],
  });
});

it('has no data without HealthKit or before the prompt', async () => {
  const unavailableReader = createReader({ isAvailable: async () => false });
  expect(await unavailableReader.requestAccess()).toBe('unavailable');
  expect(await unavailableReader.readHealthData(interval)).toBeNull();
  expect(await createReader({ hasRequestedAuthorization: async () => false }).readHealthData(interval)).toBeNull();
});

it('reports a failed query', async () => {
  const reader = createReader({ querySamples: () => Promise.reject(new Error('locked')) });
  await expect(reader.readHealthData(interval)).rejects.toThrow('locked');
});
