import Papa from 'papaparse';
import { getEntryDateTime, getEntryPressureTenths, isAddedLater, isUnwell, type Entry } from '../entries';
import { formatPressureValue, type PressureUnit } from '../pressure';
import type { Language } from '../settings';
import { VOCABULARY } from '../vocabulary';
import { CSV_LIST_SEPARATOR, formatCsvDoses, formatCsvText } from './csv-cells';

const ROW_SEPARATOR = '\r\n';
const ROWS_PER_BLOCK = 100;

/** The header of the CSV export, in every language. Imports and users' spreadsheets depend on these names. */
export const CSV_COLUMNS = [
  'date',
  'time',
  'face',
  'feeling',
  'unwell',
  'pressure_hpa',
  'pressure_inhg',
  'pressure_mmhg',
  'symptoms',
  'medications',
  'tags',
  'impact',
  'note',
  'added_later',
  'latitude',
  'longitude',
  'time_zone',
  'utc_offset_minutes',
  'logged_for',
  'created_at',
  'source',
  'id',
  'import_batch_id',
  'import_fingerprint',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];

function createRow(entry: Entry, language: Language): Record<CsvColumn, string | number> {
  const { faces, symptoms, tags } = VOCABULARY[language];
  const { date, time } = getEntryDateTime(entry);
  const pressureTenths = getEntryPressureTenths(entry);
  const formatInUnit = (unit: PressureUnit): string =>
    pressureTenths === null ? '' : formatPressureValue(pressureTenths, unit);
  return {
    date,
    time,
    face: entry.face,
    feeling: faces[entry.face],
    unwell: isUnwell(entry) ? 'yes' : 'no',
    pressure_hpa: formatInUnit('hPa'),
    pressure_inhg: formatInUnit('inHg'),
    pressure_mmhg: formatInUnit('mmHg'),
    symptoms: entry.symptoms.map((symptom) => symptoms[symptom]).join(CSV_LIST_SEPARATOR),
    medications: formatCsvDoses(entry.doses),
    tags: entry.tags.map((tag) => tags[tag]).join(CSV_LIST_SEPARATOR),
    impact: entry.impact ?? '',
    note: formatCsvText(entry.note),
    added_later: isAddedLater(entry) ? 'yes' : 'no',
    latitude: entry.cell?.lat ?? '',
    longitude: entry.cell?.lon ?? '',
    time_zone: entry.timeZone,
    utc_offset_minutes: entry.utcOffsetMinutes,
    logged_for: new Date(entry.loggedFor).toISOString(),
    created_at: new Date(entry.createdAt).toISOString(),
    source: entry.source,
    id: entry.id,
    import_batch_id: entry.importOrigin?.batchId ?? '',
    import_fingerprint: formatCsvText(entry.importOrigin?.fingerprint ?? ''),
  };
}

/** Returns RFC 4180 text with a row per entry. Without the byte order mark Excel does not decode it as UTF-8. */
export function formatEntriesCsv(entries: readonly Entry[], language: Language): string {
  const columns = [...CSV_COLUMNS];
  const formatRow = (entry: Entry): string => Papa.unparse([createRow(entry, language)], { columns, header: false });
  const blocks = [Papa.BYTE_ORDER_MARK + Papa.unparse([columns])];
  // Papa concatenates cell by cell. Joining each block frees those fragments before they outlive a garbage collection.
  for (let startIndex = 0; startIndex < entries.length; startIndex += ROWS_PER_BLOCK) {
    const blockEntries = entries.slice(startIndex, startIndex + ROWS_PER_BLOCK);
    blocks.push(blockEntries.map(formatRow).join(ROW_SEPARATOR));
  }
  return blocks.join(ROW_SEPARATOR);
}
