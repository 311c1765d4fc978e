import {
  createEntryFields,
  FACES,
  IMPACT_LEVELS,
  MEDICATION_CLASSES,
  SYMPTOMS,
  TAGS,
} from '@pressure-log/core/entries';
import { removeUnstorableCharacters } from '@pressure-log/core/schema';
import { toEpochHour } from '@pressure-log/core/time';
import fc from 'fast-check';
import { Diary } from '../../apps/mobile/src/storage/diary';
import { RecordStore } from '../../apps/mobile/src/storage/record-store';
import { MemoryStore } from '../../dev/fakes/memory-store';

export const NOW = Date.parse('2027-01-13T17:00Z');

export async function openMemoryDiary({ storage = new MemoryStore(), now = NOW } = {}) {
  return new Diary(await RecordStore.open(storage), { getTime: () => now });
}

export const listEntries = (diary) => diary.state.getState().entries;

const specialText = fc.constantFrom(...'",;\t\r\n \'=+-@\\()7/', '\r\n', '頭痛', 'e\u0301', '👩‍💻', '\uFFFD');
const text = fc
  .string({ unit: fc.oneof(specialText, fc.string({ unit: 'binary', maxLength: 2 })), maxLength: 12 })
  .map(removeUnstorableCharacters);
const instant = fc.integer({ min: Date.parse('2000-01-01'), max: NOW });
const id = fc.noBias(fc.uuid({ version: 4 }));
const createDegrees = (min, max) => fc.integer({ min: min * 4, max: max * 4 }).map((steps) => steps / 4);

const entry = fc
  .record({
    id,
    loggedFor: instant,
    createdAt: instant,
    timeZone: fc.constantFrom('America/New_York', 'Asia/Tokyo', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'UTC'),
    cell: fc.option(fc.record({ lat: createDegrees(-90, 90), lon: createDegrees(-180, 179.75) })),
    face: fc.constantFrom(...FACES),
    symptoms: fc.shuffledSubarray([...SYMPTOMS]),
    tags: fc.shuffledSubarray([...TAGS]),
    doses: fc.array(
      fc.record({
        name: text.filter(Boolean),
        class: fc.constantFrom(...MEDICATION_CLASSES),
        count: fc.integer({ min: 1, max: 99 }),
      }),
      { maxLength: 3 },
    ),
    note: text,
    impact: fc.option(fc.constantFrom(...IMPACT_LEVELS)),
    source: fc.constantFrom('phone', 'watch', 'import'),
    importOrigin: fc.option(fc.record({ batchId: id, fingerprint: id }), { freq: 2 }),
    tenths: fc.option(fc.integer({ min: 5000, max: 10_800 })),
  })
  .map(({ tenths, ...fields }) => {
    const pressure = tenths && fields.cell && { tenths, cell: fields.cell, hour: toEpochHour(fields.loggedFor) };
    return createEntryFields({ ...fields, pressure });
  });

export const entriesArbitrary = fc.uniqueArray(entry, { selector: (item) => item.id, minLength: 1, maxLength: 8 });
