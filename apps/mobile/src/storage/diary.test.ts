import { createEntryFields } from '@pressure-log/core/entries';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { MemoryStore } from '../../../../dev/fakes/memory-store';
import { Diary } from './diary';
import { RecordStore } from './record-store';

const NOW = Date.parse('2027-01-13T12:00Z');
const createFields = (overrides = {}) =>
  createEntryFields({ face: 2, loggedFor: NOW, createdAt: NOW, timeZone: 'UTC', ...overrides });
const openDiary = async (storage) => new Diary(await RecordStore.open(storage), { getTime: () => NOW });
const listEntries = (diary) => diary.state.getState().entries;

async function createFilledDiary(entryCount) {
  const storage = new MemoryStore();
  const diary = await openDiary(storage);
  const ids = await Promise.all(
    Array.from({ length: entryCount }, (_, index) => diary.createEntry(createFields({ loggedFor: NOW - index }))),
  );
  return { storage, diary, ids };
}

it('restores concurrent writes, edits and deletions after a restart', async () => {
  const { storage, diary, ids } = await createFilledDiary(100);
  await Promise.all([
    diary.updateEntries([ids[3]], () => ({ note: 'edited' })),
    diary.updateEntries([ids[3]], () => ({ face: 5 })),
    diary.deleteRecords([ids[50]]),
  ]);
  const entries = listEntries(await openDiary(storage));
  expect(entries.map((entry) => entry.id)).toEqual(ids.toSpliced(50, 1));
  expect(entries[3]).toMatchObject({ note: 'edited', face: 5, pendingSync: true });
});

it('writes one key for one new entry', async () => {
  const { storage, diary } = await createFilledDiary(100);
  const setMany = vi.spyOn(storage, 'setMany');
  await diary.createEntry(createFields());
  expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([['records/4']]);
});

it('shows nothing of a failed write and accepts the next one', async () => {
  const { storage, diary } = await createFilledDiary(1);
  vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));
  await expect(diary.createEntry(createFields())).rejects.toThrow('disk full');
  expect(listEntries(diary)).toHaveLength(1);
  await diary.createEntry(createFields());
  expect(listEntries(await openDiary(storage))).toHaveLength(2);
});

it.each([
  { scenario: 'truncated', corruptPage: (values) => values.set('records/1', '{"formatVersion":1,"ite') },
  { scenario: 'missing', corruptPage: (values) => values.delete('records/1') },
  {
    scenario: 'from a later format',
    corruptPage: (values) => values.set('records/1', '{"formatVersion":2,"items":[]}'),
  },
])('refuses to open, and writes nothing, if a page is $scenario', async ({ corruptPage }) => {
  const { storage } = await createFilledDiary(60);
  corruptPage(storage.values);
  const expectedValues = new Map(storage.values);
  await expect(openDiary(storage)).rejects.toThrow();
  expect(storage.values).toEqual(expectedValues);
});

it('does not insert or edit a deleted ID', async () => {
  const { diary, ids } = await createFilledDiary(1);
  await diary.deleteRecords(ids);
  await diary.insertEntries([{ ...createFields(), id: ids[0] }]);
  await diary.updateEntries(ids, () => ({ face: 1 }));
  expect(listEntries(diary)).toEqual([]);
});

it('keeps the order of a full sort through any batches of insertions, moves and deletions', async () => {
  const ids = Array.from({ length: 12 }, () => crypto.randomUUID());
  const change = fc.record({ id: fc.constantFrom(...ids), ageMs: fc.option(fc.nat(5)) });
  const toRecord = ({ id, ageMs }) =>
    ageMs === null
      ? { type: 'tombstone', id }
      : { type: 'entry', id, fields: createFields({ loggedFor: NOW - ageMs }), fieldTimestamps: {} };
  const property = fc.asyncProperty(fc.array(fc.array(change, { maxLength: 5 })), async (batches) => {
    const { storage, diary } = await createFilledDiary(3);
    const { locations } = diary.state.getState();
    for (const batch of batches) {
      await diary.saveRecords(() => batch.map(toRecord));
      expect(listEntries(diary)).toEqual(listEntries(await openDiary(storage)));
    }
    expect(diary.state.getState().locations).toBe(locations);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
