import { groupNewestEntriesByDay } from '@pressure-log/core/entries';
import { toEpochDay } from '@pressure-log/core/time';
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
  const { diaryHistoryDays } = useTier();
  const [minEntryCount, setMinEntryCount] = useState(PAGE_ENTRY_COUNT);
  // Includes the date 30 days ago: the editor accepts it, and a log must not vanish when it is saved.
  const earliestEpochDay = toEpochDay(today) - (diaryHistoryDays ?? Infinity);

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
