import { toKey } from '../cells';
import { isWrittenDate } from '../dates';
import { ImportFileError } from '../model';
import type { ImportTable } from './format';
import { isRating, type Column } from './spreadsheet-ratings';

const DATE_NAME_PATTERN = /^(?:date|day$|timestamp|datum|fecha|data$|日$|月日)|date$|日付|日時|年月日/;
const DATE_SAMPLE_SIZE = 20;
const MAX_COLUMN_COUNT = 100;

/** Returns -1 if the data starts on the first row, without a header. */
export function findSpreadsheetHeader(rows: readonly string[][]): number | null {
  const dataIndex = rows.findIndex((cells) => cells.some(isRating) && cells.some(isWrittenDate));
  const countCells = (cells: readonly string[]): number => cells.filter((cell) => cell.trim() !== '').length;
  // Rows above the header, such as "Start date:,January", are narrower. Of equally wide rows the last is first.
  const candidates = rows
    .slice(0, dataIndex < 0 ? undefined : dataIndex)
    .filter((cells) => countCells(cells) > 1 && !cells.some(isWrittenDate))
    .reverse()
    .sort((first, second) => countCells(second) - countCells(first));
  const textRows = candidates.filter((cells) => !cells.some(isRating));
  const header = [...textRows, ...candidates].find((cells) =>
    cells.some((cell) => DATE_NAME_PATTERN.test(toKey(cell))),
  );
  if (header !== undefined) return rows.indexOf(header);
  return dataIndex < 0 ? null : rows.indexOf(textRows[0] ?? []);
}

export function listColumns({ header, rows }: ImportTable): Column[] {
  const length = Math.min(
    MAX_COLUMN_COUNT,
    header.length || rows.reduce((max, row) => Math.max(max, row.cells.length), 0),
  );
  return Array.from({ length }, (_, index) => ({
    index,
    name: header[index] ?? '',
    cells: rows.map(({ cells }) => cells[index]?.trim() ?? '').filter(Boolean),
  }));
}

export function findDateColumn(table: ImportTable): number {
  const columns = listColumns({ ...table, rows: table.rows.slice(0, DATE_SAMPLE_SIZE) });
  // In the responses to a form, "Timestamp" is the time of submission.
  const rankColumn = ({ name }: Column): number => Number(toKey(name) === 'timestamp');
  const namedColumns = columns
    .filter(({ name }) => DATE_NAME_PATTERN.test(toKey(name)))
    .sort((first, second) => rankColumn(first) - rankColumn(second));
  const column =
    [...namedColumns, ...columns].find(({ cells }) => cells.some(isWrittenDate)) ??
    namedColumns.find(({ name }) => toKey(name) !== 'day') ??
    namedColumns[0];
  if (column === undefined) throw new ImportFileError('unknownFormat');
  return column.index;
}
