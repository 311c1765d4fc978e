import { formatBackup, parseBackup } from '@pressure-log/core/backup';
import { createEntryFields } from '@pressure-log/core/entries';
import { SETTINGS_ID } from '@pressure-log/core/settings';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { entriesArbitrary, listEntries, NOW, openMemoryDiary } from '../../../../../test/support/diary-arbitraries';
import { getEntryFields } from '../../storage/diary';
import { restoreRecords } from './restore-records';

const FIELDS = createEntryFields({ face: 2, loggedFor: NOW, createdAt: NOW, timeZone: 'UTC' });

const createBackupText = (diary, barometerReadings = []) =>
  formatBackup({ createdAt: NOW, records: diary.listLiveRecords(), areTagsOn: false, periods: [], barometerReadings });
const restoreText = (diary, text) => restoreRecords(diary, parseBackup(text));
const saveLocation = (diary, name) =>
  diary.saveLocation({
    id: crypto.randomUUID(),
    name,
    cell: { lat: 0, lon: 0 },
    timeZone: 'UTC',
    alertsOn: true,
    followsDevice: false,
    createdAt: NOW,
  });

it('restores equal entries, also after every entry was deleted, and changes nothing when repeated', async () => {
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      const [source, target] = [await openMemoryDiary(), await openMemoryDiary()];
      await source.insertEntries(entries);
      const text = createBackupText(source);
      await restoreText(target, text);
      expect(listEntries(target)).toEqual(listEntries(source));

      for (let deletionCount = 0; deletionCount < 2; deletionCount++) {
        await target.deleteRecords(listEntries(target).map(({ id }) => id));
        expect((await restoreText(target, text)).addedEntryCount).toBe(entries.length);
        const restoredEntries = listEntries(target);
        expect(new Set(restoredEntries.map(getEntryFields))).toEqual(new Set(listEntries(source).map(getEntryFields)));
        await restoreText(target, text);
        expect(listEntries(target)).toBe(restoredEntries);
      }
    }),
    { seed: 8, numRuns: 100 },
  );
});

it('keeps the later edit of each field, and the language of the phone', async () => {
  const [source, target] = [await openMemoryDiary({ now: NOW + 1 }), await openMemoryDiary()];
  const id = await source.createEntry(FIELDS);
  await restoreText(target, createBackupText(source));
  await target.updateEntries([id], () => ({ note: 'target', face: 3 }));
  await target.updateSettings({ sensitivity: 'high' });
  await source.updateEntries([id], () => ({ face: 1 }));
  await source.updateSettings({ unit: 'inHg', language: 'ja', timeZone: 'Asia/Tokyo' });
  await restoreText(target, createBackupText(source));
  expect(target.state.getState()).toMatchObject({
    entries: [{ note: 'target', face: 1 }],
    settings: { sensitivity: 'high', unit: 'inHg', language: 'en', timeZone: 'UTC' },
  });
});

it('maps a barometer reading to the new ID, and recognizes an entry whose deletion was undone', async () => {
  const diary = await openMemoryDiary();
  const entryId = await diary.createEntry(FIELDS);
  const text = createBackupText(diary, [{ entryId, tenths: 10_000, takenAt: NOW }]);
  await diary.deleteRecords([entryId]);
  const { barometerReadings } = await restoreText(diary, text);
  expect(barometerReadings[0].entryId).toBe(listEntries(diary)[0].id);

  await diary.deleteRecords([listEntries(diary)[0].id]);
  const recreatedId = await diary.createEntry(FIELDS);
  expect(await restoreText(diary, text)).toMatchObject({
    addedEntryCount: 0,
    barometerReadings: [{ entryId: recreatedId }],
  });
});

it('adds no duplicate location, and none beyond the limit', async () => {
  const [source, target] = [await openMemoryDiary(), await openMemoryDiary()];
  for (const name of 'ADE') await saveLocation(source, name);
  for (const name of 'ABC') await saveLocation(target, name);
  expect((await restoreText(target, createBackupText(source))).skippedLocationCount).toBe(1);
  expect(
    target.state
      .getState()
      .locations.map(({ name }) => name)
      .sort(),
  ).toEqual([...'ABCD']);
});

it.each([
  { scenario: 'a truncated file', code: 'damaged', changeText: (text) => text.slice(0, -40) },
  { scenario: 'an invalid face', code: 'damaged', changeText: (text) => text.replace('"face":2', '"face":9') },
  { scenario: 'an entry with a reserved ID', code: 'damaged', changeText: (text, id) => text.replace(id, SETTINGS_ID) },
  {
    scenario: 'a newer version',
    code: 'newerVersion',
    changeText: () => '{"format":"pressure-log-backup","version":2}',
  },
  { scenario: 'a CSV file', code: 'notBackup', changeText: () => 'date,face' },
])('refuses $scenario', async ({ code, changeText }) => {
  const diary = await openMemoryDiary();
  const id = await diary.createEntry(FIELDS);
  expect(() => parseBackup(changeText(createBackupText(diary), id))).toThrow(expect.objectContaining({ code }));
});
