import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, LoadingState, Text } from '../../ui';
import { HeadacheComparison, HealthMetrics } from './HealthComparisons';
import { useHealthData, useHealthDataPreference } from './use-health-data';
import type { MonthReview } from './use-month-review';

export function HealthCard({ review }: { review: MonthReview }): ReactNode {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useHealthDataPreference();
  return (
    <Card testID="health-card" icon={HeartPulse} title={t('monthlyReview.health.cardTitle')}>
      {isOn ? (
        <HealthContent review={review} />
      ) : (
        <>
          <HealthDataOff message={t('monthlyReview.health.offMessage')} />
          <Button variant="secondary" label={t('monthlyReview.health.turnOn')} onPress={() => setIsOn(true)} />
        </>
      )}
    </Card>
  );
}

function HealthContent({ review }: { review: MonthReview }): ReactNode {
  const { t } = useTranslation();
  const query = useHealthData(review.month);
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <>
        <Text>{t('monthlyReview.health.failed')}</Text>
        <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
      </>
    );
  }
  if (query.data === null) return <HealthDataOff message={t('monthlyReview.health.noAccessMessage')} />;
  return (
    <>
      <HealthMetrics healthData={query.data} review={review} />
      <HeadacheComparison healthData={query.data} review={review} />
    </>
  );
}

function HealthDataOff({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t('monthlyReview.health.off')}</Text>
      <Text color="secondaryText">{message}</Text>
    </>
  );
}
