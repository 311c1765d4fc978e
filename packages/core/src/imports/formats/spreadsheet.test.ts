import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { importText, listFaces, listTimes } from '../../../../../test/support/import-text';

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
  ['"Mo, 20.01.2025 14:30 Uhr"', '2025-01-20 14:30'],
  ['3. März 2025', '2025-03-03 12:00'],
  ['05. Okt 25', '2025-10-05 12:00'],
  ['令和7年3月5日 午後3時半', '2025-03-05 15:30'],
  ['2025/03/08 3:00:00 午後 GMT+9', '2025-03-08 15:00'],
  ['2025-03-09 2:30', '2025-03-09 03:30'],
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
  { name: 'Stärke', ratings: [1, 5], expected: [5, 1] },
  { name: '程度', ratings: [1, 5], expected: [5, 1] },
  { name: '体調不良', ratings: [1, 5], expected: [5, 1] },
  { name: 'Pain (0-3)', ratings: [0, 1, 2, 3], expected: [5, 3, 2, 1] },
  { name: 'Pain (0-5)', ratings: [0, 5], expected: [5, 1] },
  { name: 'Pain', ratings: ['1/10', '5/10'], expected: [4, 2] },
  { name: 'Migraine', ratings: [0, 1], expected: [5, 2] },
  { name: 'Mood', ratings: [1, 5], expected: [1, 5] },
  { name: 'Feeling', ratings: [0, 10], expected: [1, 5] },
])('suggests a scale for $name', async ({ name, ratings, expected }) => {
  const rows = ratings.map((rating, index) => `8,2025-03-0${index + 1},${rating}`);
  expect(listFaces((await importText([`Sleep,Date,${name}`, ...rows].join('\n'))).entries)).toEqual(expected);
});

it('takes the range from the ratings of a long diary', async () => {
  const rows = Array.from({ length: 30 }, (_, index) => `2025-03-${index + 1},${index % 4}`);
  expect((await importText(['Date,Pain', ...rows].join('\n'))).ratingColumn.range).toBe('0-3');
});

it('leaves the direction open under a neutral header', async () => {
  expect((await importText('Date,Score\n2025-03-01,5')).ratingColumn.direction).toBeNull();
});

it.each(['No.', 'Headache duration (h)', 'Headache', 'Excedrin Migraine'])('prefers the rating to %s', async (name) => {
  const { ratingColumn } = await importText(`${name},Date,Pain\n${name === 'Headache' ? 1 : 2},2025-03-01,8`);
  expect(ratingColumn.name).toBe('Pain');
});

it.each([
  ['labelled rows above the header', 'Name:,Jane\nStart date:,January\nDate,Pain\n2025-03-14,5'],
  ['the submission time of a form', 'Timestamp,Date,Pain\n3/18/2025 15:00:00,3/14/2025,5'],
])('ignores %s', async (_, text) => {
  const { entries, problems } = await importText(text);
  expect([listTimes(entries), listFaces(entries), problems]).toEqual([['2025-03-14 12:00'], [1], []]);
});

it.each(['3pm', '3:00 p. m.', '15.00', '15 Uhr', '午後 3:00', '午後3時', '15時00分', '15:00 - 18:00'])(
  'reads the time %s',
  async (cell) => {
    expect(listTimes((await importText(`Date,Time,Pain\n2025-03-01,${cell},7`)).entries)).toEqual(['2025-03-01 15:00']);
  },
);

it('reads a German diary, and keeps a time of day in the note', async () => {
  const { entries } = await importText(
    'Datum;Uhrzeit;Stärke;Symptome;Medikamente;Bemerkungen\n13.01.2025;morgens;4;Übelkeit;Ibuprofen 400;Föhn',
  );
  expect(entries).toMatchObject([
    { face: 2, symptoms: ['nausea'], doses: [{ class: 'painkiller', count: 1 }], note: 'Föhn\nmorgens' },
  ]);
});

it.each([
  { name: 'Meds', cells: ['N', 'FALSE', '–', '×', '無', 'keine', '0.0'], expected: [] },
  {
    name: 'Medication taken',
    cells: ['2 Advil', '2xAdvil', 'Advil x2', 'Advil２錠'],
    expected: [{ name: 'Advil', count: 2 }],
  },
  { name: 'Sumatriptan', cells: ['1', 'x', '○', '50', '50mg'], expected: [{ name: 'Sumatriptan', count: 1 }] },
])('reads the doses $cells under $name', async ({ name, cells, expected }) => {
  const rows = cells.map((cell, index) => `2025-03-0${index + 1},7,${cell}`);
  const { entries } = await importText([`Date,Pain,${name}`, ...rows].join('\n'));
  expect(entries).toMatchObject(cells.map(() => ({ doses: expected })));
});

it('counts the blank days of a prefilled calendar', async () => {
  const result = await importText('Date,Weekday,Pain\n2027-01-11,Mon,\n2027-01-12,Tue,7\n2027-01-14,Thu,');
  expect(result).toMatchObject({ blankRowCount: 2, problems: [], entries: [{ face: 1 }] });
});

it('reads a file without a header', async () => {
  expect(listFaces((await importText('2025-03-01;7,5\n2025-03-02;0')).entries)).toEqual([1, 5]);
});

it('reports each unreadable row with its line and cause', async () => {
  const { entries, problems } = await importText(`Date,Time,Pain,Medication,Note
2025-02-30,,7,,
2025-03-01,25:00,7,,

2025-03-02,,,,rain
2027-01-14,,7,,
2025-03-03,,7,100x Aspirin,
2025-03-04,,7,,rain, then sun
2025-03-05,,7,,${'a'.repeat(10_001)}
2025-03-06,,7,"Zolmitriptan 2,5mg",${'a'.repeat(10_000)}
6-Mar,,7,,
3月6日,,7,,
2025-03-07,evening 8:00,7,,
2025-03-07T08:00+99:00,,7,,`);
  expect(problems.map(({ lineNumber, code }) => `${lineNumber} ${code}`)).toEqual([
    '2 date',
    '3 time',
    '5 rating',
    '6 inFuture',
    '7 medication',
    '8 extraCells',
    '9 noteTooLong',
    '11 incompleteDate',
    '12 incompleteDate',
    '13 time',
    '14 time',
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
