import { RowError, type ImportRow } from './model';

const NUMBER_PATTERN = /^[+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
/** A comma between two digits is a decimal comma, as in "Zolmitriptan 2,5mg". */
const LIST_SEPARATOR_PATTERN = /[;|、，\n]|,(?!\d)|(?<!\d),/;
/** Matches the result of `toKey`. */
const NONE_PATTERN =
  /^(?:[0n×✕✗–—―ー]?|na|no(?:ne|thing|meds|medication|symptoms)?|nil|false|falsch|nein|keine?|nichts|nessuno|nessunfarmaco|なし|無し?)$/;
/** "2x Advil" and "2 Advil". Without the "x" only one digit is a count: "400 Ibuprofen" starts with a strength. */
const LEADING_COUNT_PATTERN = /^(\d+(?:[.,]\d+)?)(?:x| x | ?×) ?(?=\S)|^(\d) (?!(?:mg|g|ml)\b)/i;
/** "Advil x2" and "ロキソニン2錠". */
const TRAILING_COUNT_PATTERN = /(?: x| ?×) ?(\d+)$|(?<=[^\d.\s]) ?(\d(?:\.5)?)[錠包]$/i;

/** Removes differences of letter case, character width, spacing and punctuation. */
export function toKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_()[\]./:・-]/g, '');
}

export function parseNumber(cell: string): number | null {
  const text = cell.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}

/** Throws a `RowError` with `code` unless `cell` is a number in the inclusive range. */
export function parseBoundedNumber(cell: string, min: number, max: number, code: RowError['code']): number {
  const value = parseNumber(cell);
  if (value === null || value < min || value > max) throw new RowError(code, cell);
  return value;
}

/** Omits items that mean "none". */
export function splitList(cell: string): string[] {
  return cell
    .split(LIST_SEPARATOR_PATTERN)
    .map((item) => item.trim())
    .filter((item) => !NONE_PATTERN.test(toKey(item)));
}

/** Parses "2x Ibuprofen 200mg, Sumatriptan". */
export function parseDoseList(cell: string): NonNullable<ImportRow['doses']> {
  return splitList(cell).flatMap((item) => {
    const text = item.normalize('NFKC');
    const match = LEADING_COUNT_PATTERN.exec(text) ?? TRAILING_COUNT_PATTERN.exec(text);
    if (match === null) return { name: item, count: 1 };
    // Half a tablet is still an intake.
    const count = Math.ceil(parseNumber(match[1] ?? match[2]!)!);
    return count === 0 ? [] : { name: text.replace(match[0], '').trim(), count };
  });
}

export function joinNoteLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}
