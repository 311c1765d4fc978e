import { MAX_ENTRIES_PER_ACCOUNT } from '../sync';
import { parseCsv, parseLeadingRows } from './csv';
import { findBearableHeader } from './formats/bearable';
import { findDaylioHeader } from './formats/daylio';
import type { ImportTable } from './formats/format';
import { findMigraineBuddyHeader } from './formats/migraine-buddy';
import { findPressureLogHeader } from './formats/pressure-log';
import { findSpreadsheetHeader } from './formats/spreadsheet-layout';
import { ImportFileError, type ImportFormat, type ReportProgress } from './model';

const DELIMITERS = ['\t', ';', ','];

/** The spreadsheet is last because it also matches the other formats. */
const HEADER_FINDERS: [ImportFormat, (rows: readonly string[][]) => number | null][] = [
  ['pressureLog', findPressureLogHeader],
  ['migraineBuddy', findMigraineBuddyHeader],
  ['daylio', findDaylioHeader],
  ['bearable', findBearableHeader],
  ['spreadsheet', findSpreadsheetHeader],
];

function detectLayout(
  text: string,
): { format: ImportFormat; delimiter: string; header: string[]; startIndex: number } | null {
  const countSplitRows = (rows: string[][]): number => rows.filter((cells) => cells.length > 1).length;
  const candidates = DELIMITERS.map((delimiter) => ({ delimiter, rows: parseLeadingRows(text, delimiter) })).sort(
    (first, second) => countSplitRows(second.rows) - countSplitRows(first.rows),
  );
  for (const [format, findHeader] of HEADER_FINDERS) {
    for (const { delimiter, rows } of candidates) {
      const headerIndex = findHeader(rows);
      if (headerIndex !== null)
        return { format, delimiter, header: rows[headerIndex] ?? [], startIndex: headerIndex + 1 };
    }
  }
  return null;
}

/** Detects the format, delimiter and header of a file that was decoded as UTF-8. Rejects with `ImportFileError`. */
export async function readImportTable(text: string, reportProgress: ReportProgress): Promise<ImportTable> {
  if (text.trim() === '') throw new ImportFileError('empty');
  const layout = detectLayout(text);
  // U+FFFD replaces invalid bytes. Our own export is always UTF-8, so there it is part of a note.
  if (layout?.format !== 'pressureLog' && text.includes('\uFFFD')) throw new ImportFileError('notUtf8');
  if (layout === null) throw new ImportFileError('unknownFormat');
  const { format, delimiter, header, startIndex } = layout;
  // Bearable has dozens of rows per entry.
  const maxRowCount = format === 'bearable' ? Infinity : MAX_ENTRIES_PER_ACCOUNT;
  const rows = await parseCsv(text, { delimiter, startIndex, maxRowCount }, reportProgress);
  if (rows.length === 0) throw new ImportFileError('empty');
  return { format, header: header.map((cell) => cell.trim()), rows };
}
