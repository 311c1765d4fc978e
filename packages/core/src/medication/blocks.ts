import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../time';

export const BLOCK_DAYS = 30;

/** Returns the 30 local dates of a block. Block 0 ends on `today`, and block 1 ends on the day before it starts. */
export function getBlockRange(today: LocalDate, blockIndex: number): DateRange {
  return getTrailingRange(addDays(today, -blockIndex * BLOCK_DAYS), BLOCK_DAYS);
}
