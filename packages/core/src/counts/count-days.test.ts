import { describe, expect, it } from 'vitest';
import { createEntryOn, DENVER } from '../../../../test/support/dated-entries';
import { getCellKey } from '../pressure';
import { classifyDays, listRequiredSeries, listWindowDays } from './count-days';

const TODAY = '2027-01-13';
const TOKYO = { cell: { lat: 35.75, lon: 139.75 }, timeZone: 'Asia/Tokyo' };

describe('listWindowDays', () => {
  it.each([
    { scenario: 'no entry', dates: [], dayCount: 0, startDate: undefined },
    { scenario: 'a first entry today', dates: [TODAY], dayCount: 0, startDate: undefined },
    { scenario: 'a first entry yesterday', dates: ['2027-01-12'], dayCount: 1, startDate: '2027-01-12' },
    { scenario: 'a first entry 89 days ago', dates: [TODAY, '2026-10-16'], dayCount: 89, startDate: '2026-10-16' },
    { scenario: 'a first entry 91 days ago', dates: ['2026-10-14'], dayCount: 90, startDate: '2026-10-15' },
  ])('returns $dayCount days for $scenario', ({ dates, dayCount, startDate }) => {
    const days = listWindowDays(
      dates.map((date) => createEntryOn(date)),
      TODAY,
      90,
    );
    expect([days.length, days[0]?.date]).toEqual([dayCount, startDate]);
  });

  it('counts an unwell entry for its own date and the date before, including an entry of today', () => {
    const entries = [
      createEntryOn('2027-01-08', { face: 3 }),
      createEntryOn('2027-01-10', { face: 2, time: '08:00' }),
      createEntryOn('2027-01-10', { face: 5, time: '20:00' }),
      createEntryOn(TODAY, { face: 1 }),
    ];
    expect(listWindowDays(entries, TODAY, 90).map((day) => [day.date, day.isLogged, day.unwellReason])).toEqual([
      ['2027-01-08', true, null],
      ['2027-01-09', false, 'nextDay'],
      ['2027-01-10', true, 'sameDay'],
      ['2027-01-11', false, null],
      ['2027-01-12', false, 'nextDay'],
    ]);
  });

  it('takes only the cell from the latest entry before the window', () => {
    const entries = [createEntryOn('2020-06-01', { ...TOKYO, face: 1 }), createEntryOn('2019-06-01')];
    expect(listWindowDays(entries, TODAY, 90)[0]).toMatchObject({
      cell: TOKYO.cell,
      isLogged: false,
      unwellReason: null,
    });
  });
});

describe('classifyDays', () => {
  const entries = [
    createEntryOn('2027-01-09', TOKYO),
    createEntryOn('2027-01-11', { ...TOKYO, time: '08:00' }),
    createEntryOn('2027-01-11', { ...DENVER, time: '20:00' }),
  ];
  const days = listWindowDays(entries, TODAY, 90);
  const seriesEntries = listRequiredSeries(days).map(({ cell, startHour, endHour }) => [
    getCellKey(cell),
    { startHour, tenths: Array(endHour - startHour).fill(cell === TOKYO.cell ? 10130 : 8350) },
  ]);

  it('makes no drop day of a move from a 1013 hPa cell to an 835 hPa cell', () => {
    expect(classifyDays(days, new Map(seriesEntries))).toMatchObject(
      [TOKYO, TOKYO, DENVER, DENVER].map(({ cell }) => ({
        cell,
        isDropDay: false,
        maxDropTenths: 0,
        dailyRangeTenths: 0,
      })),
    );
  });

  it('leaves the days of a cell without a series undetermined', () => {
    const classifiedDays = classifyDays(days, new Map(seriesEntries.slice(0, 1)));
    expect(classifiedDays.map((day) => day.isDropDay)).toEqual([false, false, null, null]);
  });
});
