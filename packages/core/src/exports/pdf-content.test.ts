import { describe, expect, it } from 'vitest';
import { createEntryFields } from '../entries';
import { getCellKey } from '../pressure';
import { addDays, toEpochHour } from '../time';
import { findExportPeriodError, getWholeDiaryPeriod } from './export-period';
import { createPdfContent } from './pdf-content';

const TOKYO = { lat: 35.75, lon: 139.75 };
const DENVER = { lat: 39.75, lon: -105 };
const today = '2027-01-13';
const startHour = toEpochHour(Date.parse('2026-01-01'));
const dropHour = toEpochHour(Date.parse('2027-01-03T12:00Z'));
const createSeries = (getTenths) => ({
  startHour,
  tenths: Array.from({ length: 400 * 24 }, (_, index) => getTenths(startHour + index)),
});
const seriesByCell = new Map([
  [getCellKey(TOKYO), createSeries((hour) => (hour < dropHour ? 10_130 : 10_080))],
  [getCellKey(DENVER), createSeries(() => 8350)],
]);

function createEntry(date, fields = {}) {
  const loggedFor = Date.parse(`${date}T12:00Z`);
  return {
    id: 'entry-id',
    ...createEntryFields({
      face: 4,
      loggedFor,
      createdAt: loggedFor,
      timeZone: 'UTC',
      cell: TOKYO,
      note: date,
      ...fields,
    }),
  };
}
const createContent = (entries, startDate, endDate, overrides = {}) =>
  createPdfContent({ entries, period: { startDate, endDate }, today, seriesByCell, ...overrides });

describe('createPdfContent', () => {
  const entries = [
    createEntry('2027-01-04', { face: 1 }),
    ...['03', '02', '01'].map((day) => createEntry(`2027-01-${day}`)),
  ];

  it('holds only the entries of the period, oldest first, without coordinates or IDs', () => {
    const content = createContent(entries, '2027-01-02', '2027-01-03');
    expect(content.entries.map(({ note }) => note)).toEqual(['2027-01-02', '2027-01-03']);
    expect(JSON.stringify(content)).not.toMatch(/139\.75|entry-id/);
  });

  it('counts an unwell entry on the day after the period for its last day', () => {
    expect(createContent(entries, '2027-01-02', '2027-01-03').counts).toMatchObject({
      dropDays: { unwellCount: 1, dayCount: 1 },
      otherDays: { unwellCount: 0, dayCount: 1 },
    });
  });

  it('marks a move between cells, which is no drop, and does not count today', () => {
    const { days, counts } = createContent(
      [createEntry('2027-01-11'), createEntry('2027-01-12', { cell: DENVER })],
      '2027-01-01',
      today,
    );
    expect(days.map(({ hasCellChanged }) => hasCellChanged)).toEqual([true, true, false]);
    expect(days.map(({ isDropDay }) => isDropDay)).toEqual([false, false, null]);
    expect(counts.windowDayCount).toBe(2);
  });

  it('leaves lapses out only of a period longer than 90 days', () => {
    const sparseEntries = [createEntry('2026-10-14'), createEntry('2027-01-12')];
    expect(createContent(sparseEntries, '2026-10-15', today).counts).toMatchObject({
      windowDayCount: 90,
      lapseDayCount: 0,
    });
    expect(createContent(sparseEntries, '2026-10-14', today).counts).toMatchObject({
      windowDayCount: 2,
      lapseDayCount: 89,
    });
  });

  it.each([
    { startDate: '2026-10-16', windowStartDate: '2026-10-15', windowDayCount: 90 },
    { startDate: '2026-01-14', windowStartDate: '2026-01-13', windowDayCount: 365 },
    { startDate: '2026-12-01', windowStartDate: '2026-12-01', windowDayCount: 43 },
  ])(
    'counts $windowDayCount days for the period from $startDate to today',
    ({ startDate, windowStartDate, windowDayCount }) => {
      const weeklyEntries = Array.from({ length: 54 }, (_, index) => createEntry(addDays(today, -7 * index)));
      const { days, counts } = createContent(weeklyEntries, startDate, today);
      expect(counts).toMatchObject({ startDate: windowStartDate, endDate: '2027-01-12', windowDayCount });
      expect(days[0].date).toBe(startDate);
    },
  );

  it('has no counts while a series is absent', () => {
    expect(createContent(entries, '2027-01-01', today, { seriesByCell: new Map() }).counts).toBeNull();
  });
});

describe('export periods', () => {
  it('spans the whole diary, including an entry that is dated tomorrow', () => {
    expect(getWholeDiaryPeriod([createEntry('2027-01-14'), createEntry('2020-02-29')], today)).toEqual({
      startDate: '2020-02-29',
      endDate: '2027-01-14',
    });
  });

  it.each([
    [today, today, undefined],
    ['0002-01-01', today, 'tooEarly'],
    [today, '2027-01-14', 'inFuture'],
    [today, '2027-01-12', 'reversed'],
  ])('validates %s to %s as %s', (startDate, endDate, expected) => {
    expect(findExportPeriodError({ startDate, endDate }, today)?.reason).toBe(expected);
  });
});
