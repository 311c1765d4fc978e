import { GribError } from './grib-error';
import type { Section } from './section';

/** Converts packed integers to the parameter's unit. */
export interface Scaling {
  referenceValue: number;
  binaryFactor: number;
  decimalFactor: number;
}

export function parseScaling(packing: Section): Scaling {
  const referenceValue = packing.readFloat(12);
  const binaryFactor = 2 ** packing.readSigned(16, 2);
  const decimalFactor = 10 ** -packing.readSigned(18, 2);
  if (!Number.isFinite((referenceValue + binaryFactor) * decimalFactor)) {
    throw new GribError('The reference value or a scale factor is not finite');
  }
  return { referenceValue, binaryFactor, decimalFactor };
}

export function scaleInteger(integer: number, { referenceValue, binaryFactor, decimalFactor }: Scaling): number {
  return (referenceValue + integer * binaryFactor) * decimalFactor;
}

export function scaleIntegers(values: Float64Array, scaling: Scaling): void {
  for (let index = 0; index < values.length; index++) values[index] = scaleInteger(values[index]!, scaling);
}
