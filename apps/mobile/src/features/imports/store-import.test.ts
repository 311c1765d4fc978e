import { createEntryFields } from '@pressure-log/core/entries';
import { formatEntriesCsv } from '@pressure-log/core/exports';
import { listImportBatches, parseImportTable, planImport, readImportTable } from '@pressure-log/core/imports';
import { addDays, toEpochHour } from '@pressure-log/core/time';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../../dev/fakes/memory-store';
import { entriesArbitrary, listEntries, NOW, openMemoryDiary } from '../../../../../test/support/diary-arbitraries';
import { storeImport } from './store-import';

const choices = {
  location: { cell: null, timeZone: 'UTC' },
  faces: new Map(),
  medicineClasses: new Map(),
  confirmedActivities: new Set(),
};
const ignoreProgress = async () => {};
const omitOrigin = ({ importOrigin, ...entry }) => entry;
const createSpreadsheet = (dayCount) =>
  ['Date,Pain', ...Array.from({ length: dayCount }, (_, index) => `${addDays('2020-01-01', index)},7`)].join('\n');

async function importText(diary, text, now = NOW) {
  const parsed = await parseImportTable(
    await readImportTable(text, ignoreProgress),
    { today: '2027-01-13' },
    ignoreProgress,
  );
  expect(parsed.problems).toEqual([]);
  return storeImport(
    diary,
    { plan: planImport(parsed, listEntries(diary), diary.findRecord), choices, now },
    ignoreProgress,
  );
}

it('restores equal entries after a CSV export, and adds nothing when repeated', async () => {
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, fc.constantFrom('en', 'ja'), async (entries, language) => {
      const [source, target] = [await openMemoryDiary(), await openMemoryDiary()];
      await source.insertEntries(entries);
      const csv = formatEntriesCsv(entries, language);
      const ids = await importText(target, csv);
      expect(listEntries(target).map(omitOrigin)).toEqual(listEntries(source).map(omitOrigin));
      expect(await importText(target, csv)).toEqual([]);
      expect(await importText(source, csv)).toEqual([]);

      await target.deleteRecords(ids);
      await importText(target, csv);
      await importText(target, csv);
      expect(listEntries(target)).toHaveLength(entries.length);
    }),
    { seed: 8, numRuns: 100 },
  );
});

it('imports a copied and edited row of an export as another entry', async () => {
  const diary = await openMemoryDiary();
  await diary.createEntry(createEntryFields({ face: 2, loggedFor: NOW, createdAt: NOW, timeZone: 'UTC' }));
  const csv = formatEntriesCsv(listEntries(diary), 'en');
  await importText(diary, `${csv}\n${csv.split('\n')[1].replace('2027-01-13', '2027-01-10')}`);
  expect(listEntries(diary).map(({ loggedFor }) => loggedFor)).toEqual([NOW, Date.parse('2027-01-10T17:00Z')]);
});

it('adds only the new rows of a longer export, as a batch of their own', async () => {
  const diary = await openMemoryDiary();
  await importText(diary, createSpreadsheet(3));
  await importText(diary, createSpreadsheet(5), NOW + 1);
  expect(listImportBatches(listEntries(diary)).map(({ period }) => period)).toEqual([
    { startDate: '2020-01-04', endDate: '2020-01-05' },
    { startDate: '2020-01-01', endDate: '2020-01-03' },
  ]);
});

it('adds the remaining rows after a failed write', async () => {
  const storage = new MemoryStore();
  const diary = await openMemoryDiary({ storage });
  vi.spyOn(storage, 'setMany').mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));
  await expect(importText(diary, createSpreadsheet(600))).rejects.toThrow('Disk full');
  expect(await importText(diary, createSpreadsheet(600))).toHaveLength(100);
  expect(listEntries(diary)).toHaveLength(600);
});

it.each(['1,012.3', '1.012,3', '1\u00a0012,3'])(
  'reads the pressure %s of an export that was saved again',
  async (text) => {
    const diary = await openMemoryDiary();
    const cell = { lat: 0, lon: 0 };
    const pressure = { tenths: 10_123, cell, hour: toEpochHour(NOW) };
    const entry = createEntryFields({ face: 2, loggedFor: NOW, createdAt: NOW, timeZone: 'UTC', cell, pressure });
    await importText(diary, formatEntriesCsv([entry], 'en').replace('1012.3', `"${text}"`));
    expect(listEntries(diary)).toMatchObject([{ pressure }]);
  },
);
