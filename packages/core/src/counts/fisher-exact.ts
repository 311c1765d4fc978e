export interface DayCount {
  unwellCount: number;
  dayCount: number;
}

export const VERDICTS = ['higher', 'lower', 'notClearlyDifferent'] as const;
export type Verdict = (typeof VERDICTS)[number];

const SIGNIFICANCE_LEVEL = 0.05;
const MIN_PRINTED_P_VALUE = 0.001;
const PROBABILITY_TOLERANCE = 1e-7;
/** Keeps a p-value of exactly 0.05 from becoming significant through floating-point error. */
const SIGNIFICANCE_TOLERANCE = 1e-10;

/** Returns the two-sided p-value of Fisher's exact test on the 2×2 table of both groups. */
export function computeFisherPValue(first: DayCount, second: DayCount): number {
  const totalCount = first.dayCount + second.dayCount;
  const unwellCount = first.unwellCount + second.unwellCount;
  const logFactorials = [0];
  for (let n = 1; n <= totalCount; n++) logFactorials.push(logFactorials[n - 1]! + Math.log(n));
  const getLogBinomial = (n: number, k: number): number =>
    logFactorials[n]! - logFactorials[k]! - logFactorials[n - k]!;
  const getProbability = (firstUnwellCount: number): number =>
    Math.exp(
      getLogBinomial(first.dayCount, firstUnwellCount) +
        getLogBinomial(second.dayCount, unwellCount - firstUnwellCount) -
        getLogBinomial(totalCount, unwellCount),
    );

  const maxProbability = getProbability(first.unwellCount) * (1 + PROBABILITY_TOLERANCE);
  let pValue = 0;
  for (let k = Math.max(0, unwellCount - second.dayCount); k <= Math.min(unwellCount, first.dayCount); k++) {
    const probability = getProbability(k);
    if (probability <= maxProbability) pValue += probability;
  }
  return Math.min(1, pValue);
}

/** Says whether the unwell share of `first` is higher or lower than that of `second`. */
export function compareUnwellShares(first: DayCount, second: DayCount): { pValue: number; verdict: Verdict } {
  const pValue = computeFisherPValue(first, second);
  if (pValue >= SIGNIFICANCE_LEVEL - SIGNIFICANCE_TOLERANCE) return { pValue, verdict: 'notClearlyDifferent' };
  const isHigher = first.unwellCount * second.dayCount > second.unwellCount * first.dayCount;
  return { pValue, verdict: isHigher ? 'higher' : 'lower' };
}

export function formatPValue(pValue: number): string {
  return pValue < MIN_PRINTED_P_VALUE ? `p < ${MIN_PRINTED_P_VALUE}` : `p = ${pValue.toFixed(3)}`;
}
