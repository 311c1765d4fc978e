import { BackupFileError, parseBackup, type RestorePlan } from '@pressure-log/core/backup';
import { MAX_FILE_BYTES } from '@pressure-log/core/imports';
import { toLocalDate } from '@pressure-log/core/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useTimeZone } from '../../services/hooks';
import { useConfirmation } from '../../ui';
import { restoreBackup } from './backup-actions';

/** Picks, validates, confirms and restores a backup. The result is null if the user cancels. */
export function useRestore(): UseMutationResult<RestorePlan | null, Error, void> {
  const { t } = useTranslation();
  const services = useServices();
  const timeZone = useTimeZone();
  const { formatDate } = useFormatter();
  const requestConfirmation = useConfirmation();
  return useMutation({
    gcTime: 0,
    async mutationFn() {
      const { filePicker } = services.adapters;
      const file = await filePicker.pickFile();
      if (file === null) return null;
      const text = await filePicker.readText(file, MAX_FILE_BYTES);
      if (text === null) throw new BackupFileError('tooLarge');
      const backup = parseBackup(text);
      const isConfirmed = await requestConfirmation({
        title: t('backup.restore.question'),
        message: t('backup.restore.summary', {
          date: formatDate(toLocalDate(backup.createdAt, timeZone), 'date'),
          count: backup.records.filter(({ type }) => type === 'entry').length,
        }),
        confirmLabel: t('backup.restore.confirm'),
      });
      return isConfirmed ? restoreBackup(services, backup) : null;
    },
  });
}
