import { MISSING_TENTHS, type GlobalField } from '../archive/global-field';

const FRACTION_BIT_COUNT = 16;
const FIXED_POINT_HALF = toFixedPoint(0.5);

export interface StepField {
  step: number;
  tenths: GlobalField;
}

function toFixedPoint(value: number): number {
  return Math.round(value * 2 ** FRACTION_BIT_COUNT) | 0;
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

  const [beforeField, startField, endField, afterField] = [before.tenths, start.tenths, end.tenths, after.tenths];
  const field = new Int16Array(startField.length);
  for (let index = 0; index < field.length; index++) {
    const beforeTenths = beforeField[index]!;
    const startTenths = startField[index]!;
    const endTenths = endField[index]!;
    const afterTenths = afterField[index]!;
    if (beforeTenths === MISSING_TENTHS || startTenths === MISSING_TENTHS) continue;
    if (endTenths === MISSING_TENTHS || afterTenths === MISSING_TENTHS) continue;
    const change =
      Math.imul(changeWeight, endTenths - startTenths) +
      Math.imul(startTangentWeight, endTenths - beforeTenths) +
      Math.imul(endTangentWeight, afterTenths - startTenths);
    field[index] = startTenths + ((change + FIXED_POINT_HALF) >> FRACTION_BIT_COUNT);
  }
  return field;
}
