import { findPeriodError, suggestEndDate, type Period } from '@pressure-log/core/periods';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useToday } from '../../services/hooks';
import { Button, DateField, Dialog, FieldError, SegmentedControl, useReportWriteFailure, useToast } from '../../ui';
import { deletePeriod, savePeriod } from './period-store';
import { usePeriods } from './use-periods';

const STATUSES = ['ongoing', 'ended'] as const;

export function PeriodDialog({ initialPeriod, onClose }: { initialPeriod: Period; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const periods = usePeriods();
  const showToast = useToast();
  const reportWriteFailure = useReportWriteFailure();
  const [period, setPeriod] = useState(initialPeriod);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const storedPeriod = periods.find(({ id }) => id === period.id);
  const error = findPeriodError(period, periods, today);
  const errorMessage = error === null ? undefined : t(`periodLog.errors.${error}`);
  const isStartError = error === 'startInFuture' || period.endDate === null;

  /** A toast would be covered by the dialog, so a failure is shown inside it. */
  function closeAfterWrite(write: Promise<void>): void {
    write.then(onClose, () => setHasWriteFailed(true));
  }

  async function deleteWithUndo(deletedPeriod: Period): Promise<void> {
    await deletePeriod(services, deletedPeriod.id);
    showToast({
      message: t('periodLog.deleted'),
      action: { label: t('common.undo'), onPress: () => reportWriteFailure(savePeriod(services, deletedPeriod)) },
    });
  }

  return (
    <Dialog title={t(storedPeriod ? 'periodLog.edit' : 'periodLog.add')} onClose={onClose}>
      <DateField
        label={t('periodLog.startDate')}
        maxDate={today}
        error={isStartError ? errorMessage : undefined}
        value={period.startDate}
        onChange={(startDate) => setPeriod({ ...period, startDate })}
      />
      <SegmentedControl
        label={t('periodLog.status')}
        options={STATUSES.map((value) => ({ value, label: t(`periodLog.${value}`) }))}
        value={period.endDate === null ? 'ongoing' : 'ended'}
        onChange={(status) =>
          setPeriod({ ...period, endDate: status === 'ended' ? suggestEndDate(period, today) : null })
        }
      />
      {period.endDate !== null && (
        <DateField
          label={t('periodLog.endDate')}
          minDate={period.startDate}
          maxDate={today}
          error={isStartError ? undefined : errorMessage}
          value={period.endDate}
          onChange={(endDate) => setPeriod({ ...period, endDate })}
        />
      )}
      <FieldError message={hasWriteFailed ? t('common.saveFailed') : undefined} />
      <Button
        label={t('common.save')}
        disabled={error !== null}
        onPress={() => closeAfterWrite(savePeriod(services, period))}
      />
      {storedPeriod && (
        <Button
          variant="destructive"
          label={t('common.delete')}
          onPress={() => closeAfterWrite(deleteWithUndo(storedPeriod))}
        />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
