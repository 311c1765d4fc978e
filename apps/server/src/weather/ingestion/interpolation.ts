import type { GlobalField } from '../archive/global-field';

const FRACTION_BIT_COUNT = 16;

export interface StepField {
  step: number;
  tenths: GlobalField;
}

function toFixedPoint(value: number): number {
  return Math.round(value * 2 ** FRACTION_BIT_COUNT);
}

function evaluateSpline(
  before: GlobalField,
  start: GlobalField,
  end: GlobalField,
  after: GlobalField,
  weights: Int32Array,
  output: GlobalField,
): void {
  const changeWeight = weights[0]!;
  const startTangentWeight = weights[1]!;
  const endTangentWeight = weights[2]!;
  const fractionBitCount = FRACTION_BIT_COUNT | 0;
  const half = 1 << (fractionBitCount - 1);
  for (let index = 0; index < output.length; index++) {
    const beforeTenths = before[index]!;
    const startTenths = start[index]!;
    const endTenths = end[index]!;
    const afterTenths = after[index]!;
    // Only MISSING_TENTHS is below 1.
    if (((beforeTenths - 1) | (startTenths - 1) | (endTenths - 1) | (afterTenths - 1)) < 0) continue;
    const change =
      Math.imul(changeWeight, endTenths - startTenths) +
      Math.imul(startTangentWeight, endTenths - beforeTenths) +
      Math.imul(endTangentWeight, afterTenths - startTenths);
    output[index] = startTenths + ((change + half) >> fractionBitCount);
  }
}

/**
 * Evaluates the Catmull-Rom spline at `step`, between `start` and `end`. Steps may be unevenly spaced. At either end
 * of a run, `before` repeats `start` or `after` repeats `end`. A cell that is missing in any field stays missing.
 */
export function interpolateField(
  [before, start, end, after]: [StepField, StepField, StepField, StepField],
  step: number,
): GlobalField {
  const intervalHours = end.step - start.step;
  const fraction = (step - start.step) / intervalHours;
  // The cubic Hermite basis, with central differences as tangents.
  const changeWeight = toFixedPoint(fraction ** 2 * (3 - 2 * fraction));
  const startTangentWeight = toFixedPoint((fraction * (1 - fraction) ** 2 * intervalHours) / (end.step - before.step));
  const endTangentWeight = toFixedPoint((fraction ** 2 * (fraction - 1) * intervalHours) / (after.step - start.step));

  const field = new Int16Array(start.tenths.length);
  const weights = Int32Array.of(changeWeight, startTangentWeight, endTangentWeight);
  evaluateSpline(before.tenths, start.tenths, end.tenths, after.tenths, weights, field);
  return field;
}
