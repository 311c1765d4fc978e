import type { EntryFields } from '../../entries';
import { toInstantAtOffset } from '../../time';
import { joinNoteLines, parseBoundedNumber, parseDoseList, splitList } from '../cells';
import { findColumn, readCell } from '../csv';
import { parseTime, parseTimestamp } from '../dates';
import { ImportFileError } from '../model';
import { convertRating, getMinRating } from '../rating-scale';
import { matchSymptoms } from '../symptoms';
import type { ImportTable, RowReader } from './format';
import { findDateColumn, listColumns, type RatingColumn } from './spreadsheet-layout';

const DEFAULT_TIME = '12:00';
const HEADACHE_NAME_PATTERN = /headache|migraine|頭痛/i;

export function createSpreadsheetReader(table: ImportTable, ratingColumn: RatingColumn | null): RowReader {
  if (ratingColumn === null) throw new ImportFileError('unknownFormat');
  const { header } = table;
  const { name, max, direction } = ratingColumn;
  const columns = {
    date: findDateColumn(table),
    rating: ratingColumn.index,
    time: findColumn(header, 'time', 'start time', 'uhrzeit', '時刻', '時間'),
    symptoms: findColumn(header, 'symptoms', 'symptom', '症状'),
    doses: findColumn(header, 'medications', 'medication', 'medicines', 'medicine', 'meds', '薬', '服薬'),
    note: findColumn(header, 'notes', 'note', 'comments', 'comment', 'memo', 'メモ', '備考'),
  };
  if (columns.symptoms === columns.rating) columns.symptoms = -1;
  const isHeadacheScale = HEADACHE_NAME_PATTERN.test(name) && max === 10 && direction === 'higherIsWorse';
  const omittedColumns = listColumns(table).filter(
    ({ index, cells }) => cells.length > 0 && !Object.values(columns).includes(index),
  );
  return {
    dateColumn: columns.date,
    omittedCounts: new Map(
      omittedColumns.map((column) => [column.name || `#${column.index + 1}`, column.cells.length]),
    ),
    readRow(row, dateOrder) {
      const { date, time = DEFAULT_TIME, utcOffsetMinutes } = parseTimestamp(readCell(row, columns.date), dateOrder);
      const timeCell = readCell(row, columns.time);
      const dateTime = { date, time: timeCell === '' ? time : parseTime(timeCell) };
      const rating = parseBoundedNumber(readCell(row, columns.rating), getMinRating(max), max, 'rating');
      const symptomNames = splitList(readCell(row, columns.symptoms));
      const { symptoms, unmatchedText } = matchSymptoms(
        isHeadacheScale && rating > 0 ? ['headache', ...symptomNames] : symptomNames,
      );
      const doses = parseDoseList(readCell(row, columns.doses));
      const note = readCell(row, columns.note);
      const fields: Partial<EntryFields> = { symptoms, note: joinNoteLines([note, unmatchedText]) };
      if (utcOffsetMinutes !== undefined) fields.loggedFor = toInstantAtOffset(dateTime, utcOffsetMinutes);
      // A timestamp in UTC says nothing about the user's local time, so the chosen zone applies to it.
      if (utcOffsetMinutes) fields.utcOffsetMinutes = utcOffsetMinutes;
      return {
        lineNumber: row.lineNumber,
        dateTime,
        rating: { kind: 'plain', value: String(Math.round(rating)), face: convertRating(rating, ratingColumn) },
        content: [rating, symptomNames, doses, note],
        fields,
        doses,
      };
    },
  };
}
