import type { CsvRow } from '../csv';
import type { DateOrder } from '../dates';
import type { ImportFormat, ImportRow } from '../model';

export interface ImportTable {
  format: ImportFormat;
  /** Empty for a spreadsheet without a header. */
  header: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** Reads the rows of one table. */
export interface RowReader {
  dateColumn: number;
  /** The orders that the format can have; all by default. */
  dateOrders?: readonly DateOrder[];
  /** Returns null if the row is no entry on its own. Throws `RowError`. */
  readRow(row: CsvRow, dateOrder: DateOrder): ImportRow | null;
  /** Returns the entries that combine several rows. It is called after the last `readRow`. */
  listCombinedRows?(): ImportRow[];
  /** The number of values in each category or column that is not imported. */
  omittedCounts?: ReadonlyMap<string, number>;
  /** Returns the number of rows that were read and hold nothing but a date. */
  countBlankRows?(): number;
}
