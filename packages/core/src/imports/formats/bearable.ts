import { MAX_DOSE_COUNT } from '../../entries';
import type { LocalDate } from '../../time';
import { parseBoundedNumber, toKey } from '../cells';
import { findColumn, findRowWithColumns, readCell, requireColumn } from '../csv';
import { parseTimestamp } from '../dates';
import { RowError } from '../model';
import { parseTime } from '../times';
import { combineMeasurements, PERIODS, type Measurement } from './bearable-periods';
import type { ImportTable, RowReader } from './format';

const IMPORTED_CATEGORY_KEYS = ['symptom', 'mood', 'medssupplements'];
const FINAL_PARENTHESES_PATTERN = /\s*\(([^()]*)\)$/;
const STRENGTH_UNIT_PATTERN = /^(?:mg|mcg|μg|ug|g|ml|iu)$/i;
const HOURS_PER_PERIOD = 6;

export function findBearableHeader(rows: readonly string[][]): number | null {
  return findRowWithColumns(rows, ['category', 'rating/amount']);
}

function parseTimeOfDay(cell: string): Pick<Measurement, 'period' | 'time'> {
  const period = PERIODS.find((name) => name === (toKey(cell) || 'allday'));
  if (period !== undefined) return { period };
  const time = parseTime(cell);
  return { period: PERIODS[Math.floor(Number.parseInt(time, 10) / HOURS_PER_PERIOD)]!, time };
}

/** `amount` is a strength if `detail` ends in a unit such as "(mg)", and a count otherwise. */
function parseDose(amount: string, detail: string): Measurement['dose'] {
  const ungroupedAmount = amount.replace(/^([1-9]\d*),(?=\d{3}$)/, '$1');
  const quantity = amount === '' ? null : parseBoundedNumber(ungroupedAmount, 0, Number.MAX_VALUE, 'medication');
  const name = detail.replace(FINAL_PARENTHESES_PATTERN, '');
  const unit = FINAL_PARENTHESES_PATTERN.exec(detail)?.[1] ?? '';
  if (name === '') throw new RowError('medication', detail);
  if (quantity === 0) return undefined;
  if (quantity === null) return { name, count: 1 };
  const isStrength = STRENGTH_UNIT_PATTERN.test(unit) || quantity > MAX_DOSE_COUNT;
  return isStrength ? { name: `${name} ${quantity}${unit}`, count: 1 } : { name, count: Math.ceil(quantity) };
}

function parseValue(categoryKey: string, amount: string, detail: string): Partial<Measurement> {
  if (categoryKey === 'mood') return { mood: parseBoundedNumber(amount, 1, 10, 'rating') };
  if (categoryKey !== 'symptom') return { dose: parseDose(amount, detail) };
  const severity = Math.round(parseBoundedNumber(amount, 0, 4, 'rating'));
  return severity === 0 ? {} : { symptom: { name: detail.replace(FINAL_PARENTHESES_PATTERN, ''), severity } };
}

export function createBearableReader({ header }: ImportTable): RowReader {
  const dateColumn = requireColumn(header, 'date', 'date formatted');
  const timeColumn = requireColumn(header, 'time of day');
  const categoryColumn = requireColumn(header, 'category');
  const amountColumn = requireColumn(header, 'rating/amount');
  const detailColumn = requireColumn(header, 'detail');
  const notesColumn = findColumn(header, 'notes');
  const datesByCell = new Map<string, LocalDate>();
  const measurementsByDate = new Map<LocalDate, Measurement[]>();
  const omittedCounts = new Map<string, number>();
  return {
    dateColumn,
    omittedCounts,
    readRow(row, dateOrder) {
      const dateCell = readCell(row, dateColumn);
      const date = datesByCell.get(dateCell) ?? parseTimestamp(dateCell, dateOrder).date;
      datesByCell.set(dateCell, date);
      const category = readCell(row, categoryColumn);
      const value = IMPORTED_CATEGORY_KEYS.includes(toKey(category))
        ? parseValue(toKey(category), readCell(row, amountColumn), readCell(row, detailColumn).normalize('NFKC'))
        : {};
      if ((value.symptom ?? value.mood ?? value.dose) === undefined) {
        omittedCounts.set(category, (omittedCounts.get(category) ?? 0) + 1);
        return null;
      }
      const measurements = measurementsByDate.get(date) ?? [];
      const timeOfDay = parseTimeOfDay(readCell(row, timeColumn));
      measurements.push({ ...value, ...timeOfDay, lineNumber: row.lineNumber, note: readCell(row, notesColumn) });
      measurementsByDate.set(date, measurements);
      return null;
    },
    listCombinedRows: () =>
      [...measurementsByDate].flatMap(([date, measurements]) => combineMeasurements(date, measurements)),
  };
}
