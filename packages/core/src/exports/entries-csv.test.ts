import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createEntryFields, MEDICATION_CLASSES } from '../entries';
import { toEpochHour } from '../time';
import { VOCABULARY } from '../vocabulary';
import { formatCsvText, parseCsvDoses, parseCsvText } from './csv-cells';
import { CSV_COLUMNS, formatEntriesCsv } from './entries-csv';

const loggedFor = Date.parse('2027-01-13T02:30:15.250Z');
const cell = { lat: 40.75, lon: -74 };
const createEntry = (fields = {}) => ({
  id: 'entry-id',
  ...createEntryFields({ face: 2, loggedFor, createdAt: loggedFor, timeZone: 'America/New_York', ...fields }),
});
const parseRow = (entry, language = 'en') => Papa.parse(formatEntriesCsv([entry], language), { header: true }).data[0];

describe('formatEntriesCsv', () => {
  it('writes every field, with a byte order mark, CRLF and the note as text', () => {
    const entry = createEntry({
      cell,
      createdAt: Date.parse('2027-01-13T15:00:00Z'),
      pressure: { tenths: 10_080, cell, hour: toEpochHour(loggedFor) },
      symptoms: ['headache', 'lightSensitivity'],
      doses: [
        { name: 'Ibuprofen', class: 'painkiller', count: 2 },
        { name: 'A; B', class: 'other', count: 1 },
      ],
      tags: ['stress'],
      impact: 0,
      note: '=SUM(A1), "bad"\n頭痛 🤕',
    });
    expect(formatEntriesCsv([entry], 'en')).toBe(
      '\uFEFFdate,time,face,feeling,unwell,pressure_hpa,pressure_inhg,pressure_mmhg,' +
        'symptoms,medications,tags,impact,note,added_later,latitude,' +
        'longitude,time_zone,utc_offset_minutes,logged_for,created_at,source,id,import_batch_id,import_fingerprint\r\n' +
        '2027-01-12,21:30,2,Bad,yes,1008.0,29.77,756.1,' +
        'Headache; Light sensitivity,2x Ibuprofen (painkiller); 1x A\\; B (other),' +
        `Stress,0,"'=SUM(A1), ""bad""\n頭痛 🤕",yes,40.75,-74,America/New_York,-300,2027-01-13T02:30:15.250Z,` +
        '2027-01-13T15:00:00.000Z,phone,entry-id,,',
    );
  });

  it('writes only the header for an empty period', () => {
    expect(formatEntriesCsv([], 'en').trim()).toBe(CSV_COLUMNS.join(','));
  });

  it('translates labels, writes the import origin and omits the pressure of another hour', () => {
    const entry = createEntry({
      cell,
      pressure: { tenths: 10_080, cell, hour: 0 },
      symptoms: ['headache'],
      source: 'import',
      importOrigin: { batchId: 'batch-id', fingerprint: '12e34' },
    });
    expect(parseRow(entry, 'ja')).toMatchObject({
      symptoms: '頭痛',
      pressure_hpa: '',
      import_batch_id: 'batch-id',
      import_fingerprint: "'12e34",
    });
  });

  it('preserves any note and medicine name, and starts no cell with a formula operator', () => {
    const unit = fc.oneof(
      fc.constantFrom(...`'"=+-@,;|\\()x1 \t\r\n\uFEFF`, ' (other); 1x '),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const name = fc.string({ unit, minLength: 1, maxLength: 7 });
    const dose = fc.record({
      name,
      class: fc.constantFrom(...MEDICATION_CLASSES),
      count: fc.integer({ min: 1, max: 99 }),
    });
    const property = fc.property(fc.string({ unit }), fc.array(dose), (note, doses) => {
      const row = parseRow(createEntry({ note, doses }));
      expect(parseCsvText(row.note)).toBe(note);
      expect(parseCsvDoses(row.medications)).toEqual(doses);
      for (const text of [row.note, row.medications]) expect(text).not.toMatch(/^\s*[=+\-@]/);
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });

  it.each(['symptoms', 'tags'])('uses labels of %s that are distinct and hold no separator', (category) => {
    const labels = Object.values(VOCABULARY).flatMap((vocabulary) => Object.values(vocabulary[category]));
    expect(new Set(labels).size).toBe(labels.length);
    expect(labels.join('')).not.toContain(';');
  });
});

describe('cell encodings', () => {
  it.each([
    ['-2 pills', "'-2 pills"],
    ['＝1+1', "'＝1+1"],
    ["'tis bad", "''tis bad"],
    ['7/10', "'7/10"],
    ['2 hours', '2 hours'],
  ])('formats %s as %s', (text, expected) => {
    expect(formatCsvText(text)).toBe(expected);
  });

  it('keeps an apostrophe that the export did not add', () => {
    expect(parseCsvText("'tis bad")).toBe("'tis bad");
  });

  it.each(['Ibuprofen', '0x Ibuprofen (painkiller)', '1x Ibuprofen (unknown)'])('rejects the dose %s', (text) => {
    expect(parseCsvDoses(text)).toBeNull();
  });
});
