import { MISSING_TENTHS, type GlobalField } from '../archive/global-field';

export interface StepField {
  step: number;
  tenths: GlobalField;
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
  const changeWeight = fraction ** 2 * (3 - 2 * fraction);
  const startTangentWeight = (fraction * (1 - fraction) ** 2 * intervalHours) / (end.step - before.step);
  const endTangentWeight = (fraction ** 2 * (fraction - 1) * intervalHours) / (after.step - start.step);

  const field = new Int16Array(start.tenths.length);
  for (let index = 0; index < field.length; index++) {
    const beforeTenths = before.tenths[index]!;
    const startTenths = start.tenths[index]!;
    const endTenths = end.tenths[index]!;
    const afterTenths = after.tenths[index]!;
    if (beforeTenths === MISSING_TENTHS || startTenths === MISSING_TENTHS) continue;
    if (endTenths === MISSING_TENTHS || afterTenths === MISSING_TENTHS) continue;
    const changeTenths =
      changeWeight * (endTenths - startTenths) +
      startTangentWeight * (endTenths - beforeTenths) +
      endTangentWeight * (afterTenths - startTenths);
    // The array truncates, so adding 0.5 rounds a positive value.
    field[index] = startTenths + changeTenths + 0.5;
  }
  return field;
}
