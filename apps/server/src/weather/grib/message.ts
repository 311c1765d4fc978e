/** The structure and identity of a GRIB edition 2 message (WMO FM 92). */
import { HOUR_MS, MINUTE_MS } from '@pressure-log/core/time';
import { GribError } from './grib-error';
import { Section } from './section';

const INDICATOR_LENGTH = 16;
const SECTION_HEADER_LENGTH = 5;
const END_MARKER = '7777';
/** Instantaneous and statistically processed fields, which share their first 34 octets. */
const PRODUCT_TEMPLATES = [0, 8];
const TIME_UNITS_MS = [MINUTE_MS, HOUR_MS];

export interface GribParameter {
  discipline: number;
  category: number;
  number: number;
  surfaceType: number;
}

export interface GribMessage {
  parameter: GribParameter;
  /** Epoch milliseconds. */
  runTime: number;
  stepHours: number;
  gridSection: Section;
  packingSection: Section;
  bitmapSection: Section;
  dataSection: Section;
}

function validateEnvelope(bytes: Buffer): void {
  if (bytes.length < INDICATOR_LENGTH) throw new GribError(`Truncated message: only ${bytes.length} octets`);
  if (bytes.toString('latin1', 0, 4) !== 'GRIB') throw new GribError('The message does not start with GRIB');
  if (bytes[7] !== 2) throw new GribError(`Unsupported GRIB edition ${bytes[7]}`);
  const expectedLength = Number(bytes.readBigUInt64BE(8));
  if (expectedLength !== bytes.length) {
    const cause = expectedLength > bytes.length ? 'Truncated message' : 'Data after the message';
    throw new GribError(`${cause}: expected ${expectedLength} octets, found ${bytes.length}`);
  }
  if (bytes.toString('latin1', bytes.length - END_MARKER.length) !== END_MARKER) {
    throw new GribError(`The message does not end with ${END_MARKER}`);
  }
}

function splitSections(bytes: Buffer): Map<number, Section> {
  const sections = new Map<number, Section>();
  const endOffset = bytes.length - END_MARKER.length;
  for (let offset = INDICATOR_LENGTH; offset < endOffset;) {
    const length = bytes.readUInt32BE(offset);
    const sectionNumber = bytes.readUInt8(offset + 4);
    if (length < SECTION_HEADER_LENGTH || offset + length > endOffset) {
      throw new GribError(`Section ${sectionNumber} at offset ${offset} has the invalid length ${length}`);
    }
    if (sections.has(sectionNumber)) throw new GribError(`Unsupported repetition of section ${sectionNumber}`);
    sections.set(sectionNumber, new Section(bytes.subarray(offset, offset + length)));
    offset += length;
  }
  return sections;
}

/** Parses exactly one message without unpacking its values. */
export function parseMessage(bytes: Buffer): GribMessage {
  validateEnvelope(bytes);
  const sections = splitSections(bytes);
  const getSection = (sectionNumber: number): Section => {
    const section = sections.get(sectionNumber);
    if (section === undefined) throw new GribError(`Section ${sectionNumber} is missing`);
    return section;
  };

  const identification = getSection(1);
  const [month, day, hour, minute] = [15, 16, 17, 18].map((octet) => identification.readUnsigned(octet, 1));
  const product = getSection(4);
  const template = product.readUnsigned(8, 2);
  if (!PRODUCT_TEMPLATES.includes(template)) throw new GribError(`Unsupported product template 4.${template}`);
  const timeUnit = product.readUnsigned(18, 1);
  const timeUnitMs = TIME_UNITS_MS[timeUnit];
  if (timeUnitMs === undefined) throw new GribError(`Unsupported time unit ${timeUnit}`);

  return {
    parameter: {
      discipline: bytes.readUInt8(6),
      category: product.readUnsigned(10, 1),
      number: product.readUnsigned(11, 1),
      surfaceType: product.readUnsigned(23, 1),
    },
    runTime: Date.UTC(identification.readUnsigned(13, 2), month! - 1, day, hour, minute),
    stepHours: (product.readUnsigned(19, 4) * timeUnitMs) / HOUR_MS,
    gridSection: getSection(3),
    packingSection: getSection(5),
    bitmapSection: getSection(6),
    dataSection: getSection(7),
  };
}
