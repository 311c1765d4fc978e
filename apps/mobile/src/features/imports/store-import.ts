import {
  createBatchId,
  createImportedEntry,
  type ImportChoices,
  type ImportPlan,
  type ReportProgress,
} from '@pressure-log/core/imports';
import chunk from 'lodash/chunk';
import type { Diary } from '../../storage/diary';

const MIN_ROWS_PER_WRITE = 500;
/** Each write sorts the whole diary, so an unbounded number of writes would take quadratic time. */
const MAX_WRITE_COUNT = 25;

/**
 * Stores the new rows of `plan` and returns the IDs of their entries. If a write fails, the earlier ones remain:
 * a new plan for the same file then holds only the rest.
 */
export async function storeImport(
  diary: Diary,
  request: { plan: ImportPlan; choices: ImportChoices; now: number },
  reportProgress: ReportProgress,
): Promise<string[]> {
  const { newRows } = request.plan;
  const context = { ...request, batchId: createBatchId(request.now) };
  const entryIds: string[] = [];
  for (const rows of chunk(newRows, Math.max(MIN_ROWS_PER_WRITE, Math.ceil(newRows.length / MAX_WRITE_COUNT)))) {
    await reportProgress(entryIds.length / newRows.length);
    const entries = rows.map((row) => createImportedEntry(row, context));
    await diary.insertEntries(entries);
    for (const { id } of entries) entryIds.push(id);
  }
  return entryIds;
}
