import { findMedicineClass } from '../../medicines';
import { parseNumber, toKey } from '../cells';
import { getRatingBounds, RATING_RANGES, type RatingDirection, type RatingRange } from '../rating-scale';

const SEVERITY_NAME_PATTERN = /severity|intensit|stärke|つらさ|辛さ|強さ|程度/;
const PAIN_NAME_PATTERN = /pain|ache|migr(?:ai|ä)ne|symptom|schmerz|kopfweh|dolor|douleur|痛|不調|不良/;
const WELLBEING_NAME_PATTERN = /mood|feel|face|wellbeing|wellness|befinden|stimmung|体調|気分|調子/;
const RATING_NAME_PATTERN = /rating|score|level|bewertung|評価|点数/;
/** Row numbers, durations and dose counts are small numbers too. */
const QUANTITY_NAME_PATTERN =
  /^(?:#|no|nr|id|day|week)$|duration|hours|dauer|stunden|count|killer|tablet|時間|回数|番号|薬|痛み止/;
/** From the likeliest name of a rating column. */
const NAME_PATTERNS = [SEVERITY_NAME_PATTERN, PAIN_NAME_PATTERN, WELLBEING_NAME_PATTERN, RATING_NAME_PATTERN, /^/];
/** With fewer ratings, a low maximum is no evidence against the range 0–10. */
const MIN_RATING_COUNT_FOR_SHORT_RANGE = 30;

export interface Column {
  index: number;
  /** Empty if the column has no header. */
  name: string;
  /** The non-empty cells. */
  cells: string[];
}

export interface RatingColumn extends Omit<Column, 'cells'> {
  range: RatingRange;
  /** Null if the name does not imply it, so the user must choose. */
  direction: RatingDirection | null;
}

/** Returns "7" for "7/10". */
export function removeDenominator(cell: string): string {
  return cell.replace(/\/\s*(?:5|10)$/, '');
}

function parseRating(cell: string): number | null {
  const value = parseNumber(removeDenominator(cell));
  return value !== null && value >= 0 && value <= 10 ? value : null;
}

export function isRating(cell: string): boolean {
  return parseRating(cell) !== null;
}

function suggestRange({ name, cells }: Column, ratings: readonly number[]): RatingRange {
  const [, statedMin, statedMax] =
    /(?:([01])\s*(?:[-–~〜_ ]|to|bis)|\/|out of)\s*(3|5|10)\b/.exec(`${name};${cells[0]}`.normalize('NFKC')) ?? [];
  const fitsRatings = (range: RatingRange): boolean => {
    const { min, max } = getRatingBounds(range);
    return ratings.every((rating) => rating >= min && rating <= max);
  };
  if (statedMax === '10') return '0-10';
  if (statedMax === '3') return '0-3';
  if (statedMax === '5') return statedMin === '0' || (statedMin === undefined && ratings.includes(0)) ? '0-5' : '1-5';
  if (fitsRatings('0-1')) return '0-1';
  if (fitsRatings('1-5')) return '1-5';
  return ratings.length < MIN_RATING_COUNT_FOR_SHORT_RANGE ? '0-10' : RATING_RANGES.find(fitsRatings)!;
}

function suggestDirection(key: string): RatingDirection | null {
  if (SEVERITY_NAME_PATTERN.test(key) || PAIN_NAME_PATTERN.test(key)) return 'higherIsWorse';
  return WELLBEING_NAME_PATTERN.test(key) ? 'higherIsBetter' : null;
}

/** Returns the columns that can hold the rating, the likeliest first, each with its suggested scale. */
export function listRatingColumns(columns: readonly Column[]): RatingColumn[] {
  const rankColumn = ({ name, range }: RatingColumn): number => {
    if (QUANTITY_NAME_PATTERN.test(toKey(name)) || findMedicineClass(name) !== null) return NAME_PATTERNS.length;
    const nameRank = NAME_PATTERNS.findIndex((pattern) => pattern.test(toKey(name)));
    // A yes-or-no column ranks after every graded column with a known name.
    return range === '0-1' ? Math.max(nameRank, NAME_PATTERNS.indexOf(RATING_NAME_PATTERN) + 0.5) : nameRank;
  };
  return columns
    .flatMap((column) => {
      const { index, name, cells } = column;
      const ratings = cells.flatMap((cell) => parseRating(cell) ?? []);
      if (ratings.length === 0 || ratings.length < cells.length / 2) return [];
      return { index, name, range: suggestRange(column, ratings), direction: suggestDirection(toKey(name)) };
    })
    .sort((first, second) => rankColumn(first) - rankColumn(second));
}
