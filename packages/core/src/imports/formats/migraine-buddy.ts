import geohash from 'ngeohash';
import type { EntryFields } from '../../entries';
import { snapToGrid } from '../../pressure';
import { toInstantAtOffset } from '../../time';
import { joinNoteLines, parseBoundedNumber, parseDoseList, splitList } from '../cells';
import { findColumn, findRowWithColumns, readCell } from '../csv';
import { parseTimestamp } from '../dates';
import { ImportFileError, RowError, type Rating } from '../model';
import { matchSymptoms } from '../symptoms';
import { MAX_OFFSET_MINUTES } from '../times';
import type { ImportTable, RowReader } from './format';

const COLUMN_COUNT = 24;
const MIN_SEVERE_PAIN_LEVEL = 7;

/** The English and Italian names. `index` locates the column in an export in any other language. */
const COLUMNS = {
  started: { index: 1, names: ['Started', 'Iniziato'] },
  lasted: { index: 2, names: ['Lasted', 'Durato'] },
  offset: { index: 3, names: ['Start UTC Offset (min)', 'Offset UTC di inizio (min)'] },
  geohash: { index: 5, names: ['Geohash'] },
  pain: { index: 8, names: ['Pain Level', 'Livello di Dolore'] },
  triggers: { index: 10, names: ['Potential Triggers', 'Potenziali Cause Scatenanti'] },
  symptoms: { index: 11, names: ['Symptoms', 'Sintomi'] },
  helpful: { index: 15, names: ['Helpful Medication', 'Farmaco efficace'] },
  somewhatHelpful: { index: 16, names: ['Somewhat Helpful Medication', 'Farmaco di una certa efficacia'] },
  unhelpful: { index: 17, names: ['Unhelpful Medication', 'Farmaco inefficace'] },
  unsure: { index: 18, names: ['Unsure Medication', 'Farmaco non sicuro'] },
  notes: { index: 23, names: ['Notes', 'Annotazioni'] },
};
type Column = keyof typeof COLUMNS;
const MEDICATION_COLUMNS: Column[] = ['helpful', 'somewhatHelpful', 'unhelpful', 'unsure'];

export function findMigraineBuddyHeader(rows: readonly string[][]): number | null {
  return (
    findRowWithColumns(rows, ['#', 'Geohash']) ??
    findRowWithColumns(rows, ['Started', 'Lasted', 'Pain Level']) ??
    findRowWithColumns(rows, ['Iniziato', 'Durato'])
  );
}

function locateColumns(header: readonly string[]): Record<Column, number> {
  const isPositional =
    findColumn(header, ...COLUMNS.started.names) < 0 && findColumn(header, '#') === 0 && header.length >= COLUMN_COUNT;
  const columns = Object.fromEntries(
    Object.entries(COLUMNS).map(([column, { index, names }]) => [
      column,
      isPositional ? index : findColumn(header, ...names),
    ]),
  ) as Record<Column, number>;
  for (const column of ['started', 'pain'] as const) {
    if (columns[column] < 0) throw new ImportFileError('missingColumn', COLUMNS[column].names[0]);
  }
  return columns;
}

function parsePainLevel(cell: string): Rating {
  if (cell === '') return { kind: 'unratedAttack', value: '', face: 2 };
  const level = parseBoundedNumber(cell, 0, 10, 'rating');
  return { kind: 'pain', value: String(level), face: level >= MIN_SEVERE_PAIN_LEVEL ? 1 : 2 };
}

function parseGeohash(cell: string): Partial<EntryFields> {
  if (cell === '') return {};
  if (!/^[0-9b-hjkmnp-z]{1,12}$/i.test(cell)) throw new RowError('value', cell);
  const { latitude, longitude } = geohash.decode(cell);
  return { cell: snapToGrid({ lat: latitude, lon: longitude }) };
}

export function createMigraineBuddyReader({ header }: ImportTable): RowReader {
  const columns = locateColumns(header);
  const addLabel = (column: Column, text: string): string => text && `${header[columns[column]]}: ${text}`;
  return {
    dateColumn: columns.started,
    dateOrders: ['dayFirst', 'monthFirst'],
    readRow(row, dateOrder) {
      const readColumn = (column: Column): string => readCell(row, columns[column]);
      const { date, time } = parseTimestamp(readColumn('started'), dateOrder);
      if (time === undefined) throw new RowError('time', readColumn('started'));
      const rating = parsePainLevel(readColumn('pain'));
      const symptomNames = splitList(readColumn('symptoms'));
      const { symptoms, unmatchedText } = matchSymptoms(
        Number(rating.value) > 0 ? ['headache', ...symptomNames] : symptomNames,
      );
      const doses = MEDICATION_COLUMNS.flatMap((column) => parseDoseList(readColumn(column)));
      const [notes, lasted, triggers] = [readColumn('notes'), readColumn('lasted'), readColumn('triggers')];
      const note = joinNoteLines([
        notes,
        addLabel('lasted', lasted),
        addLabel('triggers', triggers),
        addLabel('symptoms', unmatchedText),
      ]);
      const fields = { ...parseGeohash(readColumn('geohash')), symptoms, note };
      if (readColumn('offset') !== '') {
        fields.utcOffsetMinutes = Math.round(
          parseBoundedNumber(readColumn('offset'), -MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES, 'value'),
        );
        fields.loggedFor = toInstantAtOffset({ date, time }, fields.utcOffsetMinutes);
      }
      // `lasted` is omitted because it differs between two exports of an attack that was ongoing in the first.
      const content = [rating.value, symptomNames, doses, notes, triggers];
      return { lineNumber: row.lineNumber, dateTime: { date, time }, rating, content, fields, doses };
    },
  };
}
