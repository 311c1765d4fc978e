import moment from 'moment';
import { applyUtcOffset, DAY_MS, fromEpochDay, MINUTE_MS, type LocalDate } from '../time';
import { RowError, type ReportProgress } from './model';
import { processItems } from './process-items';
import { findTime, removeTime, type ClockTime } from './times';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date of the file, and what it would be in each order that the file permits. */
export interface DateOrderQuestion {
  example: string;
  answers: { order: DateOrder; date: LocalDate }[];
}

/** The formats apply after separators have been replaced with spaces. */
const ORDERED_FORMATS: Record<DateOrder, string[]> = {
  dayFirst: ['D M YYYY', 'D M YY'],
  monthFirst: ['M D YYYY', 'M D YY'],
  yearFirst: ['YY M D'],
};
const UNAMBIGUOUS_FORMATS = ['YYYY M D', 'D MMM YYYY', 'MMM D YYYY', 'D MMM YY', 'YYYYMMDD'];
const ORDERED_DATE_PATTERN = /^\d{1,2} \d{1,2} \d{1,4}$/;
/** English, German and Japanese. No month name starts with these letters. */
const WEEKDAY_PATTERN =
  /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*|\((?:[日月火水木金土]|[a-z]+)\)|[日月火水木金土]曜日?/i;
/** English and German. */
const MONTH_PATTERNS = [
  /^j[aä]n/,
  /^feb/,
  /^m[aä]?r/,
  /^apr/,
  /^ma[yi]/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];
const MONTH_ABBREVIATIONS = moment.localeData('en').monthsShort();
/** Two components only, as in "3/6" or "6-Mar". Spreadsheets hide the year of a date that was typed without it. */
const INCOMPLETE_DATE_PATTERN = /^(?:\d\d? \d\d?|\d\d? [A-Z][a-z]{2}|[A-Z][a-z]{2} \d\d?)$/;
const YEAR_BEFORE_REIWA = 2018;
/** Days since 1899-12-30, as spreadsheets store dates; the pattern covers 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[345]\d{4}(?:[.,]\d+)?$/;
const SERIAL_DATE_OF_EPOCH = 25_569;
/** The first date that has a non-negative instant in every zone. */
const MIN_DATE = '1970-01-02';

function parseStrictly(text: string, formats: readonly string[]): string | null {
  for (const format of formats) {
    const parts = text.split(' ');
    // In strict mode a one-letter token rejects a leading zero, so each token is widened to the length of its part.
    let partIndex = 0;
    const paddedFormat = format.replace(/\w+/g, (token) =>
      /^\d\d$/.test(parts[partIndex++] ?? '') && token.length === 1 ? token + token : token,
    );
    const parsed = moment.utc(text, paddedFormat, 'en', true);
    if (parsed.isValid()) return parsed.toISOString();
  }
  return null;
}

function abbreviateMonth(word: string): string {
  return MONTH_ABBREVIATIONS[MONTH_PATTERNS.findIndex((pattern) => pattern.test(word.toLowerCase()))] ?? word;
}

function extractDateText(cell: string): string {
  return removeTime(cell)
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(?:令和|R)(\d\d?)/, (_, year: string) => String(YEAR_BEFORE_REIWA + Number(year)))
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/[a-zä]+/i, abbreviateMonth)
    .replace(/[\s/.,年月日-]+/g, ' ')
    .trim();
}

function parseDateText(text: string, order: DateOrder): LocalDate | null {
  const formats = ORDERED_DATE_PATTERN.test(text) ? ORDERED_FORMATS[order] : UNAMBIGUOUS_FORMATS;
  const date = parseStrictly(text, formats)?.slice(0, 10);
  return date !== undefined && date >= MIN_DATE ? date : null;
}

/** Serial numbers are excluded: without a header they cannot be told from other numbers. */
export function isWrittenDate(cell: string): boolean {
  const text = extractDateText(cell);
  return text.length <= 20 && /\d/.test(text) && DATE_ORDERS.some((order) => parseDateText(text, order) !== null);
}

export function parseTimestamp(cell: string, order: DateOrder): { date: LocalDate } & Partial<ClockTime> {
  if (SERIAL_DATE_PATTERN.test(cell)) {
    const epochDay = Number(cell.replace(',', '.')) - SERIAL_DATE_OF_EPOCH;
    if (Number.isInteger(epochDay)) return { date: fromEpochDay(epochDay) };
    return applyUtcOffset(Math.round((epochDay * DAY_MS) / MINUTE_MS) * MINUTE_MS, 0);
  }
  const dateText = extractDateText(cell);
  const date = parseDateText(dateText, order);
  if (date === null) throw new RowError(INCOMPLETE_DATE_PATTERN.test(dateText) ? 'incompleteDate' : 'date', cell);
  return { date, ...findTime(cell) };
}

/**
 * Settles the order of dates such as "1/2/2022" from all date cells of a file. `question` is null if they settle
 * it; otherwise `order` is provisional.
 */
export async function detectDateOrder(
  cells: readonly string[],
  candidateOrders: readonly DateOrder[],
  today: LocalDate,
  reportProgress: ReportProgress,
): Promise<{ order: DateOrder; question: DateOrderQuestion | null }> {
  const endOfYear = `${today.slice(0, 4)}-12-31`;
  const samples: DateOrderQuestion[] = [];
  await processItems([...new Set(cells)], reportProgress, (cell) => {
    const text = extractDateText(cell);
    if (!ORDERED_DATE_PATTERN.test(text)) return;
    const answers = candidateOrders.flatMap((order) => {
      const date = parseDateText(text, order);
      return date === null || date > endOfYear ? [] : { order, date };
    });
    if (answers.length > 0) samples.push({ example: cell.trim(), answers });
  });
  const countMatches = (order: DateOrder, maxDate: LocalDate): number =>
    samples.filter(({ answers }) => answers.some((answer) => answer.order === order && answer.date <= maxDate)).length;
  const rankedOrders = [...candidateOrders].sort(
    (first, second) => countMatches(second, today) - countMatches(first, today),
  );
  const consistentOrders = rankedOrders.filter((order) => countMatches(order, endOfYear) === samples.length);
  // If the rows contradict each other, no order is excluded.
  const orders = consistentOrders.length > 0 ? consistentOrders : rankedOrders;
  const [question = null] = samples
    .map(({ example, answers }) => ({ example, answers: answers.filter(({ order }) => orders.includes(order)) }))
    .filter((sample) => countDistinctDates(sample) > 1)
    .sort((first, second) => countDistinctDates(second) - countDistinctDates(first));
  return { order: orders[0]!, question };
}

function countDistinctDates({ answers }: DateOrderQuestion): number {
  return new Set(answers.map(({ date }) => date)).size;
}
