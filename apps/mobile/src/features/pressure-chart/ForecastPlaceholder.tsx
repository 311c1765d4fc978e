import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../services/hooks';
import { Button, EmptyState, LoadingState } from '../../ui';
import { isForecastPreparing, type Forecast } from '../../weather/forecast';

interface ForecastPlaceholderProps {
  hasLocation: boolean;
  query: UseQueryResult<Forecast>;
}

/** Explains why there is no forecast to draw. */
export function ForecastPlaceholder({ hasLocation, query }: ForecastPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const getTexts = (state: 'noLocation' | 'offline' | 'preparing' | 'failed'): { title: string; message: string } => ({
    title: t(`today.states.${state}.title`),
    message: t(`today.states.${state}.message`),
  });

  if (!hasLocation) {
    return (
      <EmptyState icon={MapPin} {...getTexts('noLocation')}>
        <Button
          variant="secondary"
          label={t('locations.choose')}
          onPress={() => navigation.navigate('LocationSearch', { target: 'current' })}
        />
      </EmptyState>
    );
  }
  if (!isOnline) return <EmptyState icon={CloudOff} {...getTexts('offline')} />;
  if (isForecastPreparing(query.error)) return <EmptyState icon={CloudDownload} {...getTexts('preparing')} />;
  if (!query.isError) return <LoadingState message={t('today.states.loading')} />;
  return (
    <EmptyState icon={CloudAlert} {...getTexts('failed')}>
      <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
