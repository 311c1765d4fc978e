import { parseNumber, toKey } from '../cells';
import { isWrittenDate } from '../dates';
import { ImportFileError } from '../model';
import type { RatingScale } from '../rating-scale';
import type { ImportTable } from './format';

const DATE_NAME_PATTERN = /^(?:date|day$|timestamp|datum|fecha|data$|日$|月日)|date$|日付|日時|年月日/;
const PAIN_NAME_PATTERN =
  /pain(?!kill)|ache|migraine|severity|intensity|symptom|schmerz|dolor|douleur|頭痛(?!薬)|痛み(?!止)|つらさ|辛さ|強さ/;
const WELLBEING_NAME_PATTERN = /mood|feel|face|wellbeing|wellness|体調|気分|調子/;
const RATING_NAME_PATTERN = /rating|score|level|評価|点数/;
const DATE_SAMPLE_SIZE = 20;
const MAX_COLUMN_COUNT = 100;

export interface RatingColumn extends RatingScale {
  index: number;
  /** Empty if the column has no header. */
  name: string;
}

function isRating(cell: string): boolean {
  const value = parseNumber(cell);
  return value !== null && value >= 0 && value <= 10;
}

/** Returns -1 if the data starts on the first row, without a header. */
export function findSpreadsheetHeader(rows: readonly string[][]): number | null {
  const dataIndex = rows.findIndex((cells) => cells.some(isRating) && cells.some(isWrittenDate));
  const candidates = rows
    .slice(0, dataIndex < 0 ? undefined : dataIndex)
    .filter((cells) => cells.filter((cell) => cell.trim() !== '').length > 1 && !cells.some(isWrittenDate));
  const header = candidates.find((cells) => cells.some((cell) => DATE_NAME_PATTERN.test(toKey(cell))));
  if (header !== undefined) return rows.indexOf(header);
  return dataIndex < 0 ? null : rows.indexOf(candidates.filter((cells) => !cells.some(isRating)).at(-1) ?? []);
}

export function listColumns({ header, rows }: ImportTable): { index: number; name: string; cells: string[] }[] {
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
  const namedColumns = columns.filter(({ name }) => DATE_NAME_PATTERN.test(toKey(name)));
  const column =
    [...namedColumns, ...columns].find(({ cells }) => cells.some(isWrittenDate)) ??
    namedColumns.find(({ name }) => toKey(name) !== 'day') ??
    namedColumns[0];
  if (column === undefined) throw new ImportFileError('unknownFormat');
  return column.index;
}

function suggestScale(name: string, ratingCells: readonly string[]): RatingScale {
  const statedMax = /(?:[01]\s*(?:[-–~〜_ ]|to)|\/|out of)\s*(5|10)\b/.exec(name.normalize('NFKC'))?.[1];
  const fitsFivePoints = ratingCells.map(parseNumber).every((value) => value !== null && value >= 1 && value <= 5);
  const max = statedMax === '5' || (statedMax === undefined && fitsFivePoints) ? 5 : 10;
  const isHigherWorse =
    PAIN_NAME_PATTERN.test(toKey(name)) || (!WELLBEING_NAME_PATTERN.test(toKey(name)) && max === 10);
  return { max, direction: isHigherWorse ? 'higherIsWorse' : 'higherIsBetter' };
}

/** Returns the columns that can hold the rating, the likeliest first, each with its suggested scale. */
export function listRatingColumns(table: ImportTable): RatingColumn[] {
  const patterns = [PAIN_NAME_PATTERN, WELLBEING_NAME_PATTERN, RATING_NAME_PATTERN, /^/];
  const rankName = (name: string): number => patterns.findIndex((pattern) => pattern.test(toKey(name)));
  return listColumns(table)
    .flatMap(({ index, name, cells }) => {
      const ratingCells = cells.filter(isRating);
      const isMostlyRatings = ratingCells.length > 0 && ratingCells.length >= cells.length / 2;
      return isMostlyRatings ? { index, name, ...suggestScale(name, ratingCells) } : [];
    })
    .sort((first, second) => rankName(first.name) - rankName(second.name));
}
