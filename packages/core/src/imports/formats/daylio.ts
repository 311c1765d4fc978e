import type { Face } from '../../entries';
import { joinNoteLines, toKey } from '../cells';
import { findColumn, findRowWithColumns, readCell, requireColumn } from '../csv';
import { parseTimestamp } from '../dates';
import { RowError } from '../model';
import { parseTime } from '../times';
import type { ImportTable, RowReader } from './format';

const MOOD_FACES = new Map(Object.entries<Face>({ rad: 5, good: 4, meh: 3, bad: 2, fugly: 2, awful: 1 }));

export function findDaylioHeader(rows: readonly string[][]): number | null {
  return findRowWithColumns(rows, ['full_date', 'mood']);
}

export function createDaylioReader({ header }: ImportTable): RowReader {
  const dateColumn = requireColumn(header, 'full_date');
  const timeColumn = requireColumn(header, 'time');
  const moodColumn = requireColumn(header, 'mood');
  const activitiesColumn = findColumn(header, 'activities');
  const noteColumns = ['note_title', 'note', 'scales'].map((name) => findColumn(header, name));
  return {
    dateColumn,
    readRow(row, dateOrder) {
      const { date } = parseTimestamp(readCell(row, dateColumn), dateOrder);
      const mood = readCell(row, moodColumn);
      if (mood === '') throw new RowError('rating');
      const activities = readCell(row, activitiesColumn)
        .split('|')
        .map((label) => label.trim())
        .filter(Boolean);
      const note = joinNoteLines(noteColumns.map((column) => readCell(row, column))).replace(/<br ?\/?>/g, '\n');
      return {
        lineNumber: row.lineNumber,
        dateTime: { date, time: parseTime(readCell(row, timeColumn)) },
        rating: { kind: 'plain', value: mood, face: MOOD_FACES.get(toKey(mood)) ?? null },
        content: [toKey(mood), activities, note],
        fields: { note },
        activities,
      };
    },
  };
}
