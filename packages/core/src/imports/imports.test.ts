import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { getEntryDateTime } from '../entries';
import { createImportedEntry, parseImportTable, planImport, readImportTable } from '.';

const NOW = Date.parse('2027-01-13T15:00Z');
const LOCATION = { cell: { lat: 40.75, lon: -74 }, timeZone: 'America/New_York' };
const FIXTURES = ['migraine_buddy', 'migraine_buddy_day_first', 'daylio', 'bearable'];
const BEARABLE_HEADER = 'date,weekday,time of day,category,rating/amount,detail,notes\n';

const ignoreProgress = async () => {};
const readFixture = (name) =>
  readFileSync(new URL(`../../../../test/fixtures/imports/${name}.csv`, import.meta.url), 'utf8');
const listTimes = (entries) => entries.map((entry) => Object.values(getEntryDateTime(entry)).join(' '));
const listFaces = (entries) => entries.map(({ face }) => face);

async function importText(text, { dateOrder, ratingColumn, ...choiceOverrides } = {}) {
  const table = await readImportTable(text, ignoreProgress);
  const parsed = await parseImportTable(table, { today: '2027-01-13', dateOrder, ratingColumn }, ignoreProgress);
  const plan = planImport(parsed, [], () => undefined);
  const choices = {
    location: LOCATION,
    faces: new Map([
      ['plain/foggy', 2],
      ['doseOnly/', 4],
    ]),
    medicineClasses: new Map(),
    confirmedActivities: new Set(),
    ...choiceOverrides,
  };
  const entries = plan.newRows.map((row) => ({
    ...createImportedEntry(row, { plan, choices, batchId: '', now: NOW }),
    id: null,
  }));
  return { ...parsed, format: table.format, plan, entries };
}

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
6th Jan 2022,,am,Meds/Supplements,1,Aspirin (tablets),
6th Jan 2022,,,Sleep,7:30,,`);
    expect(entries).toMatchObject([
      { face: 5, doses: [] },
      { face: 2, note: 'Itch', doses: [{ count: 2 }] },
      { face: 4, doses: [{ count: 1 }] },
    ]);
    expect([...omittedCounts]).toEqual([['Sleep', 1]]);
  });
});

describe('spreadsheet', () => {
  it.each([
    ['2025-03-02', '2025-03-02 12:00'],
    ['2025/3/2 8:05', '2025-03-02 08:05'],
    ['２０２５年３月２日（日）', '2025-03-02 12:00'],
    ['"Sunday, March 2nd, 2025"', '2025-03-02 12:00'],
    ['02-Mar-25', '2025-03-02 12:00'],
    ['31.01.2025 08:45\u202fPM', '2025-01-31 20:45'],
    ['45718.25', '2025-03-02 06:00'],
    ['2025-03-02T03:00:00.000Z', '2025-03-01 22:00'],
    ['2025-03-02T03:00:00+09:00', '2025-03-02 03:00'],
    ['2027-01-13', '2027-01-13 10:00'],
  ])('reads the date %s', async (cell, expected) => {
    expect(listTimes((await importText(`Date,Pain\n${cell},7`)).entries)).toEqual([expected]);
  });

  it.each([
    { dates: ['1/2/2022', '3/3/2022'], expected: ['2022-02-01', '2022-01-02'] },
    { dates: ['25/01/13', '25/01/14'], expected: ['2013-01-25', '2025-01-13'] },
    { dates: ['13/1/2022', '1/14/2022', '1/2/2022'], expected: ['2022-02-01', '2022-01-02'] },
    { dates: ['1/2/2022', '13/2/2022'], expected: undefined },
    { dates: ['3/3/2022'], expected: undefined },
  ])('offers $expected for $dates', async ({ dates, expected }) => {
    const { dateOrderQuestion } = await importText(`Date,Pain\n${dates.map((date) => `${date},7`).join('\n')}`);
    expect(dateOrderQuestion?.answers.map(({ date }) => date)).toEqual(expected);
  });

  it.each([
    { name: 'Pain', ratings: [0, 3, 4, 7], expected: [5, 3, 2, 1] },
    { name: 'Pain (0-10)', ratings: [1, 5], expected: [4, 2] },
    { name: '頭痛', ratings: [1, 5], expected: [5, 1] },
    { name: 'Mood', ratings: [1, 5], expected: [1, 5] },
    { name: 'Feeling', ratings: [0, 10], expected: [1, 5] },
  ])('suggests a scale for $name', async ({ name, ratings, expected }) => {
    const rows = ratings.map((rating, index) => `8,2025-03-0${index + 1},${rating}`);
    expect(listFaces((await importText([`Sleep,Date,${name}`, ...rows].join('\n'))).entries)).toEqual(expected);
  });

  it('reads a file without a header', async () => {
    expect(listFaces((await importText('2025-03-01;7,5\n2025-03-02;0')).entries)).toEqual([1, 5]);
  });

  it('reports each unreadable row with its line and cause', async () => {
    const { entries, problems } = await importText(`Date,Time,Pain,Medication,Note
2025-02-30,,7,,
2025-03-01,25:00,7,,

2025-03-02,,,,
2027-01-14,,7,,
2025-03-03,,7,100x Aspirin,
2025-03-04,,7,,rain, then sun
2025-03-05,,7,,${'a'.repeat(10_001)}
2025-03-06,,7,"Zolmitriptan 2,5mg",${'a'.repeat(10_000)}`);
    expect(problems.map(({ lineNumber, code }) => `${lineNumber} ${code}`)).toEqual([
      '2 date',
      '3 time',
      '5 rating',
      '6 inFuture',
      '7 medication',
      '8 extraCells',
      '9 noteTooLong',
    ]);
    expect(entries).toMatchObject([{ note: 'a'.repeat(10_000), doses: [{ class: 'triptan' }] }]);
  });

  it('keeps quoted cells and line numbers across chunks', async () => {
    const notes = Array.from({ length: 400 }, (_, index) => `${index} "a",\n${'b""'.repeat(300)}`);
    const { entries, problems } = await importText(
      Papa.unparse([['Date', 'Pain', 'Note'], ...notes.map((note) => ['2025-03-01', 7, note]), ['Total', 9]]),
    );
    expect(entries.map(({ note }) => note)).toEqual(notes);
    expect(problems).toEqual([{ lineNumber: 802, code: 'date', value: 'Total' }]);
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
  { text: 'Name,Price\nTea,300', code: 'unknownFormat' },
  { text: 'Date,Steps\n2025-03-01,9000', code: 'unknownFormat' },
  { text: 'Date,Pain,Note\n2025-03-01,7,Caf\uFFFD', code: 'notUtf8' },
  { text: 'full_date,mood\n2025-03-01,rad', code: 'missingColumn', detail: 'time' },
  { text: 'Date,Pain,Note\n2025-03-01,7,\n2025-03-02,7,"rain\n2025-03-03,7,', code: 'unbalancedQuotes', detail: '3' },
])('refuses a file with $code', async ({ text, ...expected }) => {
  await expect(importText(text)).rejects.toMatchObject(expected);
});
