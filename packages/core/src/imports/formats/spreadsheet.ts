import type { EntryFields } from '../../entries';
import { findMedicineClass } from '../../medicines';
import { toInstantAtOffset } from '../../time';
import { joinNoteLines, parseBoundedNumber, parseDoseList, parseNumber, splitList, toKey } from '../cells';
import { readCell } from '../csv';
import { parseTimestamp } from '../dates';
import { ImportFileError, type ImportRow } from '../model';
import { convertRating, getRatingBounds } from '../rating-scale';
import { matchSymptoms } from '../symptoms';
import { parseTime } from '../times';
import type { ImportTable, RowReader } from './format';
import { findDateColumn, listColumns } from './spreadsheet-layout';
import { removeDenominator, type RatingColumn } from './spreadsheet-ratings';

const DEFAULT_TIME = '12:00';
const HEADACHE_NAME_PATTERN = /headache|migr(?:ai|ä)ne|kopfschmerz|頭痛/;
const TIME_NAME_PATTERN = /^(?:(?:start)?time(?:ofday|started)?|(?:uhr)?zeit|(?:開始)?時[刻間])$/;
const SYMPTOMS_NAME_PATTERN = /^(?:(?:other|begleit)?symptom[se]?|(?:随伴)?症状)$/;
const DOSES_NAME_PATTERN =
  /^(?:(?:medication|medicine|med|painkiller)s?(?:taken|used)?|medikamente?|medikation|(?:お|服用|頭痛|鎮痛|飲んだ)?薬|服薬|痛み止め)$/;
const NOTE_NAME_PATTERN =
  /^(?:(?:note|comment|remark)s?|memo|notiz(?:en)?|(?:be|an)merkung(?:en)?|kommentare?|メモ|備考|コメント)+$/;
const CHECK_MARK_PATTERN = /^(?:y|yes|true|x|ja|wahr|[✓✔✅○〇◯●]\uFE0F?|あり|有り?)$/;
/** A higher number in a medicine's column is a strength. */
const MAX_TABLET_COUNT = 9;

/** A cell that holds only a check mark or a number is a dose of the medicine that `columnName` names. */
function parseDoseCell(cell: string, columnName: string): NonNullable<ImportRow['doses']> {
  return parseDoseList(cell).flatMap((dose) => {
    const quantity = parseNumber(dose.name);
    if (quantity === 0) return [];
    if (quantity !== null) return { name: columnName, count: quantity > MAX_TABLET_COUNT ? 1 : Math.ceil(quantity) };
    const isNamedByColumn = CHECK_MARK_PATTERN.test(toKey(dose.name)) || !DOSES_NAME_PATTERN.test(toKey(columnName));
    return isNamedByColumn ? { ...dose, name: columnName } : dose;
  });
}

export function createSpreadsheetReader(table: ImportTable, ratingColumn: RatingColumn | null): RowReader {
  if (ratingColumn === null) throw new ImportFileError('unknownFormat');
  const { range } = ratingColumn;
  const { min, max } = getRatingBounds(range);
  const direction = ratingColumn.direction ?? 'higherIsWorse';
  const otherColumns = listColumns(table).filter(({ index }) => index !== ratingColumn.index);
  const findIndex = (pattern: RegExp): number =>
    otherColumns.find(({ name }) => pattern.test(toKey(name)))?.index ?? -1;
  const columns = {
    date: findDateColumn(table),
    time: findIndex(TIME_NAME_PATTERN),
    symptoms: findIndex(SYMPTOMS_NAME_PATTERN),
    note: findIndex(NOTE_NAME_PATTERN),
  };
  const doseColumns = otherColumns.filter(
    ({ name }) => DOSES_NAME_PATTERN.test(toKey(name)) || findMedicineClass(name) !== null,
  );
  const omittedColumns = otherColumns.filter(
    (column) =>
      column.cells.length > 0 && !Object.values(columns).includes(column.index) && !doseColumns.includes(column),
  );
  const isHeadacheScale =
    HEADACHE_NAME_PATTERN.test(toKey(ratingColumn.name)) && min === 0 && direction === 'higherIsWorse';
  let blankRowCount = 0;
  return {
    dateColumn: columns.date,
    omittedCounts: new Map(omittedColumns.map(({ name, index, cells }) => [name || `#${index + 1}`, cells.length])),
    countBlankRows: () => blankRowCount,
    readRow(row, dateOrder) {
      const { date, time = DEFAULT_TIME, utcOffsetMinutes } = parseTimestamp(readCell(row, columns.date), dateOrder);
      const ratingCell = readCell(row, ratingColumn.index);
      const timeCell = readCell(row, columns.time);
      const note = readCell(row, columns.note);
      const symptomNames = splitList(readCell(row, columns.symptoms));
      const doses = doseColumns.flatMap(({ index, name }) => parseDoseCell(readCell(row, index), name));
      if ([ratingCell, timeCell, note, symptomNames, doses].every(({ length }) => length === 0)) {
        blankRowCount++;
        return null;
      }
      // A word such as "morning" goes into the note.
      const hasClockTime = /\d/.test(toKey(timeCell));
      const dateTime = { date, time: hasClockTime ? parseTime(timeCell) : time };
      const rating = parseBoundedNumber(removeDenominator(ratingCell), min, max, 'rating');
      const { symptoms, unmatchedText } = matchSymptoms(
        isHeadacheScale && rating > 0 ? ['headache', ...symptomNames] : symptomNames,
      );
      const timeWords = hasClockTime ? [] : splitList(timeCell);
      const fields: Partial<EntryFields> = { symptoms, note: joinNoteLines([note, unmatchedText, ...timeWords]) };
      if (utcOffsetMinutes !== undefined) fields.loggedFor = toInstantAtOffset(dateTime, utcOffsetMinutes);
      // A timestamp in UTC says nothing about the user's local time, so the chosen zone applies to it.
      if (utcOffsetMinutes) fields.utcOffsetMinutes = utcOffsetMinutes;
      return {
        lineNumber: row.lineNumber,
        dateTime,
        rating: { kind: 'plain', value: String(Math.round(rating)), face: convertRating(rating, range, direction) },
        content: [rating, symptomNames, doses, note],
        fields,
        doses,
      };
    },
  };
}
