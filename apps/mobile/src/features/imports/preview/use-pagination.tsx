import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui';

const INITIAL_ITEM_COUNT = 10;
const PAGE_SIZE = 50;

/** Limits a list whose length depends on the file. `moreButton` is null once every item is visible. */
export function usePagination<T>(items: readonly T[]): { visibleItems: T[]; moreButton: ReactNode } {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const remaining = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton:
      remaining > 0 ? (
        <Button
          variant="plain"
          label={t('dataImport.showMore', { remaining })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null,
  };
}
