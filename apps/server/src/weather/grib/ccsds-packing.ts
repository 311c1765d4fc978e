/** Data template 7.42: the adaptive Rice coding of CCSDS 121.0-B. */
import type { BitReader } from './bit-reader';
import { GribError } from './grib-error';
import type { Section } from './section';

const SIGNED_SAMPLES_FLAG = 1;
const PREDICTION_FLAG = 8;
const RESTRICTED_OPTIONS_FLAG = 16;
const PADDED_INTERVALS_FLAG = 32;
const BLOCK_SIZES = [8, 16, 32, 64];
const MAX_BLOCKS_PER_INTERVAL = 4096;
const BLOCKS_PER_SEGMENT = 64;
const REST_OF_SEGMENT_CODE = 5;

interface CcsdsParameters {
  bitCount: number;
  blockSize: number;
  hasPrediction: boolean;
}

/** Each unary code holds a pair of samples. An odd `startIndex` follows a reference sample, which replaces the first. */
function readSecondExtension(reader: BitReader, samples: Uint32Array, startIndex: number, endIndex: number): void {
  for (let index = startIndex; index < endIndex;) {
    const code = reader.readUnary();
    const pairSum = Math.floor((Math.sqrt(8 * code + 1) - 1) / 2);
    const second = code - (pairSum * (pairSum + 1)) / 2;
    if (index % 2 === 0) samples[index++] = pairSum - second;
    samples[index++] = second;
  }
}

function readZeroBlockCount(reader: BitReader, blockIndex: number): number {
  const code = reader.readUnary() + 1;
  if (code === REST_OF_SEGMENT_CODE) return BLOCKS_PER_SEGMENT - (blockIndex % BLOCKS_PER_SEGMENT);
  return code < REST_OF_SEGMENT_CODE ? code : code - 1;
}

/** Reads the blocks of one reference sample interval until `samples` holds at least `sampleCount` values. */
function readInterval(reader: BitReader, parameters: CcsdsParameters, samples: Uint32Array, sampleCount: number): void {
  const { bitCount, blockSize, hasPrediction } = parameters;
  const optionBitCount = Math.max(3, 32 - Math.clz32(bitCount - 1));
  const uncodedOption = (1 << optionBitCount) - 1;
  for (let blockStart = 0, endIndex; blockStart < sampleCount; blockStart = endIndex) {
    const option = reader.readBits(optionBitCount);
    const isSecondExtension = option === 0 && reader.readBits(1) === 1;
    let startIndex = blockStart;
    endIndex = blockStart + blockSize;
    if (hasPrediction && blockStart === 0) samples[startIndex++] = reader.readBits(bitCount);

    if (isSecondExtension) {
      readSecondExtension(reader, samples, startIndex, endIndex);
    } else if (option === 0) {
      endIndex = blockStart + blockSize * readZeroBlockCount(reader, blockStart / blockSize);
      samples.fill(0, startIndex, endIndex);
    } else if (option === uncodedOption) {
      for (let index = startIndex; index < endIndex; index++) samples[index] = reader.readBits(bitCount);
    } else {
      const lowBitCount = option - 1;
      for (let index = startIndex; index < endIndex; index++) samples[index] = reader.readUnary() << lowBitCount;
      for (let index = startIndex; index < endIndex; index++) samples[index]! |= reader.readBits(lowBitCount);
    }
  }
}

/** Replaces each mapped prediction error after the reference sample with the sample that it encodes. */
function reversePrediction(samples: Uint32Array, maxSample: number): void {
  let previous = samples[0]!;
  for (let index = 1; index < samples.length; index++) {
    const code = samples[index]!;
    if (code > 2 * previous) previous = code;
    else if (code > 2 * (maxSample - previous)) previous = maxSample - code;
    else previous += (code >>> 1) ^ -(code & 1);
    samples[index] = previous;
  }
}

export function unpackCcsds(packing: Section, reader: BitReader, output: Float64Array): void {
  const bitCount = packing.readUnsigned(20, 1);
  if (bitCount === 0) return void output.fill(0);
  const flags = packing.readUnsigned(22, 1);
  const blockSize = packing.readUnsigned(23, 1);
  const blocksPerInterval = packing.readUnsigned(24, 2);
  if (flags & (SIGNED_SAMPLES_FLAG | RESTRICTED_OPTIONS_FLAG)) throw new GribError(`Unsupported CCSDS flags ${flags}`);
  if (!BLOCK_SIZES.includes(blockSize)) throw new GribError(`Invalid CCSDS block size ${blockSize}`);
  if (blocksPerInterval === 0 || blocksPerInterval > MAX_BLOCKS_PER_INTERVAL) {
    throw new GribError(`Invalid CCSDS reference sample interval ${blocksPerInterval}`);
  }

  const parameters = { bitCount, blockSize, hasPrediction: (flags & PREDICTION_FLAG) !== 0 };
  const samples = new Uint32Array(blockSize * blocksPerInterval);
  for (let offset = 0; offset < output.length; offset += samples.length) {
    const usedSamples = samples.subarray(0, output.length - offset);
    readInterval(reader, parameters, samples, usedSamples.length);
    if (parameters.hasPrediction) reversePrediction(usedSamples, 2 ** bitCount - 1);
    if (flags & PADDED_INTERVALS_FLAG) reader.alignToOctet();
    output.set(usedSamples, offset);
  }
}
