import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareUnwellShares, computeFisherPValue } from './fisher-exact';

const toDayCount = ([unwellCount, dayCount]) => ({ unwellCount, dayCount });

describe('compareUnwellShares', () => {
  it.each([
    { first: [9, 18], second: [11, 42], pValue: 0.1335, verdict: 'notClearlyDifferent' },
    { first: [2, 6], second: [0, 19], pValue: 0.05, verdict: 'notClearlyDifferent' },
    { first: [3, 4], second: [1, 4], pValue: 34 / 70, verdict: 'notClearlyDifferent' },
    { first: [0, 10], second: [0, 20], pValue: 1, verdict: 'notClearlyDifferent' },
    { first: [10, 10], second: [20, 20], pValue: 1, verdict: 'notClearlyDifferent' },
    { first: [5, 5], second: [0, 5], pValue: 2 / 252, verdict: 'higher' },
    { first: [0, 5], second: [5, 5], pValue: 2 / 252, verdict: 'lower' },
    { first: [5, 5], second: [10, 85], pValue: 0.0001, verdict: 'higher' },
  ])('returns $verdict for $first against $second', ({ first, second, pValue, verdict }) => {
    expect(compareUnwellShares(toDayCount(first), toDayCount(second))).toEqual({
      pValue: expect.closeTo(pValue, 4),
      verdict,
    });
  });
});

it('computes a p-value in (0, 1] that does not depend on the order of the groups', () => {
  const dayCounts = fc.tuple(fc.nat(90), fc.nat(90)).map(([unwell, well]) => toDayCount([unwell, unwell + well]));
  fc.assert(
    fc.property(dayCounts, dayCounts, (first, second) => {
      const pValue = computeFisherPValue(first, second);
      expect(pValue).toBeGreaterThan(0);
      expect(pValue).toBeLessThanOrEqual(1);
      expect(computeFisherPValue(second, first) / pValue).toBeCloseTo(1, 9);
    }),
    { seed: 1 },
  );
});
