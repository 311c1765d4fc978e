/** Builds GRIB2 messages with simple packing (template 5.0), and restamps existing ones. */
import { HOUR_MS } from '@pressure-log/core/time';

interface MessageOptions {
  parameterNumber?: number;
  referenceValue: number;
  /** One 16-bit integer per point, added to `referenceValue`. The field is constant without them. */
  offsets?: Uint16Array;
  firstLon?: number;
  columnCount?: number;
  rowCount?: number;
}

/** @param fields `[octet, octetCount, value]`, with octets counted from 1. */
function buildSection(sectionNumber: number, length: number, fields: [number, number, number][]): Buffer {
  const section = Buffer.alloc(length);
  section.writeUInt32BE(length);
  section[4] = sectionNumber;
  for (const [octet, octetCount, value] of fields) section.writeUIntBE(value, octet - 1, octetCount);
  return section;
}

/** Returns a view, so writing to it changes `message`. */
export function findSection(message: Buffer, sectionNumber: number): Buffer {
  let offset = 16;
  while (message[offset + 4] !== sectionNumber) offset += message.readUInt32BE(offset);
  return message.subarray(offset, offset + message.readUInt32BE(offset));
}

/** Surface pressure on the global 0.25° grid, unless the options say otherwise. */
export function buildMessage(options: MessageOptions): Buffer {
  const {
    parameterNumber = 0,
    offsets = new Uint16Array(),
    firstLon = 0,
    columnCount = 1440,
    rowCount = 721,
  } = options;
  const pointCount = columnCount * rowCount;
  // prettier-ignore
  const message = Buffer.concat([
    Buffer.from('GRIB\0\0\0\x02'.padEnd(16, '\0')),
    buildSection(1, 21, [[6, 2, 7], [10, 1, 2], [13, 2, 2024], [15, 1, 1], [16, 1, 1]]),
    buildSection(3, 72, [
      [7, 4, pointCount], [31, 4, columnCount], [35, 4, rowCount],
      [47, 4, 90e6], [51, 4, firstLon * 1e6], [64, 4, 250_000], [68, 4, 250_000],
    ]),
    buildSection(4, 34, [[10, 1, 3], [11, 1, parameterNumber], [18, 1, 1], [23, 1, 1]]),
    buildSection(5, 21, [[6, 4, pointCount], [20, 1, offsets.length === 0 ? 0 : 16]]),
    buildSection(6, 6, [[6, 1, 255]]),
    buildSection(7, 5 + offsets.byteLength, []),
    Buffer.from('7777'),
  ]);
  message.writeUInt32BE(message.length, 12);
  findSection(message, 5).writeFloatBE(options.referenceValue, 11);
  findSection(message, 7).set(Buffer.copyBytesFrom(offsets).swap16(), 5);
  return message;
}

/** Returns a copy with another run and step, and with `valueOffset` added to every value. */
export function restampMessage(
  original: Buffer,
  { runHour, step, valueOffset }: { runHour: number; step: number; valueOffset: number },
): Buffer {
  const message = Buffer.from(original);
  const runDate = new Date(runHour * HOUR_MS);
  const identification = findSection(message, 1);
  identification.writeUInt16BE(runDate.getUTCFullYear(), 12);
  identification.set([runDate.getUTCMonth() + 1, runDate.getUTCDate(), runDate.getUTCHours()], 14);
  findSection(message, 4).writeUInt32BE(step, 18);
  const packing = findSection(message, 5);
  packing.writeFloatBE(packing.readFloatBE(11) + valueOffset * 10 ** packing.readUInt16BE(17), 11);
  return message;
}
