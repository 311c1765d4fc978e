import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/hooks';
import { Banner, Button, LoadingState } from '../../ui';
import type { PressureHistoryResult } from '../../weather/use-pressure-history';

/** Explains why past pressure is absent; renders nothing once it is ready. */
export function PressureStatus({ status }: Pick<PressureHistoryResult, 'status'>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  if (status === 'ready') return null;
  if (status === 'loading') return <LoadingState message={t('report.counts.loading')} />;

  function retryFailedQueries(): void {
    void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  }

  return (
    <Banner icon={CloudOff} title={t('report.counts.notDownloaded')} message={t('report.counts.needsConnection')}>
      {isOnline && <Button variant="plain" label={t('common.retry')} onPress={retryFailedQueries} />}
    </Banner>
  );
}
