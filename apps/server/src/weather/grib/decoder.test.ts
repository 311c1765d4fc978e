import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildMessage, findSection, restampMessage } from '../../../../../test/mocks/grib-messages';
import { GribError } from './grib-error';
import { parseGrid } from './grid';
import { parseMessage } from './message';
import { decodeValues } from './values';

const MUTATION_COUNT = Number(process.env.GRIB_MUTATION_COUNT ?? 500);

const valueBuffer = new Float64Array(1440 * 721);
const fixturesUrl = new URL('./fixtures/', import.meta.url);
const fixtureNames = readdirSync(fixturesUrl).filter((name) => name.endsWith('.grib2'));
const readFixture = (name) => readFileSync(new URL(name, fixturesUrl));

/** A wave, noise, near-constant and constant stretches, so that an encoder uses each of its coding options. */
function getExpectedValue(index) {
  if (index < 300) return 90_000 + Math.round(2000 + 900 * Math.sin(index / 20));
  if (index < 400) return 90_000 + ((index * index * 2_654_435) % 4096);
  if (index < 500 || (index >= 4096 && index < 4200)) return index % 13 === 0 ? 90_101 : 90_100;
  return [600, 1000, 4400].includes(index) ? 90_900 : 90_700;
}

function decodeMessage(bytes) {
  const message = parseMessage(bytes);
  const values = decodeValues(message, valueBuffer);
  parseGrid(message);
  return values;
}

describe('the GRIB2 decoder', () => {
  it.each(fixtureNames)('decodes %s', (name) => {
    const isMissing = (index) => /bitmap|missing/.test(name) && index % 7 === 3;
    const expected = Array.from({ length: 4500 }, (_, index) => (isMissing(index) ? NaN : getExpectedValue(index)));
    expect([...decodeMessage(readFixture(name))]).toEqual(expected);
  });

  it('reads the identity and the value of a constant field', () => {
    const original = buildMessage({ referenceValue: 101_300, columnCount: 2, rowCount: 1 });
    const message = parseMessage(restampMessage(original, { runHour: 476_262, step: 21, valueOffset: 25 }));
    expect(message).toMatchObject({
      parameter: { discipline: 0, category: 3, number: 0, surfaceType: 1 },
      runTime: Date.parse('2024-05-01T06:00Z'),
      stepHours: 21,
    });
    expect([...decodeValues(message, valueBuffer)]).toEqual([101_325, 101_325]);
  });

  it.each([0, 15, 100, -1])('rejects a message that ends at offset %i', (endOffset) => {
    expect(() => decodeMessage(readFixture('simple.grib2').subarray(0, endOffset))).toThrow('Truncated message');
  });

  it.each([
    ['simple', 0, 1, 0, 'does not start with GRIB'],
    ['simple', 0, 8, 1, 'Unsupported GRIB edition 1'],
    ['simple', 3, 14, 30, 'Unsupported grid template 3.30'],
    ['simple', 3, 72, 0x80, 'Unsupported scan mode 128'],
    ['simple', 3, 7, 0xff, 'points exceed the limit'],
    ['simple', 4, 4, 0, 'has the invalid length 0'],
    ['simple', 4, 9, 40, 'Unsupported product template 4.40'],
    ['simple', 4, 18, 2, 'Unsupported time unit 2'],
    ['simple', 5, 11, 40, 'Unsupported packing template 5.40'],
    ['simple', 5, 16, 0x7f, 'is not finite'],
    ['simple', 5, 20, 13, 'Truncated section'],
    ['simple', 5, 20, 33, 'Unsupported integer width of 33 bits'],
    ['simple', 6, 6, 254, 'Unsupported bitmap indicator 254'],
    ['simple-bitmap', 6, 7, 0, 'The bitmap marks'],
    ['second-order', 5, 46, 0, 'Group lengths sum to'],
    ['second-order', 5, 48, 3, 'Unsupported order 3'],
    ['ccsds', 5, 23, 0, 'Invalid CCSDS block size 0'],
  ])('names the cause in %s if section %i has at octet %i the value %i', (name, sectionNumber, octet, value, cause) => {
    const bytes = readFixture(`${name}.grib2`);
    (sectionNumber === 0 ? bytes : findSection(bytes, sectionNumber))[octet - 1] = value;
    expect(() => decodeMessage(bytes)).toThrow(cause);
  });

  it(`decodes or raises GribError for each of ${MUTATION_COUNT} mutations`, { timeout: 600_000 }, () => {
    const originals = fixtureNames.map(readFixture);
    // The first 220 octets hold the headers, where a changed value has the most effect.
    const offsetArbitrary = fc.oneof(fc.nat(220), fc.integer({ min: 143, max: 210 }), fc.nat());
    const octetArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 32, 0x7f, 0x80, 0xff));
    const property = fc.property(
      fc.nat(originals.length - 1),
      fc.array(fc.tuple(offsetArbitrary, octetArbitrary), { minLength: 1, maxLength: 4 }),
      fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, { arbitrary: fc.nat(500), weight: 1 }),
      (fixtureIndex, replacements, removedOctetCount) => {
        const original = originals[fixtureIndex];
        // An allocation of the exact size turns a read past the message into a RangeError.
        const bytes = Buffer.alloc(original.length - removedOctetCount, original);
        const dataSection = findSection(bytes, 7);
        dataSection.writeUInt32BE(dataSection.readUInt32BE() - removedOctetCount);
        bytes.writeUInt32BE(bytes.length, 12);
        bytes.write('7777', bytes.length - 4);
        for (const [offset, value] of replacements) bytes[offset % bytes.length] = value;
        try {
          return decodeMessage(bytes).length === findSection(bytes, 3).readUInt32BE(6);
        } catch (error) {
          if (error instanceof GribError) return true;
          throw error;
        }
      },
    );
    expect(() => fc.assert(property, { seed: 1, numRuns: MUTATION_COUNT, unbiased: true })).not.toThrow();
  });
});
