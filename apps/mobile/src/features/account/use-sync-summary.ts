import { toLocalDateTime } from '@pressure-log/core/time';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useTimeZone, useToday } from '../../services/hooks';

/** Returns one line that says when the last sync happened, or that logs do not sync. */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { consentGiven, isConsentPending, isConsentUnconfirmed, lastSyncedAt } = useStore(useServices().session.state);
  const timeZone = useTimeZone();
  const today = useToday();
  if (isConsentUnconfirmed) return t('account.status.unconfirmed');
  if (!consentGiven) return t(isConsentPending ? 'account.status.withdrawalPending' : 'account.status.phoneOnly');
  if (lastSyncedAt === null) return t('account.status.neverSynced');
  const { date, time } = toLocalDateTime(lastSyncedAt, timeZone);
  return t(date === today ? 'account.status.lastSyncedToday' : 'account.status.lastSynced', {
    date: formatDate(date, 'date'),
    time: formatTime(time),
  });
}
