import { GribError } from './grib-error';

const MAX_BIT_COUNT = 32;
/** One 32-bit load yields this many bits at any bit offset. */
export const BITS_PER_LOAD = 25;

/** Reads unsigned integers, most significant bit first. */
export class BitReader {
  private bitOffset = 0;

  /** @param view Must extend at least four octets past `endBitOffset`, as the end marker of a message does. */
  constructor(
    readonly view: DataView,
    private readonly endBitOffset: number,
  ) {}

  readBits(bitCount: number): number {
    if (bitCount > BITS_PER_LOAD) return this.readWideBits(bitCount);
    const word = this.peekWord();
    this.skipBits(bitCount);
    // JavaScript reduces a shift by 32 to a shift by 0, so a bitCount of 0 needs two shifts.
    return (word >>> 1) >>> (31 - bitCount);
  }

  /** Reads a sign bit and a magnitude, `bitCount` bits in all. */
  readSignedBits(bitCount: number): number {
    return this.readBits(1) === 1 ? -this.readBits(bitCount - 1) : this.readBits(bitCount - 1);
  }

  /** Counts the zero bits before the next set bit, and consumes that bit too. */
  readUnary(): number {
    for (let skippedCount = 0; ; skippedCount += BITS_PER_LOAD) {
      const zeroCount = Math.clz32(this.peekWord());
      if (zeroCount < BITS_PER_LOAD) {
        this.skipBits(zeroCount + 1);
        return skippedCount + zeroCount;
      }
      this.skipBits(BITS_PER_LOAD);
    }
  }

  alignToOctet(): void {
    this.skipBits(-this.bitOffset & 7);
  }

  /** Returns a reader of the next `bitCount` bits, which start on an octet boundary, and skips their octets. */
  splitReader(bitCount: number): BitReader {
    const view = new DataView(this.view.buffer, this.view.byteOffset + (this.bitOffset >>> 3));
    this.skipBits(bitCount);
    this.alignToOctet();
    return new BitReader(view, bitCount);
  }

  /** Returns the offset of the first skipped bit. */
  skipBits(bitCount: number): number {
    const { bitOffset } = this;
    if (bitOffset + bitCount > this.endBitOffset)
      throw new GribError('Truncated section: its content exceeds its length');
    this.bitOffset = bitOffset + bitCount;
    return bitOffset;
  }

  private readWideBits(bitCount: number): number {
    if (bitCount > MAX_BIT_COUNT) throw new GribError(`Unsupported integer width of ${bitCount} bits`);
    return this.readBits(bitCount - 16) * 0x10000 + this.readBits(16);
  }

  private peekWord(): number {
    return this.view.getInt32(this.bitOffset >>> 3) << (this.bitOffset & 7);
  }
}
