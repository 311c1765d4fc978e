import { expect, it, vi } from 'vitest';
import { readRangeHealthData } from './read-health-data';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const EMPTY_DATA = {
  sleepIntervals: [],
  heartRateVariability: { method: 'sdnn', samples: [] },
  restingHeartRates: [],
  headaches: [],
};
const PARTIAL_DATA = { ...EMPTY_DATA, restingHeartRates: [{ time: Date.parse('2027-03-05'), value: 60 }] };

it.each([
  { scenario: 'a reported denial', data: null, expected: null },
  { scenario: 'the empty lists that conceal a HealthKit denial', data: EMPTY_DATA, expected: null },
  { scenario: 'an empty store without headache records', data: { ...EMPTY_DATA, headaches: null }, expected: null },
  { scenario: 'access to one type only', data: PARTIAL_DATA, expected: PARTIAL_DATA },
])('reads from the day before the range, and handles $scenario', async ({ data, expected }) => {
  const readHealthData = vi.fn().mockResolvedValue(data);
  expect(await readRangeHealthData({ readHealthData }, MARCH, 'America/Denver')).toBe(expected);
  expect(readHealthData).toHaveBeenCalledExactlyOnceWith({
    startTime: Date.parse('2027-02-28T00:00-07:00'),
    endTime: Date.parse('2027-04-01T00:00-06:00'),
  });
});
