import type { BitReader } from './bit-reader';
import { unpackCcsds } from './ccsds-packing';
import { decodeComplex, decodeSpatialDifferences } from './complex-packing';
import { GribError } from './grib-error';
import type { GribMessage } from './message';
import { parseScaling, scaleIntegers } from './scaling';
import type { Section } from './section';

const BITMAP_PRESENT = 0;
const BITMAP_ABSENT = 255;

function decodeSimple(packing: Section, reader: BitReader, output: Float64Array): void {
  const bitCount = packing.readUnsigned(20, 1);
  for (let index = 0; index < output.length; index++) output[index] = reader.readBits(bitCount);
  scaleIntegers(output, parseScaling(packing));
}

function decodeCcsds(packing: Section, reader: BitReader, output: Float64Array): void {
  unpackCcsds(packing, reader, output);
  scaleIntegers(output, parseScaling(packing));
}

const DECODERS_BY_TEMPLATE = new Map([
  [0, decodeSimple],
  [2, decodeComplex],
  [3, decodeSpatialDifferences],
  [42, decodeCcsds],
]);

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
  const decodePackedValues = DECODERS_BY_TEMPLATE.get(template);
  if (decodePackedValues === undefined) throw new GribError(`Unsupported packing template 5.${template}`);
  if (!hasBitmap && bitmapIndicator !== BITMAP_ABSENT)
    throw new GribError(`Unsupported bitmap indicator ${bitmapIndicator}`);
  if (pointCount > buffer.length) throw new GribError(`${pointCount} points exceed the limit of ${buffer.length}`);
  if (hasBitmap ? packedCount > pointCount : packedCount !== pointCount) {
    throw new GribError(`${packedCount} packed values do not match ${pointCount} grid points`);
  }

  const packedValues = buffer.subarray(0, packedCount);
  decodePackedValues(packingSection, dataSection.createBitReader(6), packedValues);
  const values = buffer.subarray(0, pointCount);
  if (hasBitmap) expandBitmap(bitmapSection.createBitReader(7), packedValues.slice(), values);
  return values;
}
