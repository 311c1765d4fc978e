import { BitReader } from './bit-reader';
import { GribError } from './grib-error';

/** One section of a message. Octet numbers count from 1, as in the WMO tables. */
export class Section {
  /** @param bytes A view into the complete message. */
  constructor(private readonly bytes: Buffer) {}

  readUnsigned(octet: number, octetCount: number): number {
    this.requireOctet(octet + octetCount - 1);
    return this.bytes.readUIntBE(octet - 1, octetCount);
  }

  /** GRIB stores a sign and a magnitude, not two's complement. */
  readSigned(octet: number, octetCount: number): number {
    const signBit = 2 ** (8 * octetCount - 1);
    const value = this.readUnsigned(octet, octetCount);
    return value < signBit ? value : signBit - value;
  }

  readFloat(octet: number): number {
    this.requireOctet(octet + 3);
    return this.bytes.readFloatBE(octet - 1);
  }

  /** Returns a reader from `octet` to the end of the section. */
  createBitReader(octet: number): BitReader {
    const offset = octet - 1;
    this.requireOctet(offset);
    const { buffer, byteOffset, length } = this.bytes;
    return new BitReader(new DataView(buffer, byteOffset + offset), 8 * (length - offset));
  }

  private requireOctet(octet: number): void {
    if (octet > this.bytes.length) {
      throw new GribError(`Truncated section ${this.bytes[4]}: expected ${octet} octets, found ${this.bytes.length}`);
    }
  }
}
