import { DAY_MS } from '@pressure-log/core/time';
import { expect, it, vi } from 'vitest';
import { createHealthConnectReader } from './health-connect';

const NOW = 100 * DAY_MS;
const interval = { startTime: 0, endTime: NOW };
const toIsoText = (time) => new Date(time).toISOString();
const createPeriod = (start, end, fields) => ({ startTime: toIsoText(start), endTime: toIsoText(end), ...fields });
const grantTypes = (types) => async () => types.map((recordType) => ({ accessType: 'read', recordType }));

const RECORDS = {
  SleepSession: [
    createPeriod(0, 50, {
      stages: [4, 5, 7, 6, 1].map((stage, index) => createPeriod(index * 10, index * 10 + 10, { stage })),
    }),
    createPeriod(100, 200, { stages: [] }),
  ],
  HeartRateVariabilityRmssd: [{ time: toIsoText(20), heartRateVariabilityMillis: 33 }],
  RestingHeartRate: [{ time: toIsoText(30), beatsPerMinute: 61 }],
};

/** Returns one record per page. */
async function readRecords(recordType, { pageToken = '0' }) {
  const nextIndex = Number(pageToken) + 1;
  const records = RECORDS[recordType];
  return { records: [records[pageToken]], pageToken: nextIndex < records.length ? String(nextIndex) : null };
}

function createReader(overrides) {
  const library = {
    getSdkStatus: async () => 3,
    initialize: async () => true,
    requestPermission: async () => [],
    getGrantedPermissions: grantTypes(Object.keys(RECORDS)),
    readRecords,
    ...overrides,
  };
  return createHealthConnectReader(library, { getTime: () => NOW });
}

it('reads every page, omits awake stages and has no headaches', async () => {
  expect(await createReader().requestAccess()).toBe('granted');
  expect(await createReader().readHealthData(interval)).toEqual({
    sleepIntervals: [
      { startTime: 0, endTime: 20 },
      { startTime: 30, endTime: 40 },
      { startTime: 100, endTime: 200 },
    ],
    heartRateVariability: { method: 'rmssd', samples: [{ time: 20, value: 33 }] },
    restingHeartRates: [{ time: 30, value: 61 }],
    headaches: null,
  });
});

it.each([
  { overrides: { getSdkStatus: async () => 2 }, expected: 'unavailable' },
  { overrides: { getGrantedPermissions: grantTypes([]) }, expected: 'denied' },
])('has no data while access is $expected', async ({ overrides, expected }) => {
  expect(await createReader(overrides).requestAccess()).toBe(expected);
  expect(await createReader(overrides).readHealthData(interval)).toBeNull();
});

it('reads only the granted record types', async () => {
  const data = await createReader({ getGrantedPermissions: grantTypes(['RestingHeartRate']) }).readHealthData(interval);
  expect(data).toMatchObject({ sleepIntervals: [], restingHeartRates: [{ value: 61 }] });
});

it('reads the last 30 days without the history permission', async () => {
  const readRecentRecords = (recordType, options) =>
    options.timeRangeFilter.startTime === toIsoText(NOW - 30 * DAY_MS)
      ? readRecords(recordType, options)
      : Promise.reject(Object.assign(new Error(), { code: 'PERMISSION_ERROR' }));
  const data = await createReader({ readRecords: readRecentRecords }).readHealthData(interval);
  expect(data.restingHeartRates).toEqual([{ time: 30, value: 61 }]);
});

it('reports any other failed read', async () => {
  const reader = createReader({ readRecords: vi.fn().mockRejectedValue(new Error('rate limited')) });
  await expect(reader.readHealthData(interval)).rejects.toThrow('rate limited');
});
