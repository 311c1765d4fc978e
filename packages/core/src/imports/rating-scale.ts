import type { Face } from '../entries';

export const RATING_DIRECTIONS = ['higherIsWorse', 'higherIsBetter'] as const;

export interface RatingScale {
  /** 5 denotes the scale 1–5, and 10 the scale 0–10. */
  max: 5 | 10;
  direction: (typeof RATING_DIRECTIONS)[number];
}

/** From the lowest rating of each scale. Moderate (4–6) and severe (7–10) pain count as unwell. */
const FACE_TABLES: Record<RatingScale['max'], Record<RatingScale['direction'], Face[]>> = {
  5: { higherIsWorse: [5, 4, 3, 2, 1], higherIsBetter: [1, 2, 3, 4, 5] },
  10: { higherIsWorse: [5, 4, 3, 3, 2, 2, 2, 1, 1, 1, 1], higherIsBetter: [1, 1, 1, 2, 2, 3, 3, 4, 4, 5, 5] },
};

export function getMinRating(max: RatingScale['max']): number {
  return max === 5 ? 1 : 0;
}

/** `rating` must lie within the scale. A fraction is rounded. */
export function convertRating(rating: number, { max, direction }: RatingScale): Face {
  return FACE_TABLES[max][direction][Math.round(rating) - getMinRating(max)]!;
}
