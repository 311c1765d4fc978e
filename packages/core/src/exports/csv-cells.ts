/** The reversible encodings of the CSV export's free-text cells. */
import { doseSchema, type Dose } from '../entries';

export const CSV_LIST_SEPARATOR = '; ';

/** Excel also accepts the full-width operators, and skips leading white space. */
const FORMULA_OR_ESCAPE_PREFIX = /^[=+\-@＝＋－＠'\s]/;
/** Excel would convert the note "7/10" to a date, and "007" to a number. */
const NUMERIC_TEXT = /^\d[\d\s/.,:%e+-]*$/i;

const DOSE_LIST_ITEM = /(?:\\[^]|[^\\;])+/g;
const DOSE_PARTS = /^(\d+)x ([^]+) \((\w+)\)$/;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text, and where `text` starts with one. */
export function formatCsvText(text: string): string {
  return FORMULA_OR_ESCAPE_PREFIX.test(text) || NUMERIC_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `formatCsvText`. `cell` must not have been trimmed. */
export function parseCsvText(cell: string): string {
  const text = cell.slice(1);
  return formatCsvText(text) === cell ? text : cell;
}

/** Returns "2x Ibuprofen (painkiller); 1x …". A backslash precedes each semicolon and backslash of a name. */
export function formatCsvDoses(doses: readonly Dose[]): string {
  return doses
    .map((dose) => `${dose.count}x ${dose.name.replace(/[\\;]/g, '\\$&')} (${dose.class})`)
    .join(CSV_LIST_SEPARATOR);
}

/** Reverses `formatCsvDoses`. Returns null if some item is not a valid dose. */
export function parseCsvDoses(cell: string): Dose[] | null {
  const doses = (cell.trim().match(DOSE_LIST_ITEM) ?? []).map((item) => {
    const [, count, name, medicationClass] = DOSE_PARTS.exec(item.trim()) ?? [];
    const dose = { name: name?.replace(/\\([\\;])/g, '$1'), class: medicationClass, count: Number(count) };
    return doseSchema.safeParse(dose).data;
  });
  return doses.every((dose) => dose !== undefined) ? doses : null;
}
