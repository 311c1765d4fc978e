import type { Face } from '../entries';

export const RATING_DIRECTIONS = ['higherIsWorse', 'higherIsBetter'] as const;
export type RatingDirection = (typeof RATING_DIRECTIONS)[number];

export const RATING_RANGES = ['0-1', '0-3', '0-5', '1-5', '0-10'] as const;
export type RatingRange = (typeof RATING_RANGES)[number];

/** From the lowest rating of each range. Moderate and severe pain, such as 4–10 of 10, count as unwell. */
const FACE_TABLES: Record<RatingRange, Record<RatingDirection, Face[]>> = {
  '0-1': { higherIsWorse: [5, 2], higherIsBetter: [2, 5] },
  '0-3': { higherIsWorse: [5, 3, 2, 1], higherIsBetter: [1, 2, 3, 5] },
  '0-5': { higherIsWorse: [5, 4, 3, 2, 1, 1], higherIsBetter: [1, 1, 2, 3, 4, 5] },
  '1-5': { higherIsWorse: [5, 4, 3, 2, 1], higherIsBetter: [1, 2, 3, 4, 5] },
  '0-10': { higherIsWorse: [5, 4, 3, 3, 2, 2, 2, 1, 1, 1, 1], higherIsBetter: [1, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5] },
};

export function getRatingBounds(range: RatingRange): { min: number; max: number } {
  const [min, max] = range.split('-').map(Number);
  return { min: min!, max: max! };
}

/** `rating` must lie within `range`. A fraction is rounded. */
export function convertRating(rating: number, range: RatingRange, direction: RatingDirection): Face {
  return FACE_TABLES[range][direction][Math.round(rating) - getRatingBounds(range).min]!;
}
