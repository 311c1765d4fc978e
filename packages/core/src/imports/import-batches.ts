import groupBy from 'lodash/groupBy.js';
import { v7 as createTimeOrderedUuid } from 'uuid';
import { getEntryDateTime, type Entry } from '../entries';
import type { DateRange } from '../time';

/** The entries that remain of one import. */
export interface ImportBatch {
  batchId: string;
  entryIds: string[];
  period: DateRange;
}

/** The IDs sort by time, so the list of past imports needs no record of its own and follows the entries to other phones. */
export function createBatchId(now: number): string {
  return createTimeOrderedUuid({ msecs: now });
}

/**
 * Returns the latest import first.
 *
 * @param entries Newest first.
 */
export function listImportBatches(entries: readonly Entry[]): ImportBatch[] {
  const importedEntries = entries.filter((entry) => entry.importOrigin !== null);
  return Object.entries(groupBy(importedEntries, (entry) => entry.importOrigin!.batchId))
    .map(([batchId, batchEntries]) => ({
      batchId,
      entryIds: batchEntries.map(({ id }) => id),
      period: {
        startDate: getEntryDateTime(batchEntries.at(-1)!).date,
        endDate: getEntryDateTime(batchEntries[0]!).date,
      },
    }))
    .sort((first, second) => (first.batchId < second.batchId ? 1 : -1));
}
