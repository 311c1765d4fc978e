import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../time';
import { createEntryDraft, createEntryDraftSchema, createEntryFields, getEntryChanges } from '.';

const NOW = Date.parse('2027-01-13T12:00:30-05:00');
const DOSE = { name: 'Aspirin', class: 'painkiller', count: 1 };

const createEntry = (overrides = {}) =>
  createEntryFields({ face: 2, loggedFor: NOW, createdAt: NOW, timeZone: 'America/New_York', ...overrides });

function parseDraft(changes, original = createEntry()) {
  return createEntryDraftSchema(original, { getTime: () => NOW }).safeParse({
    ...createEntryDraft(original),
    ...changes,
  });
}

function listErrors(changes, original = undefined) {
  return parseDraft(changes, original).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createEntryDraftSchema', () => {
  it.each([
    ['the first minute 30 days back', { date: '2026-12-14', time: '00:00' }, []],
    ['the last minute 31 days back', { date: '2026-12-13', time: '23:59' }, ['date: tooOld']],
    ['a partly typed year', { date: '0002-01-13' }, ['date: tooOld']],
    ['the next minute', { time: '12:01' }, ['time: inFuture']],
    ['tomorrow', { date: '2027-01-14' }, ['date: inFuture']],
    ['no face', { face: null }, ['face: faceMissing']],
    ['500 astral code points', { note: '🤕'.repeat(500) }, []],
    ['501 code points', { note: 'a'.repeat(501) }, ['note: noteTooLong']],
    ['a blank medicine name', { doses: [{ ...DOSE, name: ' ' }] }, ['doses.0.name: nameMissing']],
    ['a long medicine name', { doses: [{ ...DOSE, name: 'a'.repeat(101) }] }, ['doses.0.name: nameTooLong']],
    [
      'two invalid fields',
      { doses: [{ ...DOSE, class: null }], time: '13:00' },
      ['doses.0.class: classMissing', 'time: inFuture'],
    ],
  ])('validates %s', (_scenario, changes, expected) => {
    expect(listErrors(changes)).toEqual(expected);
  });

  it('accepts an old imported entry with its time and long note', () => {
    const original = createEntry({ loggedFor: NOW - 400 * DAY_MS, source: 'import', note: 'a'.repeat(10_000) });
    expect(listErrors({ face: 4 }, original)).toEqual([]);
  });

  it('trims names and removes characters that cannot be stored', () => {
    const { data } = parseDraft({ note: 'a\0b\uD83E', doses: [{ ...DOSE, name: ' Aspirin ' }] });
    expect(data).toMatchObject({ note: 'ab', doses: [DOSE] });
  });
});

describe('getEntryChanges', () => {
  it('omits untouched fields, including a time in the repeated hour of a DST change', () => {
    const original = createEntry({ loggedFor: Date.parse('2026-11-01T01:30:45-05:00'), doses: [DOSE] });
    expect(getEntryChanges(original, parseDraft({ note: 'Edited' }, original).data)).toEqual({ note: 'Edited' });
  });

  it('reads a changed time in the zone of the entry', () => {
    const original = createEntry({ timeZone: 'Pacific/Auckland' });
    expect(getEntryChanges(original, parseDraft({ time: '00:30' }, original).data)).toEqual({
      loggedFor: Date.parse('2027-01-14T00:30+13:00'),
      timeZone: 'Pacific/Auckland',
      utcOffsetMinutes: 780,
    });
  });
});
