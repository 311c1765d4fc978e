import { isPeriodOngoing, type Period } from '@pressure-log/core/periods';
import { toEpochDay } from '@pressure-log/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useFormatter } from '../../i18n/use-formatter';
import { useToday } from '../../services/hooks';
import { Banner, Button, EmptyState, ListRow, ListSection, Screen } from '../../ui';
import { usePeriods } from './use-periods';
import { PeriodDialog } from './PeriodDialog';

export function PeriodLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const periods = usePeriods();
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);
  const ongoingPeriod = periods[0] && isPeriodOngoing(periods[0], today) ? periods[0] : null;

  function formatDates({ startDate, endDate }: Period): string {
    if (endDate === null || endDate === startDate) return formatDate(startDate, 'date');
    return t('periodLog.range', { start: formatDate(startDate, 'date'), end: formatDate(endDate, 'date') });
  }

  function formatDuration(period: Period): string {
    if (period.endDate === null) return t(period === ongoingPeriod ? 'periodLog.ongoing' : 'periodLog.noEndDate');
    return t('periodLog.dayCount', { count: toEpochDay(period.endDate) - toEpochDay(period.startDate) + 1 });
  }

  const footer = (
    <>
      {ongoingPeriod && (
        <Button
          label={t('periodLog.addEndDate')}
          onPress={() => setEditedPeriod({ ...ongoingPeriod, endDate: today })}
        />
      )}
      <Button
        variant={ongoingPeriod ? 'plain' : 'primary'}
        label={t('periodLog.add')}
        onPress={() => setEditedPeriod({ id: createUuid(), startDate: today, endDate: null })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Banner icon={Lock} message={t('periodLog.privacy')} />
      {periods.length === 0 ? (
        <EmptyState icon={Droplet} title={t('periodLog.empty')} message={t('periodLog.emptyMessage')} />
      ) : (
        <ListSection>
          {periods.map((period) => (
            <ListRow
              key={period.id}
              testID="period-row"
              title={formatDates(period)}
              subtitle={formatDuration(period)}
              onPress={() => setEditedPeriod(period)}
            />
          ))}
        </ListSection>
      )}
      {editedPeriod && <PeriodDialog initialPeriod={editedPeriod} onClose={() => setEditedPeriod(null)} />}
    </Screen>
  );
}
