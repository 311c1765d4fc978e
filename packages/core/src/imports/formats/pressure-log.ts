import { entryFieldsSchema, SYMPTOMS, TAGS, type EntryFields, type EntryTime } from '../../entries';
import { CSV_COLUMNS, parseCsvDoses, parseCsvText, type CsvColumn } from '../../exports';
import { MAX_PLAUSIBLE_HECTOPASCALS, MIN_PLAUSIBLE_HECTOPASCALS, snapToGrid, toPressureTenths } from '../../pressure';
import { idSchema, removeUnstorableCharacters } from '../../schema';
import { LANGUAGES } from '../../settings';
import { MINUTE_MS, toEpochHour, toInstantAtOffset, type LocalDateTime } from '../../time';
import { VOCABULARY } from '../../vocabulary';
import { joinNoteLines, parseBoundedNumber, parseNumber, splitList, toKey } from '../cells';
import { findColumn, findRowWithColumns, readCell, requireColumn } from '../csv';
import { parseTimestamp, type DateOrder } from '../dates';
import { RowError } from '../model';
import { parseTime } from '../times';
import type { ImportTable, RowReader } from './format';

type ReadColumn = (column: CsvColumn) => string;

function indexNames<T extends string>(values: readonly T[], catalogs: Record<T, string>[]): Map<string, T> {
  return new Map(catalogs.flatMap((names) => values.map((value): [string, T] => [toKey(names[value]), value])));
}

const SYMPTOMS_BY_KEY = indexNames(
  SYMPTOMS,
  LANGUAGES.map((language) => VOCABULARY[language].symptoms),
);
const TAGS_BY_KEY = indexNames(
  TAGS,
  LANGUAGES.map((language) => VOCABULARY[language].tags),
);

export function findPressureLogHeader(rows: readonly string[][]): number | null {
  return findRowWithColumns(rows, ['face', 'time_zone', 'utc_offset_minutes'] satisfies CsvColumn[]);
}

function validateField<TName extends keyof EntryFields>(name: TName, value: unknown, cell: string): EntryFields[TName] {
  const result = entryFieldsSchema.shape[name].safeParse(value);
  if (!result.success) throw new RowError(name === 'face' ? 'rating' : name === 'doses' ? 'medication' : 'value', cell);
  return result.data as EntryFields[TName];
}

/** A spreadsheet program may have rewritten the ISO text in its own date format. */
function parseInstant(cell: string, dateOrder: DateOrder): number {
  if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(cell)) return Date.parse(cell);
  const { date, time = '00:00', utcOffsetMinutes = 0 } = parseTimestamp(cell, dateOrder);
  return toInstantAtOffset({ date, time }, utcOffsetMinutes);
}

/** `date` and `time` take precedence, because users edit those; `logged_for` contributes only the seconds. */
function parseEntryTime(readColumn: ReadColumn, dateTime: LocalDateTime): EntryTime {
  const offsetCell = readColumn('utc_offset_minutes');
  const utcOffsetMinutes = validateField('utcOffsetMinutes', parseNumber(offsetCell), offsetCell);
  const minuteStart = toInstantAtOffset(dateTime, utcOffsetMinutes);
  const exactInstant = Date.parse(readColumn('logged_for'));
  return {
    loggedFor: exactInstant >= minuteStart && exactInstant < minuteStart + MINUTE_MS ? exactInstant : minuteStart,
    timeZone: validateField('timeZone', readColumn('time_zone'), readColumn('time_zone')),
    utcOffsetMinutes,
  };
}

function parseCellAndPressure(readColumn: ReadColumn, loggedFor: number): Partial<EntryFields> {
  if (readColumn('latitude') === '' && readColumn('longitude') === '') return {};
  const cell = snapToGrid({
    lat: parseBoundedNumber(readColumn('latitude'), -90, 90, 'value'),
    lon: parseBoundedNumber(readColumn('longitude'), -180, 180, 'value'),
  });
  // After an edit of the time the exported pressure is that of another hour, so it is looked up again.
  if (readColumn('pressure_hpa') === '' || Date.parse(readColumn('logged_for')) !== loggedFor) return { cell };
  const ungroupedText = readColumn('pressure_hpa').replace(/^1[,.\s](?=\d{3})/, '1');
  const tenths = toPressureTenths(
    parseBoundedNumber(ungroupedText, MIN_PLAUSIBLE_HECTOPASCALS, MAX_PLAUSIBLE_HECTOPASCALS, 'value'),
  );
  return { cell, pressure: { tenths, cell, hour: toEpochHour(loggedFor) } };
}

export function createPressureLogReader({ header }: ImportTable): RowReader {
  const columnIndexes = new Map(CSV_COLUMNS.map((column) => [column, findColumn(header, column)]));
  requireColumn(header, 'time');
  return {
    dateColumn: requireColumn(header, 'date'),
    readRow(row, dateOrder) {
      const readColumn: ReadColumn = (column) => readCell(row, columnIndexes.get(column)!);
      const parseField = <TName extends keyof EntryFields>(
        name: TName,
        column: CsvColumn,
        parse: (cell: string) => unknown,
      ): EntryFields[TName] => validateField(name, parse(readColumn(column)), readColumn(column));
      const dateTime = {
        date: parseTimestamp(readColumn('date'), dateOrder).date,
        time: parseTime(readColumn('time')),
      };
      const entryTime = parseEntryTime(readColumn, dateTime);
      const face = parseField('face', 'face', parseNumber);
      const unmatchedNames: string[] = [];
      const matchNames = <T>(column: CsvColumn, valuesByKey: Map<string, T>): T[] => {
        const names = splitList(readColumn(column));
        unmatchedNames.push(...names.filter((name) => !valuesByKey.has(toKey(name))));
        return [...new Set(names.flatMap((name) => valuesByKey.get(toKey(name)) ?? []))];
      };
      // Free text must return exactly as it was exported, which escapes leading white space only.
      const readExactText: ReadColumn = (column) =>
        removeUnstorableCharacters(row.cells[columnIndexes.get(column)!] ?? '').trimStart();
      const fields: Partial<EntryFields> = {
        ...entryTime,
        ...parseCellAndPressure(readColumn, entryTime.loggedFor),
        symptoms: matchNames('symptoms', SYMPTOMS_BY_KEY),
        tags: matchNames('tags', TAGS_BY_KEY),
        note: joinNoteLines([parseCsvText(readExactText('note')), unmatchedNames.join(', ')]),
        doses: parseField('doses', 'medications', () => parseCsvDoses(readExactText('medications'))),
        impact: parseField('impact', 'impact', (cell) => (cell === '' ? null : (parseNumber(cell) ?? cell))),
        source: parseField('source', 'source', (cell) => toKey(cell) || 'import'),
        createdAt: parseField('createdAt', 'created_at', (cell) =>
          cell === '' ? entryTime.loggedFor : parseInstant(cell, dateOrder),
        ),
      };
      const id = idSchema.safeParse(readColumn('id').toLowerCase()).data;
      return {
        lineNumber: row.lineNumber,
        dateTime,
        rating: { kind: 'plain', value: String(face), face },
        content: [id, face, fields.symptoms, fields.doses, fields.note],
        fields,
        id,
        fingerprint: idSchema.safeParse(parseCsvText(readColumn('import_fingerprint'))).data ?? id,
      };
    },
  };
}
