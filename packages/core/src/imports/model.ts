import type { Dose, EntryFields, Face } from '../entries';
import type { LocalDateTime } from '../time';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export type ImportFormat = 'migraineBuddy' | 'daylio' | 'bearable' | 'pressureLog' | 'spreadsheet';

/** Receives a fraction in [0, 1]. It is awaited, so the caller can yield to the event loop or abort by rejecting. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** The whole file is unreadable. `detail` is a line number or a column name. */
export class ImportFileError extends Error {
  constructor(
    readonly code:
      'tooLarge' | 'tooManyRows' | 'empty' | 'notUtf8' | 'unknownFormat' | 'missingColumn' | 'unbalancedQuotes',
    readonly detail = '',
  ) {
    super(`The file cannot be imported: ${code}`);
  }
}

export interface RowProblem {
  lineNumber: number;
  code:
    'date' | 'incompleteDate' | 'time' | 'inFuture' | 'rating' | 'medication' | 'value' | 'noteTooLong' | 'extraCells';
  /** The cell that caused the problem. */
  value: string;
}

/** One row is unreadable. The message omits `value`, which is health data. */
export class RowError extends Error {
  constructor(
    readonly code: RowProblem['code'],
    readonly value = '',
  ) {
    super(`The row cannot be imported: ${code}`);
  }
}

/** What the file says about how the user felt. */
export interface Rating {
  kind: 'plain' | 'pain' | 'unratedAttack' | 'severity' | 'mood' | 'doseOnly';
  value: string;
  /** Null if the user must assign it. */
  face: Face | null;
}

/** The source of one entry, before the choices of the preview are applied. */
export interface ImportRow {
  lineNumber: number;
  dateTime: LocalDateTime;
  rating: Rating;
  /** The source values that identify the row. They must not depend on a choice, an alias or a header. */
  content: unknown[];
  /** The fields that the file determines. */
  fields: Partial<EntryFields>;
  /** Doses whose class the file does not state. */
  doses?: Omit<Dose, 'class'>[];
  /** Labels that become a symptom or a dose if the user confirms the match, and part of the note otherwise. */
  activities?: string[];
  /** Present in our own CSV only. */
  id?: string;
  fingerprint?: string;
}

export function getRatingKey({ kind, value }: Rating): string {
  return `${kind}/${value.toLowerCase()}`;
}
