import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { importText, listFaces, listTimes, LOCATION } from '../../../../test/support/import-text';

const FIXTURES = ['migraine_buddy', 'migraine_buddy_day_first', 'daylio', 'bearable'];
const BEARABLE_HEADER = 'date,weekday,time of day,category,rating/amount,detail,notes\n';

const readFixture = (name) =>
  readFileSync(new URL(`../../../../test/fixtures/imports/${name}.csv`, import.meta.url), 'utf8');

describe('Migraine Buddy', () => {
  it('reads attacks at their own UTC offset and cell', async () => {
    const { entries, plan, dateOrderQuestion } = await importText(readFixture('migraine_buddy'));
    expect(dateOrderQuestion).toBeNull();
    expect(listFaces(entries)).toEqual([1, 2, 2, 1]);
    expect(entries[0]).toMatchObject({
      loggedFor: Date.parse('2025-12-19T22:40-06:00'),
      utcOffsetMinutes: -360,
      cell: { lat: 42, lon: -87.75 },
      symptoms: ['headache', 'nausea', 'lightSensitivity'],
      doses: [
        { name: 'Rizatriptan 10mg', class: 'triptan', count: 1 },
        { name: 'Ibuprofen 200mg', class: 'painkiller', count: 2 },
        { name: 'Excedrin Migraine', class: 'combination', count: 1 },
      ],
      note: 'Storm overnight, felt "heavy".\nEased after sleep.\nLasted: 1d 03h 20m\nPotential Triggers: Stress',
      source: 'import',
    });
    expect(entries[1]).toMatchObject({ cell: LOCATION.cell, note: 'Lasted: 04h 35m\nSymptoms: Throbbing pain' });
    expect(entries[2].doses).toEqual([]);
    expect(plan.medicineClasses.get('Tylenol')).toBeNull();
    expect(entries[3].doses).toEqual([{ name: 'Tylenol', class: 'other', count: 1 }]);
  });

  it.each(['Iniziato', 'Begonnen'])('reads a day-first export whose second column is %s', async (name) => {
    const { entries } = await importText(readFixture('migraine_buddy_day_first').replace('Iniziato', name));
    expect(listTimes(entries)).toEqual(['2025-12-04 16:45', '2025-11-09 11:20', '2025-10-25 21:30']);
    expect(entries[1]).toMatchObject({ symptoms: ['headache'], note: 'Durato: 01h 40m' });
    expect(entries[2].doses.map((dose) => dose.class)).toEqual(['triptan', 'painkiller']);
  });

  it('keeps the names of warning symptoms in the note', async () => {
    const { entries } = await importText(
      readFixture('migraine_buddy').replace('Dizziness', 'Weakness, Confusion, Stiff neck'),
    );
    expect(entries[3].symptoms).toEqual(['headache']);
    expect(entries[3].note).toContain('Weakness, Confusion, Stiff neck');
  });

  it('counts the lines of a multi-line cell', async () => {
    const { problems } = await importText(readFixture('migraine_buddy').replace('"","5"', '"","11"'));
    expect(problems).toEqual([{ lineNumber: 7, code: 'rating', value: '11' }]);
  });
});

describe('Daylio', () => {
  it('applies assigned moods and confirmed activities only', async () => {
    const { entries, plan } = await importText(readFixture('daylio'), {
      confirmedActivities: new Set(['headache', 'ibuprofen']),
    });
    expect([...plan.activityMatches.keys()]).toEqual(['dizzy', 'headache', 'nausea', 'ibuprofen']);
    expect(listTimes(entries)).toEqual([
      '2025-04-10 20:45',
      '2025-04-09 12:20',
      '2025-04-09 00:15',
      '2025-04-07 07:05',
    ]);
    expect(listFaces(entries)).toEqual([5, 2, 1, 3]);
    expect(entries[2]).toMatchObject({
      symptoms: ['headache'],
      doses: [{ name: 'ibuprofen', class: 'painkiller', count: 1 }],
      note: 'Stormy night\nWoke twice, head felt "tight".\nnausea',
    });
  });
});

describe('Bearable', () => {
  it('creates one entry per date and period', async () => {
    const { entries } = await importText(readFixture('bearable'));
    expect(listTimes(entries)).toEqual(['2025-05-01 08:10', '2025-05-02 09:35', '2025-05-23 21:00']);
    expect(entries).toMatchObject([
      { face: 4, note: 'Clear sky, calm morning.' },
      { face: 1, symptoms: ['headache'], doses: [{ name: 'Naproxen 250mg', class: 'painkiller', count: 1 }] },
      { face: 3, symptoms: ['backPain'] },
    ]);
  });

  it('moves a dose to the nearest entry, asks for the face of a date without one, and counts other categories', async () => {
    const { entries, omittedCounts } = await importText(`${BEARABLE_HEADER}5th Jan 2022,,pre,Mood,9,,
5th Jan 2022,,pm,Mood,9,,
5th Jan 2022,,pm,Symptom,2,Itch (Moderate),
5th Jan 2022,,17:00,Meds/Supplements,2,Aspirin (tablets),
6th Jan 2022,,am,Meds/Supplements,"1,000",Aspirin (mg),
6th Jan 2022,,,Sleep,7:30,,`);
    expect(entries).toMatchObject([
      { face: 5, doses: [] },
      { face: 2, note: 'Itch', doses: [{ count: 2 }] },
      { face: 4, doses: [{ name: 'Aspirin 1000mg', count: 1 }] },
    ]);
    expect([...omittedCounts]).toEqual([['Sleep', 1]]);
  });
});

describe.each(FIXTURES)('%s saved in another way', (fixture) => {
  const rows = Papa.parse(readFixture(fixture)).data;
  it.each([
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs and CR', Papa.unparse(rows, { delimiter: '\t', newline: '\r' })],
    ['a title and empty rows', `My diary\n\n${Papa.unparse(rows)}\n,,,\n`],
    ['reversed columns', Papa.unparse(rows.map((cells) => cells.toReversed()))],
    ['spaces after commas', Papa.unparse(rows, { delimiter: ', ', quotes: true })],
  ])('gives the same entries with %s', async (_, text) => {
    expect((await importText(text)).entries).toEqual((await importText(readFixture(fixture))).entries);
  });
});

it.each([
  { text: '\n', code: 'empty' },
  { text: BEARABLE_HEADER, code: 'empty' },
  { text: `Date,Pain${'\n2025-03-01,7'.repeat(50_001)}`, code: 'tooManyRows' },
  { text: 'Name,Price\nTea,300', code: 'unknownFormat' },
  { text: 'Date,Steps\n2025-03-01,9000', code: 'unknownFormat' },
  { text: 'Date,Pain,Note\n2025-03-01,7,Caf\uFFFD', code: 'notUtf8' },
  { text: 'full_date,mood\n2025-03-01,rad', code: 'missingColumn', detail: 'time' },
  { text: 'Date,Pain,Note\n2025-03-01,7,\n2025-03-02,7,"rain\n2025-03-03,7,', code: 'unbalancedQuotes', detail: '3' },
])('refuses a file with $code', async ({ text, ...expected }) => {
  await expect(importText(text)).rejects.toMatchObject(expected);
});
