/** Data templates 7.2 (groups of values, each with its own width) and 7.3 (the same, of spatial differences). */
import type { BitReader } from './bit-reader';
import { GribError } from './grib-error';
import type { Section } from './section';

const MAX_MISSING_VALUE_MODE = 2;

/** Fills `output` with the packed integers, and with NaN where a value is coded as missing. */
export function unpackComplex(packing: Section, reader: BitReader, output: Float64Array): void {
  const referenceBitCount = packing.readUnsigned(20, 1);
  // The mode equals the number of codes, counted down from all bits set, that denote a missing value.
  const missingValueMode = packing.readUnsigned(23, 1);
  const groupCount = packing.readUnsigned(32, 4);
  const widthReference = packing.readUnsigned(36, 1);
  const widthBitCount = packing.readUnsigned(37, 1);
  const lengthReference = packing.readUnsigned(38, 4);
  const lengthIncrement = packing.readUnsigned(42, 1);
  const lastGroupLength = packing.readUnsigned(43, 4);
  const lengthBitCount = packing.readUnsigned(47, 1);
  if (missingValueMode > MAX_MISSING_VALUE_MODE)
    throw new GribError(`Unsupported missing-value mode ${missingValueMode}`);
  if (groupCount > output.length) throw new GribError(`${groupCount} groups exceed the ${output.length} packed values`);
  // Some encoders write a constant field without any group.
  if (groupCount === 0) return void output.fill(0);

  const references = reader.splitReader(groupCount * referenceBitCount);
  const widths = reader.splitReader(groupCount * widthBitCount);
  const lengths = reader.splitReader(groupCount * lengthBitCount);
  let index = 0;
  for (let group = 1; group <= groupCount; group++) {
    const reference = references.readBits(referenceBitCount);
    const width = widthReference + widths.readBits(widthBitCount);
    const length = lengthReference + lengths.readBits(lengthBitCount) * lengthIncrement;
    const endIndex = index + (group === groupCount ? lastGroupLength : length);
    if (endIndex > output.length) throw new GribError(`Group lengths exceed the ${output.length} packed values`);
    reader.readIntegers(output, index, endIndex, width, reference);
    if (missingValueMode !== 0) {
      const valueLimit = width === 0 ? 2 ** referenceBitCount : reference + 2 ** width;
      for (; index < endIndex; index++) if (output[index]! >= valueLimit - missingValueMode) output[index] = NaN;
    }
    index = endIndex;
  }
  if (index !== output.length) throw new GribError(`Group lengths sum to ${index}, expected ${output.length}`);
}

function integrateDifferences(values: Float64Array, isFirstOrder: boolean, minimumDifference: number): void {
  let previous = 0;
  let slope = 0;
  for (let index = 0; index < values.length; index++) {
    const difference = values[index]! + minimumDifference;
    if (Number.isNaN(difference)) continue;
    slope = isFirstOrder ? difference : slope + difference;
    previous += slope;
    values[index] = previous;
  }
}

/** Overwrites the placeholders at the first present points with the differences that lead from 0 to `initialValues`. */
function insertInitialDifferences(values: Float64Array, initialValues: number[], minimumDifference: number): void {
  let index = 0;
  let previous = 0;
  for (const initialValue of initialValues) {
    while (Number.isNaN(values[index])) index++;
    values[index++] = initialValue - 2 * previous - minimumDifference;
    previous = initialValue;
  }
}

export function unpackSpatialDifferences(packing: Section, reader: BitReader, output: Float64Array): void {
  const groupCount = packing.readUnsigned(32, 4);
  const order = packing.readUnsigned(48, 1);
  const descriptorBitCount = 8 * packing.readUnsigned(49, 1);
  // ecCodes writes this template with order 0, which means no differencing.
  if (order === 0 || groupCount === 0) return unpackComplex(packing, reader, output);
  if (order > 2) throw new GribError(`Unsupported order ${order} of spatial differencing`);
  if (descriptorBitCount === 0) throw new GribError('The descriptors of spatial differencing have 0 octets');
  const initialValues = Array.from({ length: order }, () => reader.readBits(descriptorBitCount));
  const minimumDifference = reader.readSignedBits(descriptorBitCount);
  unpackComplex(packing, reader, output);
  insertInitialDifferences(output, initialValues, minimumDifference);
  integrateDifferences(output, order === 1, minimumDifference);
}
