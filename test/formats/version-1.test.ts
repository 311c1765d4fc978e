/** Users hold data in these formats. If a test fails, migrate the data on reading: never edit a released fixture. */
import { readFileSync } from 'node:fs';
import { parseBackup } from '@pressure-log/core/backup';
import { resolveRecordId } from '@pressure-log/core/imports';
import { syncRecordSchema } from '@pressure-log/core/sync';
import { expect, it } from 'vitest';
import { PRO_ALERT_STATE } from '../../apps/mobile/src/features/alerts/pro-alert-rule';
import { restoreRecords } from '../../apps/mobile/src/features/backup/restore-records';
import { findBarometerReading } from '../../apps/mobile/src/features/barometer/reading-store';
import { PERIODS } from '../../apps/mobile/src/features/period-log/period-store';
import {
  ARE_TAGS_ON,
  IS_BAROMETER_ON,
  IS_HEALTH_DATA_ON,
  IS_ONBOARDED,
  IS_PERIOD_LOG_ON,
} from '../../apps/mobile/src/storage/preferences';
import { STORED_SESSION } from '../../apps/mobile/src/sync/stored-session';
import { MemoryStore } from '../../dev/fakes/memory-store';
import { openMemoryDiary } from '../support/diary-arbitraries';
import { importText } from '../support/import-text';
import { openMemoryServices } from '../support/memory-services';

const readFixture = (name) => readFileSync(new URL(`../fixtures/version-1/${name}.json`, import.meta.url), 'utf8');

function createStore(values = {}) {
  const store = new MemoryStore();
  for (const [key, value] of Object.entries(values)) store.values.set(key, JSON.stringify(value));
  return store;
}

it('restores a version 1 backup whole', async () => {
  const { format, version, ...expected } = JSON.parse(readFixture('backup'));
  const backup = parseBackup(readFixture('backup'));
  expect(backup).toMatchObject(expected);
  const diary = await openMemoryDiary();
  await restoreRecords(diary, backup);
  expect(diary.listLiveRecords()).toMatchObject(expected.records);
});

it('opens version 1 phone storage whole', async () => {
  const snapshot = JSON.parse(readFixture('phone-storage'));
  const stores = { diary: createStore(snapshot.diary), device: createStore(snapshot.device), cache: createStore() };
  const { services, listEntries } = await openMemoryServices({ openStores: async () => stores });

  // Storage is validated on writing only, so each value must still pass the schema of its next write.
  for (const { record } of snapshot.diary['records/0'].items) {
    expect(syncRecordSchema.parse(services.diary.findRecord(record.id))).toMatchObject(record);
  }
  expect(listEntries()).toMatchObject([
    { pendingSync: true },
    { pendingSync: false },
    { rejectionCode: 'limit_exceeded' },
  ]);

  const definitions = [
    IS_ONBOARDED,
    ARE_TAGS_ON,
    IS_BAROMETER_ON,
    IS_HEALTH_DATA_ON,
    IS_PERIOD_LOG_ON,
    PRO_ALERT_STATE,
    STORED_SESSION,
    PERIODS,
  ];
  const values = definitions.map((definition) => [
    `values/${definition.key}`,
    definition.schema.parse(services[definition.store].getValue(definition)),
  ]);
  const {
    'records/0': page,
    'values/barometerReadings/1': readings,
    ...expectedValues
  } = { ...snapshot.diary, ...snapshot.device };
  expect(Object.fromEntries(values)).toMatchObject(expectedValues);
  expect(findBarometerReading(services, listEntries()[0].id)).toMatchObject(readings[0]);
});

it('derives the fingerprint and the successor ID that version 1 stored', async () => {
  const { id, fields } = JSON.parse(readFixture('backup')).records[2];
  const { rows } = await importText('Date,Time,Pain\n2025-12-10,02:00,0');
  expect(rows[0].fingerprint).toBe(fields.importOrigin.fingerprint);
  const findRecord = (recordId) => (recordId === id ? { type: 'tombstone', id } : undefined);
  expect(resolveRecordId(id, findRecord)).toBe('9f65b7e5-f34f-5a74-b09a-6ce85db098fb');
});
