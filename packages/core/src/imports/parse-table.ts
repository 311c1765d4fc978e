import { v5 as createNameUuid } from 'uuid';
import { doseSchema, entryFieldsSchema, MAX_DOSES_PER_ENTRY } from '../entries';
import { addDays, type LocalDate } from '../time';
import { joinNoteLines } from './cells';
import type { CsvRow } from './csv';
import { DATE_ORDERS, detectDateOrder, type DateOrder, type DateOrderQuestion } from './dates';
import { createBearableReader } from './formats/bearable';
import { createDaylioReader } from './formats/daylio';
import type { ImportTable, RowReader } from './formats/format';
import { createMigraineBuddyReader } from './formats/migraine-buddy';
import { createPressureLogReader } from './formats/pressure-log';
import { createSpreadsheetReader } from './formats/spreadsheet';
import { listColumns } from './formats/spreadsheet-layout';
import { listRatingColumns, type RatingColumn } from './formats/spreadsheet-ratings';
import { RowError, type ImportFormat, type ImportRow, type ReportProgress, type RowProblem } from './model';
import { processItems } from './process-items';

/** Stored fingerprints depend on this value. */
const FINGERPRINT_NAMESPACE = '6f1d2c0e-8a57-4b39-9c41-3e7b5d90a2f8';

const READER_FACTORIES: Record<ImportFormat, (table: ImportTable, ratingColumn: RatingColumn | null) => RowReader> = {
  migraineBuddy: createMigraineBuddyReader,
  daylio: createDaylioReader,
  bearable: createBearableReader,
  pressureLog: createPressureLogReader,
  spreadsheet: createSpreadsheetReader,
};

/** The user's choices that change how rows are read. */
export interface ParseOptions {
  dateOrder?: DateOrder;
  ratingColumn?: RatingColumn;
}

export type IdentifiedRow = ImportRow & { fingerprint: string };

export interface ParsedImport {
  rows: IdentifiedRow[];
  /** The number of rows that repeat an earlier row of the file, and are not in `rows`. */
  repeatedRowCount: number;
  /** The number of rows that hold nothing but a date, as in a prefilled calendar. */
  blankRowCount: number;
  problems: RowProblem[];
  omittedCounts: ReadonlyMap<string, number>;
  /** If it is not null, the dates of `rows` are provisional until `dateOrder` is given. */
  dateOrderQuestion: DateOrderQuestion | null;
  /** The candidates and the column in use. Only a spreadsheet has them. Without a `direction`, faces are provisional. */
  ratingColumns: RatingColumn[];
  ratingColumn: RatingColumn | null;
}

function validateRow({ dateTime, fields, doses = [], activities = [] }: ImportRow, today: LocalDate): void {
  // A row with its own UTC offset can come from a zone that is already on the next date.
  if (dateTime.date > today && (fields.loggedFor === undefined || dateTime.date > addDays(today, 1))) {
    throw new RowError('inFuture', dateTime.date);
  }
  const longestNote = joinNoteLines([fields.note ?? '', activities.join(', ')]);
  if (!entryFieldsSchema.shape.note.safeParse(longestNote).success) throw new RowError('noteTooLong');
  const invalidDose =
    doses.find((dose) => !doseSchema.safeParse({ ...dose, class: 'other' }).success) ?? doses[MAX_DOSES_PER_ENTRY];
  if (invalidDose !== undefined) throw new RowError('medication', `${invalidDose.count}x ${invalidDose.name}`);
}

export async function parseImportTable(
  table: ImportTable,
  { today, ...options }: ParseOptions & { today: LocalDate },
  reportProgress: ReportProgress,
): Promise<ParsedImport> {
  const { format, header } = table;
  const ratingColumns = format === 'spreadsheet' ? listRatingColumns(listColumns(table)) : [];
  const ratingColumn = options.ratingColumn ?? ratingColumns[0] ?? null;
  const reader = READER_FACTORIES[format](table, ratingColumn);
  const dateCells = table.rows.map(({ cells }) => cells[reader.dateColumn] ?? '');
  const dateOrders = reader.dateOrders ?? DATE_ORDERS;
  const { order, question } = await detectDateOrder(dateCells, dateOrders, today, () => reportProgress(0));

  const rowsByFingerprint = new Map<string, IdentifiedRow>();
  const contentHashes = new Set<string>();
  const problems: RowProblem[] = [];
  let repeatedRowCount = 0;

  function addRow(row: ImportRow | null): void {
    if (row === null) return;
    validateRow(row, today);
    const { date, time } = row.dateTime;
    const contentHash = createNameUuid(JSON.stringify([format, date, time, row.content]), FINGERPRINT_NAMESPACE);
    if (contentHashes.has(contentHash)) {
      repeatedRowCount++;
      return;
    }
    contentHashes.add(contentHash);
    // A row of our own CSV that was copied and then edited has the identity of its original, but is another entry.
    const { id, fingerprint = contentHash } = rowsByFingerprint.has(row.fingerprint ?? '') ? {} : row;
    rowsByFingerprint.set(fingerprint, { ...row, id, fingerprint });
  }

  function addRowOrProblem(lineNumber: number, getRow: () => ImportRow | null): void {
    try {
      addRow(getRow());
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ lineNumber, code: error.code, value: error.value });
    }
  }

  function readRow(row: CsvRow): ImportRow | null {
    // An unquoted delimiter shifts every later cell into the wrong column.
    const hasExtraCells = header.length > 0 && row.cells.slice(header.length).some((cell) => cell.trim() !== '');
    if (hasExtraCells) throw new RowError('extraCells');
    return reader.readRow(row, options.dateOrder ?? order);
  }

  await processItems(table.rows, reportProgress, (row) => addRowOrProblem(row.lineNumber, () => readRow(row)));
  await processItems(
    reader.listCombinedRows?.() ?? [],
    () => reportProgress(1),
    (row) => addRowOrProblem(row.lineNumber, () => row),
  );
  return {
    rows: [...rowsByFingerprint.values()],
    repeatedRowCount,
    blankRowCount: reader.countBlankRows?.() ?? 0,
    problems: problems.sort((first, second) => first.lineNumber - second.lineNumber),
    omittedCounts: reader.omittedCounts ?? new Map(),
    dateOrderQuestion: question,
    ratingColumns,
    ratingColumn,
  };
}
