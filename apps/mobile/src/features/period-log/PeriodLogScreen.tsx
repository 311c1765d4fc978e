import { isPeriodOngoing, type Period } from '@pressure-log/core/periods';
import { countDates } from '@pressure-log/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useDateRangeFormatter } from '../../i18n/use-date-range-formatter';
import { useToday } from '../../services/hooks';
import { Banner, Button, EmptyState, ListRow, ListSection, Screen } from '../../ui';
import { usePeriods } from './use-periods';
import { PeriodDialog } from './PeriodDialog';

export function PeriodLogScreen(): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const today = useToday();
  const periods = usePeriods();
  const [editedPeriod, setEditedPeriod] = useState<Period | null>(null);
  const ongoingPeriod = periods[0] && isPeriodOngoing(periods[0], today) ? periods[0] : null;

  function formatDuration(period: Period): string {
    if (period.endDate === null) return t(period === ongoingPeriod ? 'periodLog.ongoing' : 'periodLog.noEndDate');
    return t('periodLog.dayCount', { count: countDates({ ...period, endDate: period.endDate }) });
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
              title={formatDateRange({ ...period, endDate: period.endDate ?? period.startDate })}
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
