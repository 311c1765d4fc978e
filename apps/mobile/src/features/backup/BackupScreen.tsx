import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { useEntries } from '../../services/hooks';
import { Button, Card, ListSection, Screen, SwitchRow, Text, useToast } from '../../ui';
import { listBarometerReadings } from '../barometer';
import { usePeriods } from '../period-log';
import { shareBackup } from './backup-actions';
import { RestoreSection } from './RestoreSection';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const entryCount = useEntries().length;
  const hasPeriods = usePeriods().length > 0;
  const hasReadings = useStore(services.deviceValues.state, () => listBarometerReadings(services).length > 0);
  const [includesPeriods, setIncludesPeriods] = useState(false);
  const [includesReadings, setIncludesReadings] = useState(false);
  const { mutate: startBackup, isPending } = useMutation({
    mutationFn: () => shareBackup(services, { includesPeriods, includesReadings }),
    onError: () => showToast({ message: t('backup.create.failed') }),
  });

  return (
    <Screen
      footer={
        <Button
          testID="backup-create"
          icon={Share}
          label={t('backup.create.action')}
          isBusy={isPending}
          onPress={() => startBackup()}
        />
      }
    >
      <Card icon={Archive} title={t('backup.create.title')}>
        <Text>{t('backup.create.contents', { count: entryCount })}</Text>
        <Text variant="footnote" color="secondaryText">
          {t('backup.create.privacy')}
        </Text>
      </Card>
      {(hasPeriods || hasReadings) && (
        <ListSection title={t('backup.deviceOnly.title')} footer={t('backup.deviceOnly.hint')}>
          {hasPeriods && (
            <SwitchRow title={t('periodLog.title')} isOn={includesPeriods} onChange={setIncludesPeriods} />
          )}
          {hasReadings && (
            <SwitchRow title={t('backup.deviceOnly.readings')} isOn={includesReadings} onChange={setIncludesReadings} />
          )}
        </ListSection>
      )}
      <RestoreSection />
    </Screen>
  );
}
