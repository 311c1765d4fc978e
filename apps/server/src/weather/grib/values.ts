import type { BitReader } from './bit-reader';
import { unpackCcsds } from './ccsds-packing';
import { unpackComplex, unpackSpatialDifferences } from './complex-packing';
import { GribError } from './grib-error';
import type { GribMessage } from './message';
import type { Section } from './section';

const BITMAP_PRESENT = 0;
const BITMAP_ABSENT = 255;

function unpackSimple(packing: Section, reader: BitReader, output: Float64Array): void {
  reader.readIntegers(output, 0, output.length, packing.readUnsigned(20, 1), 0);
}

const UNPACKERS_BY_TEMPLATE = new Map([
  [0, unpackSimple],
  [2, unpackComplex],
  [3, unpackSpatialDifferences],
  [42, unpackCcsds],
]);

function scaleValues(packing: Section, values: Float64Array): void {
  const reference = packing.readFloat(12);
  const binaryFactor = 2 ** packing.readSigned(16, 2);
  const decimalFactor = 10 ** -packing.readSigned(18, 2);
  if (!Number.isFinite((reference + binaryFactor) * decimalFactor)) {
    throw new GribError('The reference value or a scale factor is not finite');
  }
  for (let index = 0; index < values.length; index++) {
    values[index] = (reference + values[index]! * binaryFactor) * decimalFactor;
  }
}

function expandBitmap(bitmap: BitReader, packedValues: Float64Array, output: Float64Array): void {
  let presentCount = 0;
  for (let index = 0; index < output.length; index++) {
    output[index] = bitmap.readBits(1) === 1 ? packedValues[presentCount++]! : NaN;
  }
  if (presentCount !== packedValues.length) {
    throw new GribError(`The bitmap marks ${presentCount} points, but ${packedValues.length} values are packed`);
  }
}

/**
 * Returns one value per grid point, in storage order and in the parameter's own unit. A missing point is NaN.
 *
 * @param buffer The result is a view into it. Its length bounds the memory and time that a corrupt header can claim.
 */
export function decodeValues(message: GribMessage, buffer: Float64Array): Float64Array {
  const { gridSection, packingSection, bitmapSection, dataSection } = message;
  const pointCount = gridSection.readUnsigned(7, 4);
  const packedCount = packingSection.readUnsigned(6, 4);
  const template = packingSection.readUnsigned(10, 2);
  const bitmapIndicator = bitmapSection.readUnsigned(6, 1);
  const hasBitmap = bitmapIndicator === BITMAP_PRESENT;
  const unpackValues = UNPACKERS_BY_TEMPLATE.get(template);
  if (unpackValues === undefined) throw new GribError(`Unsupported packing template 5.${template}`);
  if (!hasBitmap && bitmapIndicator !== BITMAP_ABSENT)
    throw new GribError(`Unsupported bitmap indicator ${bitmapIndicator}`);
  if (pointCount > buffer.length) throw new GribError(`${pointCount} points exceed the limit of ${buffer.length}`);
  if (hasBitmap ? packedCount > pointCount : packedCount !== pointCount) {
    throw new GribError(`${packedCount} packed values do not match ${pointCount} grid points`);
  }

  const packedValues = buffer.subarray(0, packedCount);
  unpackValues(packingSection, dataSection.createBitReader(6), packedValues);
  scaleValues(packingSection, packedValues);
  const values = buffer.subarray(0, pointCount);
  if (hasBitmap) expandBitmap(bitmapSection.createBitReader(7), packedValues.slice(), values);
  return values;
}
