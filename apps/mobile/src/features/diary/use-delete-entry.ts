import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../services/context';
import { getEntryFields } from '../../storage/diary';
import { useToast } from '../../ui';
import { findBarometerReading, mergeBarometerReadings } from '../barometer';

/** Returns `deleteEntry`, which offers Undo, and rejects if the write fails. */
export function useDeleteEntry(): (entryId: string) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  return async function deleteEntry(entryId) {
    const { diary } = services;
    const entry = diary.findEntry(entryId);
    if (entry === undefined) return;
    const reading = findBarometerReading(services, entryId);
    // A deleted ID cannot be reused. The new one is fixed here, so that a retry cannot restore the entry twice.
    const restoredEntry = { ...getEntryFields(entry), id: createUuid() };

    async function restoreEntry(): Promise<void> {
      try {
        await diary.insertEntries([restoredEntry]);
        if (reading !== null) await mergeBarometerReadings(services, [{ ...reading, entryId: restoredEntry.id }]);
      } catch {
        showToast({
          message: t('diary.restoreFailed'),
          action: { label: t('common.retry'), onPress: () => void restoreEntry() },
        });
      }
    }

    await diary.deleteRecords([entryId]);
    showToast({ message: t('diary.deleted'), action: { label: t('common.undo'), onPress: () => void restoreEntry() } });
  };
}
