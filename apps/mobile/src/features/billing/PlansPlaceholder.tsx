import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/hooks';
import { Button, EmptyState, LoadingState } from '../../ui';

/** The offline, loading and error states of the plan list. */
export function PlansPlaceholder({ isLoading, onRetry }: { isLoading: boolean; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState icon={WifiOff} title={t('billing.offline.title')} message={t('billing.offline.message')} />;
  }
  if (isLoading) return <LoadingState message={t('billing.loadingPlans')} />;
  return (
    <EmptyState icon={CircleAlert} title={t('billing.plansFailed.title')} message={t('billing.plansFailed.message')}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
