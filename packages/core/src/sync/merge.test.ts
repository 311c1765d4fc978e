import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createEntryFields } from '../entries';
import { editRecord, mergeRecords } from './merge';

const ID = '00000000-0000-4000-8000-00000000000a';
const ENTRY = {
  type: 'entry',
  id: ID,
  fields: createEntryFields({ face: 3, loggedFor: 1000, createdAt: 1000, timeZone: 'UTC' }),
  fieldTimestamps: {},
};

const changesArbitrary = fc.record(
  {
    face: fc.constantFrom(1, 2, 3),
    note: fc.constantFrom('', 'a', 'b'),
    loggedFor: fc.constantFrom(1000, 2000),
    cell: fc.constantFrom(null, { lat: 1, lon: 2 }),
  },
  { requiredKeys: [] },
);
const versionArbitrary = fc.option(
  fc
    .array(fc.tuple(changesArbitrary, fc.nat(4)), { maxLength: 3 })
    .map((edits) => edits.reduce((record, [changes, now]) => editRecord(record, changes, now), ENTRY)),
  { nil: { type: 'tombstone', id: ID }, freq: 15 },
);

it('merges commutatively, associatively and idempotently', () => {
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, versionArbitrary, (first, second, third) => {
      const merged = mergeRecords(first, second);
      expect(mergeRecords(second, first)).toEqual(merged);
      expect(mergeRecords(merged, second)).toEqual(merged);
      expect(mergeRecords(first, mergeRecords(second, third))).toEqual(mergeRecords(merged, third));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('keeps concurrent edits of different fields, but merges time and cell as one field', () => {
  const first = editRecord(ENTRY, { note: 'edited', cell: { lat: 1, lon: 2 } }, 10);
  const second = editRecord(ENTRY, { face: 1, loggedFor: 2000 }, 20);
  expect(mergeRecords(first, second).fields).toMatchObject({ note: 'edited', face: 1, loggedFor: 2000, cell: null });
});

it('lets an edit replace the value that it saw, although its clock is behind', () => {
  const first = editRecord(ENTRY, { note: 'first' }, 5000);
  expect(mergeRecords(first, editRecord(first, { note: 'second' }, 10)).fields.note).toBe('second');
});
