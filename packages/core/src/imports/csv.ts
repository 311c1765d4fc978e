import Papa from 'papaparse';
import { removeUnstorableCharacters } from '../schema';
import { toKey } from './cells';
import { ImportFileError, type ReportProgress } from './model';

const CHUNK_LENGTH = 128 * 1024;
const MAX_LEADING_ROWS = 200;

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
}

/** Outside quoted cells, converts line endings to LF and removes spaces before an opening quote. */
function normalizeCsv(text: string, delimiter: string): string {
  const pattern = new RegExp(`(?<=^|[${delimiter}\\r\\n]) *((?:"[^"]*")+)|\\r\\n?`, 'g');
  return text.replace(/^\uFEFF/, '').replace(pattern, (_, quotedCell?: string) => quotedCell ?? '\n');
}

/** Returns the rows among which the header is expected. */
export function parseLeadingRows(text: string, delimiter: string): string[][] {
  const leadingText = normalizeCsv(text.slice(0, CHUNK_LENGTH), delimiter);
  return Papa.parse<string[]>(leadingText, { delimiter, newline: '\n', preview: MAX_LEADING_ROWS }).data;
}

/** Returns the non-empty rows from `startIndex` on. Rejects as soon as they exceed `maxRowCount`. */
export function parseCsv(
  text: string,
  { delimiter, startIndex, maxRowCount }: { delimiter: string; startIndex: number; maxRowCount: number },
  reportProgress: ReportProgress,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowIndex = 0;
  let lineNumber = 1;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(normalizeCsv(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        for (const [index, cells] of data.entries()) {
          // A stray quote merges the following rows into one cell, so skipping this row alone would lose them.
          if (errors.some(({ row }) => row === index)) {
            return reject(new ImportFileError('unbalancedQuotes', String(lineNumber)));
          }
          if (rowIndex++ >= startIndex && cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells });
          if (rows.length > maxRowCount) return reject(new ImportFileError('tooManyRows'));
          lineNumber += cells.join().split(/\r\n?|\n/).length;
        }
        reportProgress(meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Returns the trimmed text of a cell, or an empty string if the column is absent. */
export function readCell({ cells }: Pick<CsvRow, 'cells'>, columnIndex: number): string {
  return removeUnstorableCharacters(cells[columnIndex] ?? '')
    .replace(/\r\n?/g, '\n')
    .normalize()
    .trim();
}

/** Returns the index of the first column with one of `names`, or -1. */
export function findColumn(header: readonly string[], ...names: string[]): number {
  const keys = names.map(toKey);
  return header.findIndex((cell) => keys.includes(toKey(cell)));
}

export function requireColumn(header: readonly string[], name: string, ...aliases: string[]): number {
  const columnIndex = findColumn(header, name, ...aliases);
  if (columnIndex < 0) throw new ImportFileError('missingColumn', name);
  return columnIndex;
}

/** Returns the index of the first row that has all `names`, or null. */
export function findRowWithColumns(rows: readonly string[][], names: readonly string[]): number | null {
  const rowIndex = rows.findIndex((cells) => names.every((name) => findColumn(cells, name) >= 0));
  return rowIndex < 0 ? null : rowIndex;
}
