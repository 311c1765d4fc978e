import { toLocalDate } from '@pressure-log/core/time';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useIsPro, useNow, useTimeZone } from '../../services/hooks';

/** Returns a sentence about the active subscription, or null without Pro. */
export function useSubscriptionStatus(): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const proExpiresAt = useStore(useServices().session.state, (state) => state.entitlement?.proExpiresAt ?? 0);
  const timeZone = useTimeZone();
  const now = useNow();
  const isPro = useIsPro();
  if (!isPro) return null;
  if (proExpiresAt <= now) return t('billing.status.awaitingRenewal');
  return t('billing.status.activeUntil', { date: formatDate(toLocalDate(proExpiresAt, timeZone), 'date') });
}
