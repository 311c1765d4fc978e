import { createEntryDraft, createEntryFields } from '@pressure-log/core/entries';
import { toEpochHour } from '@pressure-log/core/time';
import { QueryClient } from '@tanstack/react-query';
import { expect, it } from 'vitest';
import { MemoryStore } from '../../../../../dev/fakes/memory-store';
import { Diary } from '../../storage/diary';
import { RecordStore } from '../../storage/record-store';
import { saveEntry } from './save-entry';

const NOW = Date.parse('2027-01-13T12:00Z');
const CELL = { lat: 51.5, lon: 0 };
const PRESSURE = { tenths: 10084, cell: CELL, hour: toEpochHour(NOW) };

async function openEditor() {
  const clock = { getTime: () => NOW };
  const diary = new Diary(await RecordStore.open(new MemoryStore()), clock);
  const services = { diary, adapters: { clock }, queryClient: new QueryClient() };
  const original = createEntryFields({
    face: 2,
    loggedFor: NOW,
    createdAt: NOW,
    timeZone: 'UTC',
    cell: CELL,
    pressure: PRESSURE,
  });
  const target = { original, entryId: await diary.createEntry(original), insertId: crypto.randomUUID() };
  async function saveChanges(changes) {
    await saveEntry(services, target, { ...createEntryDraft(original), ...changes });
    return diary.state.getState().entries;
  }
  return { ...target, diary, saveChanges };
}

it('keeps a field that changed while the editor was open', async () => {
  const { diary, entryId, saveChanges } = await openEditor();
  await diary.updateEntries([entryId], () => ({ note: 'From another phone' }));
  expect(await saveChanges({ face: 1 })).toMatchObject([{ face: 1, note: 'From another phone', pressure: PRESSURE }]);
});

it('stores the draft once under a new ID if the entry was deleted while the editor was open', async () => {
  const { diary, entryId, insertId, saveChanges } = await openEditor();
  await diary.deleteRecords([entryId]);
  await saveChanges({ note: 'Typed' });
  expect(await saveChanges({ note: 'Typed' })).toMatchObject([{ id: insertId, note: 'Typed' }]);
});

it('clears the pressure when the entry moves to another hour', async () => {
  const { saveChanges } = await openEditor();
  expect(await saveChanges({ time: '11:59' })).toMatchObject([{ pressure: null }]);
});
