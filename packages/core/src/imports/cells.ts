import { RowError, type ImportRow } from './model';

const NUMBER_PATTERN = /^[+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?$/i;
/** A comma between two digits is a decimal comma, as in "Zolmitriptan 2,5mg". */
const LIST_SEPARATOR_PATTERN = /[;|、，\n]|,(?!\d)|(?<!\d),/;
const NONE_KEYS = new Set([
  '',
  '0',
  'no',
  'na',
  'none',
  'nomedication',
  'nosymptoms',
  'nessuno',
  'nessunfarmaco',
  'なし',
  '無し',
]);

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
    .filter((item) => !NONE_KEYS.has(toKey(item)));
}

/** Parses "2x Ibuprofen 200mg, Sumatriptan". */
export function parseDoseList(cell: string): NonNullable<ImportRow['doses']> {
  return splitList(cell).flatMap((item) => {
    const [, countText = '1', name = item] =
      /^(\d+(?:[.,]\d+)?) ?(?:x\s|×)\s*(.+)$/i.exec(item.normalize('NFKC')) ?? [];
    // Half a tablet is still an intake.
    const count = Math.ceil(parseNumber(countText) ?? 1);
    return count === 0 ? [] : { name, count };
  });
}

export function joinNoteLines(lines: readonly string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}
