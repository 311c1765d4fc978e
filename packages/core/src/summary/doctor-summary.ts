import { filterEntriesByDate } from '../entries';
import { countMedicationUse, getBlockRange, type MedicationUse } from '../medication';
import type { LocalDate } from '../time';
import { summarizeRange, type RangeSummary, type SummaryEntry } from './range-summary';

const BLOCK_INDEXES = [2, 1, 0] as const;

export interface DoctorSummary {
  /** The 90 days that end today. */
  total: RangeSummary;
  /** Three 30-day blocks, oldest first. */
  blocks: RangeSummary[];
  medicationUse: MedicationUse;
}

export function createDoctorSummary(entries: readonly SummaryEntry[], today: LocalDate): DoctorSummary {
  const range = { startDate: getBlockRange(today, BLOCK_INDEXES[0]).startDate, endDate: today };
  const recentEntries = filterEntriesByDate(entries, range);
  return {
    total: summarizeRange(recentEntries, range),
    blocks: BLOCK_INDEXES.map((blockIndex) => summarizeRange(recentEntries, getBlockRange(today, blockIndex))),
    medicationUse: countMedicationUse(entries, today),
  };
}
