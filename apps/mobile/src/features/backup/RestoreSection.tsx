import { BackupFileError, type RestorePlan } from '@pressure-log/core/backup';
import { MAX_FILE_MEGABYTES } from '@pressure-log/core/imports';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Text } from '../../ui';
import { useRestore } from './use-restore';

export function RestoreSection(): ReactNode {
  const { t } = useTranslation();
  const { mutate: startRestore, data: result, error, isPending } = useRestore();
  const errorCode = error instanceof BackupFileError ? error.code : 'failed';

  function describeResult({ addedEntryCount, skippedLocationCount }: RestorePlan): string {
    const lines: string[] = [
      addedEntryCount > 0 ? t('backup.restore.added', { count: addedEntryCount }) : t('backup.restore.nothingAdded'),
    ];
    if (skippedLocationCount > 0) lines.push(t('backup.restore.skippedLocations', { count: skippedLocationCount }));
    return lines.join('\n');
  }

  return (
    <Card icon={ArchiveRestore} title={t('backup.restore.title')}>
      {!error && !result && <Text color="secondaryText">{t('backup.restore.hint')}</Text>}
      {error && (
        <Banner
          role="alert"
          tone="caution"
          icon={CircleAlert}
          message={t(`backup.errors.${errorCode}`, { megabytes: MAX_FILE_MEGABYTES })}
        />
      )}
      {result && (
        <Banner
          role="alert"
          tone="accent"
          icon={CircleCheck}
          title={t('backup.restore.done')}
          message={describeResult(result)}
        />
      )}
      <Button
        testID="backup-restore"
        variant="secondary"
        label={t('backup.restore.choose')}
        isBusy={isPending}
        onPress={() => startRestore()}
      />
    </Card>
  );
}
