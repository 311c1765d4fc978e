import { listImportBatches, type ImportBatch } from '@pressure-log/core/imports';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateRangeFormatter } from '../../i18n/use-date-range-formatter';
import { useServices } from '../../services/context';
import { useEntries } from '../../services/hooks';
import { deleteEntriesInBulk } from '../../sync/bulk-deletion';
import { Button, ListRow, ListSection, useConfirmation, useReportWriteFailure, useToast } from '../../ui';

export function PastImports(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const entries = useEntries();
  const formatPeriod = useDateRangeFormatter();
  const requestConfirmation = useConfirmation();
  const reportWriteFailure = useReportWriteFailure();
  const showToast = useToast();
  const batches = useMemo(() => listImportBatches(entries), [entries]);

  async function undoImport({ entryIds }: ImportBatch): Promise<void> {
    const count = entryIds.length;
    const isConfirmed = await requestConfirmation({
      title: t('dataImport.past.undoTitle'),
      message: t('dataImport.past.undoMessage'),
      confirmLabel: t('dataImport.past.remove', { count }),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEntriesInBulk(services, entryIds);
    showToast({ message: t('dataImport.past.removed', { count }) });
  }

  if (batches.length === 0) return null;
  return (
    <ListSection title={t('dataImport.past.title')}>
      {batches.map((batch) => (
        <ListRow
          key={batch.batchId}
          title={t('dataImport.past.logCount', { count: batch.entryIds.length })}
          subtitle={formatPeriod(batch.period)}
          accessory={
            <Button
              testID="import-undo"
              variant="plain"
              label={t('common.undo')}
              aria-label={t('dataImport.past.undoLabel', { period: formatPeriod(batch.period) })}
              onPress={() => reportWriteFailure(undoImport(batch))}
            />
          }
        />
      ))}
    </ListSection>
  );
}
