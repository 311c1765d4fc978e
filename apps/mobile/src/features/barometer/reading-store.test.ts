import { createEntryFields } from '@pressure-log/core/entries';
import { DAY_MS } from '@pressure-log/core/time';
import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../../dev/fakes/memory-store';
import { Diary } from '../../storage/diary';
import { IS_BAROMETER_ON } from '../../storage/preferences';
import { RecordStore } from '../../storage/record-store';
import { ValueStore } from '../../storage/value-store';
import {
  deleteOrphanedReadings,
  listBarometerReadings,
  mergeBarometerReadings,
  recordBarometerReading,
} from './reading-store';

const NOW = Date.parse('2027-01-13T12:00Z');

async function createServices({ isOn = true, sensorTenths = 9876 } = {}) {
  const clock = { getTime: () => NOW };
  const services = {
    adapters: { clock, barometer: { readPressureTenths: vi.fn(async () => sensorTenths) } },
    diary: new Diary(await RecordStore.open(new MemoryStore()), clock),
    preferences: await ValueStore.open(new MemoryStore()),
    deviceValues: await ValueStore.open(new MemoryStore()),
  };
  await services.preferences.setValue(IS_BAROMETER_ON, isOn);
  return services;
}

async function logEntry(services, loggedFor = NOW) {
  const entryId = await services.diary.createEntry(
    createEntryFields({ face: 2, loggedFor, createdAt: NOW, timeZone: 'UTC' }),
  );
  await recordBarometerReading(services, entryId);
  return entryId;
}

it.each([
  { scenario: 'the barometer is off', options: { isOn: false }, loggedFor: NOW, expectedReadCount: 0 },
  { scenario: 'the entry is for yesterday', options: {}, loggedFor: NOW - DAY_MS, expectedReadCount: 0 },
  { scenario: 'there is no sensor', options: { sensorTenths: null }, loggedFor: NOW, expectedReadCount: 1 },
  { scenario: 'the sample is implausible', options: { sensorTenths: 0 }, loggedFor: NOW, expectedReadCount: 1 },
])('stores no reading when $scenario', async ({ options, loggedFor, expectedReadCount }) => {
  const services = await createServices(options);
  await logEntry(services, loggedFor);
  expect(listBarometerReadings(services)).toEqual([]);
  expect(services.adapters.barometer.readPressureTenths).toHaveBeenCalledTimes(expectedReadCount);
});

it('keeps the first reading of an entry until that entry is deleted', async () => {
  const services = await createServices();
  const [entryId, deletedId] = await Promise.all([logEntry(services), logEntry(services)]);
  await mergeBarometerReadings(services, [{ entryId, tenths: 10_000, takenAt: NOW }]);
  await services.diary.deleteRecords([deletedId]);
  await deleteOrphanedReadings(services);
  expect(listBarometerReadings(services)).toEqual([{ entryId, tenths: 9876, takenAt: NOW }]);
});
