import { groupNewestEntriesByDay } from '@pressure-log/core/entries';
import { getEarliestDiaryEpochDay } from '@pressure-log/core/tiers';
import { useMemo, useState } from 'react';
import { useEntries, useTier, useToday } from '../../services/hooks';
import type { DiaryEntry } from '../../storage/diary';

const PAGE_ENTRY_COUNT = 100;

/** The entry of a `day` item is the last of that day, which decides its cell and zone. */
export type DiaryItem = { key: string; entry: DiaryEntry } & (
  { type: 'day' } | { type: 'entry'; isFirstRow: boolean; isLastRow: boolean }
);

interface DiaryItems {
  items: DiaryItem[];
  /** True if the list ends at the limit of the tier and older entries exist. */
  hasHiddenEntries: boolean;
  loadNextPage: () => void;
}

export function useDiaryItems(): DiaryItems {
  const entries = useEntries();
  const today = useToday();
  const [minEntryCount, setMinEntryCount] = useState(PAGE_ENTRY_COUNT);
  const earliestEpochDay = getEarliestDiaryEpochDay(today, useTier());

  return useMemo(() => {
    const { days, olderEntries } = groupNewestEntriesByDay(entries, { minEntryCount, earliestEpochDay });
    const items = days.flatMap((day): DiaryItem[] => [
      { type: 'day', key: String(day.epochDay), entry: day.entries[0]! },
      ...day.entries.map((entry, index): DiaryItem => ({
        type: 'entry',
        key: entry.id,
        entry,
        isFirstRow: index === 0,
        isLastRow: index === day.entries.length - 1,
      })),
    ]);
    return {
      items,
      hasHiddenEntries: olderEntries === 'hidden',
      loadNextPage() {
        if (olderEntries === 'available') setMinEntryCount(items.length - days.length + PAGE_ENTRY_COUNT);
      },
    };
  }, [entries, minEntryCount, earliestEpochDay]);
}
