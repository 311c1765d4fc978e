/** Data templates 7.2 (groups of values, each with its own width) and 7.3 (the same, of spatial differences). */
import { BITS_PER_LOAD, type BitReader } from './bit-reader';
import { GribError } from './grib-error';
import { parseScaling, scaleInteger, scaleIntegers, type Scaling } from './scaling';
import type { Section } from './section';

const MAX_MISSING_VALUE_MODE = 2;

/** Unpacks, integrates and scales in one pass over the output. */
class GroupDecoder {
  index = 0;
  private initialValueIndex = 0;
  private integer = 0;
  private slope = 0;

  /** @param initialValues Their count is the order of spatial differencing. */
  constructor(
    private readonly reader: BitReader,
    private readonly output: Float64Array,
    private readonly scaling: Scaling,
    private readonly initialValues: readonly number[],
  ) {}

  /** Decodes codes of `width` bits up to `endIndex`. A code of at least `missingCode` yields NaN. */
  decodeGroup(endIndex: number, width: number, addend: number, missingCode: number | null): void {
    if (this.initialValueIndex === 2 && width <= BITS_PER_LOAD && missingCode === null) {
      return this.decodeSecondOrderGroup(endIndex, width, addend);
    }
    for (; this.index < endIndex; this.index++) {
      const code = this.reader.readBits(width);
      const integer = missingCode !== null && code >= missingCode ? NaN : this.integrateDifference(code + addend);
      this.output[this.index] = scaleInteger(integer, this.scaling);
    }
  }

  private integrateDifference(difference: number): number {
    const order = this.initialValues.length;
    if (order === 0) return difference;
    // The differences of the first present points are placeholders.
    if (this.initialValueIndex < order) this.slope = this.initialValues[this.initialValueIndex++]! - this.integer;
    else this.slope = order === 1 ? difference : this.slope + difference;
    return (this.integer += this.slope);
  }

  /**
   * The packing of GFS, with two codes per load where they fit. The loops call no function of another module, because
   * V8 checks such a binding in every iteration.
   */
  private decodeSecondOrderGroup(endIndex: number, width: number, addend: number): void {
    const { output, reader } = this;
    const { view } = reader;
    const { referenceValue, binaryFactor, decimalFactor } = this.scaling;
    let { index, integer, slope } = this;
    let bitOffset = reader.skipBits((endIndex - index) * width);
    const pairWidth = 2 * width;
    const mask = (1 << width) - 1;
    const pairEndIndex = pairWidth <= BITS_PER_LOAD ? endIndex - 1 : 0;
    for (; index < pairEndIndex; index += 2, bitOffset = (bitOffset + pairWidth) | 0) {
      const pair = ((view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> 1) >> (31 - pairWidth);
      integer += slope += (pair >> width) + addend;
      output[index] = (referenceValue + integer * binaryFactor) * decimalFactor;
      integer += slope += (pair & mask) + addend;
      output[index + 1] = (referenceValue + integer * binaryFactor) * decimalFactor;
    }
    for (; index < endIndex; index++, bitOffset = (bitOffset + width) | 0) {
      integer += slope += (((view.getInt32(bitOffset >>> 3) << (bitOffset & 7)) >>> 1) >> (31 - width)) + addend;
      output[index] = (referenceValue + integer * binaryFactor) * decimalFactor;
    }
    this.index = index;
    this.integer = integer;
    this.slope = slope;
  }
}

/** Fills `output` with the scaled values, and with NaN where a value is coded as missing. */
export function decodeComplex(
  packing: Section,
  reader: BitReader,
  output: Float64Array,
  initialValues: readonly number[] = [],
  minimumDifference = 0,
): void {
  const scaling = parseScaling(packing);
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
  if (groupCount === 0) return scaleIntegers(output.fill(0), scaling);

  const references = reader.splitReader(groupCount * referenceBitCount);
  const widths = reader.splitReader(groupCount * widthBitCount);
  const lengths = reader.splitReader(groupCount * lengthBitCount);
  const decoder = new GroupDecoder(reader, output, scaling, initialValues);
  for (let group = 1; group <= groupCount; group++) {
    const reference = references.readBits(referenceBitCount);
    const width = widthReference + widths.readBits(widthBitCount);
    const length = lengthReference + lengths.readBits(lengthBitCount) * lengthIncrement;
    const endIndex = decoder.index + (group === groupCount ? lastGroupLength : length);
    if (endIndex > output.length) throw new GribError(`Group lengths exceed the ${output.length} packed values`);
    // In a group of width 0, the reference takes the place of the code.
    const missingCode =
      missingValueMode === 0
        ? null
        : (width === 0 ? 2 ** referenceBitCount - reference : 2 ** width) - missingValueMode;
    decoder.decodeGroup(endIndex, width, reference + minimumDifference, missingCode);
  }
  if (decoder.index !== output.length) {
    throw new GribError(`Group lengths sum to ${decoder.index}, expected ${output.length}`);
  }
}

export function decodeSpatialDifferences(packing: Section, reader: BitReader, output: Float64Array): void {
  const groupCount = packing.readUnsigned(32, 4);
  const order = packing.readUnsigned(48, 1);
  const descriptorBitCount = 8 * packing.readUnsigned(49, 1);
  // ecCodes writes this template with order 0, which means no differencing.
  if (order === 0 || groupCount === 0) return decodeComplex(packing, reader, output);
  if (order > 2) throw new GribError(`Unsupported order ${order} of spatial differencing`);
  if (descriptorBitCount === 0) throw new GribError('The descriptors of spatial differencing have 0 octets');
  const initialValues = Array.from({ length: order }, () => reader.readBits(descriptorBitCount));
  const minimumDifference = reader.readSignedBits(descriptorBitCount);
  decodeComplex(packing, reader, output, initialValues, minimumDifference);
}
