import { describe, expect, it } from 'vitest';
import { findPeriodError, listPeriodDates, mergePeriodLists, suggestEndDate } from '.';

const TODAY = '2027-01-13';
const createPeriod = (id, startDate, endDate = null) => ({ id, startDate, endDate });
const storedPeriod = createPeriod('stored', '2026-12-29', '2027-01-02');

it.each([
  { period: createPeriod('new', TODAY, TODAY), expected: null },
  { period: createPeriod('new', '2027-01-03'), expected: null },
  { period: createPeriod('stored', '2026-12-30', '2027-01-03'), expected: null },
  { period: createPeriod('new', '2027-01-14'), expected: 'startInFuture' },
  { period: createPeriod('new', TODAY, '2027-01-14'), expected: 'endInFuture' },
  { period: createPeriod('new', TODAY, '2027-01-12'), expected: 'endBeforeStart' },
  { period: createPeriod('new', '2027-01-02'), expected: 'overlap' },
  { period: createPeriod('new', '2026-12-20', '2027-01-05'), expected: 'overlap' },
])('findPeriodError returns $expected for $period.startDate to $period.endDate', ({ period, expected }) => {
  expect(findPeriodError(period, [storedPeriod], TODAY)).toBe(expected);
});

it('suggests no end date after today', () => {
  expect(suggestEndDate(createPeriod('new', '2027-01-01'), TODAY)).toBe('2027-01-05');
  expect(suggestEndDate(createPeriod('new', '2027-01-12'), TODAY)).toBe(TODAY);
});

describe('listPeriodDates', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-31' };

  it('clips to the range and extends an ongoing period to today', () => {
    const dates = listPeriodDates([createPeriod('new', '2027-01-12'), storedPeriod], range, TODAY);
    expect(dates).toEqual(['2027-01-01', '2027-01-02', '2027-01-12', TODAY]);
  });

  it('counts only the start of a period whose end was never entered', () => {
    expect(listPeriodDates([createPeriod('new', '2027-01-12')], range, '2027-03-01')).toEqual(['2027-01-12']);
  });
});

describe('mergePeriodLists', () => {
  it('adds new periods and fills in an end date, idempotently', () => {
    const incoming = [createPeriod('new', '2027-01-12'), storedPeriod];
    const merged = mergePeriodLists([{ ...storedPeriod, endDate: null }], incoming);
    expect(merged).toEqual(incoming);
    expect(mergePeriodLists(merged, incoming)).toEqual(merged);
  });

  it('keeps stored dates in a conflict', () => {
    const incoming = [createPeriod('stored', '2026-11-01', '2026-11-04'), createPeriod('overlapping', '2027-01-01')];
    expect(mergePeriodLists([storedPeriod], incoming)).toEqual([storedPeriod]);
  });
});
