import { createEntryFields, type Face } from '@pressure-log/core/entries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useCurrentLocation, useTimeZone } from '../../services/hooks';
import { Button, Card, FacePicker, TabScreen, useReportWriteFailure, WrapRow } from '../../ui';
import { findCachedEntryPressure, useForecast } from '../../weather/forecast';
import { NotificationsDeniedBanner } from '../alerts';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const timeZone = useTimeZone();
  const cell = useCurrentLocation()?.cell ?? null;
  const [entryId, setEntryId] = useState<string | null>(null);
  useForecast(cell);

  async function logFace(face: Face): Promise<void> {
    const loggedFor = services.adapters.clock.getTime();
    const pressure = findCachedEntryPressure(services, { cell, loggedFor });
    const fields = createEntryFields({ face, loggedFor, timeZone, createdAt: loggedFor, cell, pressure });
    setEntryId(await services.diary.createEntry(fields));
  }

  return (
    <TabScreen title={t('today.title')}>
      <NotificationsDeniedBanner />
      <Card title={t('today.question')}>
        <FacePicker
          label={t('today.question')}
          testIdPrefix="face"
          onSelect={(face) => reportWriteFailure(logFace(face))}
        />
        {entryId !== null && (
          <WrapRow testID="log-confirmation">
            <Button
              label={t('common.undo')}
              onPress={() => reportWriteFailure(services.diary.deleteRecords([entryId]).then(() => setEntryId(null)))}
            />
            <Button label={t('today.addDetails')} onPress={() => navigation.navigate('EntryEditor', { entryId })} />
          </WrapRow>
        )}
      </Card>
    </TabScreen>
  );
}
