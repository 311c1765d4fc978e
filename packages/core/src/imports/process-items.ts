import type { ReportProgress } from './model';

const ITEMS_PER_PROGRESS_REPORT = 200;

/** Calls `processItem` for each item in order, and awaits `reportProgress` at intervals. */
export async function processItems<T>(
  items: readonly T[],
  reportProgress: ReportProgress,
  processItem: (item: T) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_PROGRESS_REPORT === 0) await reportProgress(index / items.length);
    processItem(item);
  }
}
