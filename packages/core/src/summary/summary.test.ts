import { describe, expect, it } from 'vitest';
import { createEntryOn } from '../../../../test/support/dated-entries';
import { getMonthRange, listCalendarWeeks, toEpochMonth } from './calendar';
import { createDoctorSummary } from './doctor-summary';
import { getMedicineDayCount, summarizeRange } from './range-summary';

const createDose = (name, medicationClass) => ({ name, class: medicationClass, count: 1 });

describe('summarizeRange', () => {
  const summary = summarizeRange(
    [
      createEntryOn('2027-02-01', { face: 1, time: '00:00' }),
      createEntryOn('2027-01-31', {
        face: 3,
        time: '23:59',
        symptoms: ['nausea'],
        doses: [createDose('Ibuprofen', 'painkiller')],
        impact: 0,
      }),
      createEntryOn('2027-01-05', {
        face: 1,
        symptoms: ['headache', 'nausea'],
        doses: [createDose(' ibuprofen', 'painkiller')],
        impact: 3,
      }),
      createEntryOn('2027-01-05', {
        face: 2,
        time: '20:00',
        symptoms: ['headache'],
        doses: [createDose('Excedrin', 'combination'), createDose('Aspirin', 'painkiller')],
        tags: ['stress'],
        impact: 1,
      }),
      createEntryOn('2027-01-01', { time: '00:00', doses: [createDose('Propranolol', 'other')] }),
    ],
    { startDate: '2027-01-01', endDate: '2027-01-31' },
  );

  it('counts distinct dates inside the range, without the next-day rule', () => {
    expect(summary).toMatchObject({
      dayCount: 31,
      loggedDayCount: 3,
      unwellDayCount: 1,
      headacheDayCount: 1,
      acuteMedicationDayCount: 2,
    });
  });

  it('gives a date its worst face and highest impact', () => {
    expect(summary.loggedDays.map((day) => day.worstFace)).toEqual([4, 1, 3]);
    expect(summary.impactDayCounts).toEqual({ 0: 1, 1: 0, 2: 0, 3: 1 });
  });

  it('ranks symptoms and tags by their number of dates', () => {
    expect(summary.symptoms).toEqual([
      { value: 'nausea', dayCount: 2 },
      { value: 'headache', dayCount: 1 },
    ]);
    expect(summary.tags).toEqual([{ value: 'stress', dayCount: 1 }]);
  });

  it('lists medicines by group, and merges spellings of one name', () => {
    expect(summary.medication).toEqual({
      painkiller: {
        dayCount: 2,
        medicines: [
          { value: 'Ibuprofen', dayCount: 2 },
          { value: 'Aspirin', dayCount: 1 },
        ],
      },
      triptanOrSimilar: { dayCount: 1, medicines: [{ value: 'Excedrin', dayCount: 1 }] },
      other: { dayCount: 1, medicines: [{ value: 'Propranolol', dayCount: 1 }] },
    });
    expect(getMedicineDayCount(summary.medication.painkiller, 'IBUPROFEN')).toBe(2);
    expect(getMedicineDayCount(summary.medication.painkiller, 'Excedrin')).toBe(0);
  });
});

describe('createDoctorSummary', () => {
  // In Denver, 2026-11-01 has 25 hours. On 2026-12-01 it is the last date of the middle block.
  it.each([
    { date: '2026-09-02', time: '23:59', expectedCounts: [0, 0, 0] },
    { date: '2026-09-03', time: '00:00', expectedCounts: [1, 0, 0] },
    { date: '2026-10-02', time: '23:59', expectedCounts: [1, 0, 0] },
    { date: '2026-10-03', time: '00:00', expectedCounts: [0, 1, 0] },
    { date: '2026-11-01', time: '23:59', expectedCounts: [0, 1, 0] },
    { date: '2026-11-02', time: '00:00', expectedCounts: [0, 0, 1] },
    { date: '2026-12-01', time: '23:59', expectedCounts: [0, 0, 1] },
  ])('counts an unwell entry at $date $time as $expectedCounts', ({ date, time, expectedCounts }) => {
    const { blocks, total } = createDoctorSummary([createEntryOn(date, { time, face: 2 })], '2026-12-01');
    expect(blocks.map((block) => block.unwellDayCount)).toEqual(expectedCounts);
    expect(total).toMatchObject({ dayCount: 90, unwellDayCount: Math.max(...expectedCounts) });
  });
});

describe('calendar', () => {
  it.each([
    { date: '2028-02-10', monthOffset: 0, startDate: '2028-02-01', endDate: '2028-02-29' },
    { date: '2027-03-31', monthOffset: -1, startDate: '2027-02-01', endDate: '2027-02-28' },
    { date: '2027-01-01', monthOffset: -1, startDate: '2026-12-01', endDate: '2026-12-31' },
  ])('finds the month $monthOffset from $date', ({ date, monthOffset, ...expectedRange }) => {
    expect(getMonthRange(toEpochMonth(date) + monthOffset)).toEqual(expectedRange);
  });

  it.each([
    { firstDayOfWeek: 0, weekCount: 5, firstDate: '2027-01-31', lastDate: '2027-03-06' },
    { firstDayOfWeek: 1, weekCount: 4, firstDate: '2027-02-01', lastDate: '2027-02-28' },
    { firstDayOfWeek: 6, weekCount: 5, firstDate: '2027-01-30', lastDate: '2027-03-05' },
  ])(
    'covers February 2027 with $weekCount weeks that start on day $firstDayOfWeek',
    ({ firstDayOfWeek, ...expected }) => {
      const weeks = listCalendarWeeks({ startDate: '2027-02-01', endDate: '2027-02-28' }, firstDayOfWeek);
      expect({ weekCount: weeks.length, firstDate: weeks[0][0], lastDate: weeks.at(-1)[6] }).toEqual(expected);
    },
  );
});
