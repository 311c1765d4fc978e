import { getEntryDateTime } from '@pressure-log/core/entries';
import { MAX_ENTRIES_PER_ACCOUNT } from '@pressure-log/core/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useEntries } from '../../services/hooks';
import { ListRow, ListSection } from '../../ui';

const MAX_ROW_COUNT = 3;

/** Lists the newest entries that the server has refused, each with its reason. */
export function RejectedEntriesSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const navigation = useRootNavigation();
  const entries = useEntries().filter((entry) => entry.rejectionCode !== undefined);
  if (entries.length === 0) return null;
  return (
    <ListSection title={t('account.rejected.title', { count: entries.length })} footer={t('account.rejected.footer')}>
      {entries.slice(0, MAX_ROW_COUNT).map((entry) => {
        const { date, time } = getEntryDateTime(entry);
        return (
          <ListRow
            key={entry.id}
            title={`${formatDate(date, 'date')} · ${formatTime(time)}`}
            subtitle={
              entry.rejectionCode === 'limit_exceeded'
                ? t('account.rejected.limitExceeded', { limit: MAX_ENTRIES_PER_ACCOUNT })
                : t('account.rejected.invalid')
            }
            onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
          />
        );
      })}
    </ListSection>
  );
}
