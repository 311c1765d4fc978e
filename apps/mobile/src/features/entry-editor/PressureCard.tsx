import { findChangedEntryTime, isReadingTimeRelevant, type EntryDraft } from '@pressure-log/core/entries';
import { toLocalDateTime } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useEntries, useNow, useStoredValue } from '../../services/hooks';
import { IS_BAROMETER_ON } from '../../storage/preferences';
import { Card, Text, WrapRow } from '../../ui';
import { useBarometerReading } from '../barometer';
import { resolveEntryPressure, type EditorTarget } from './save-entry';

function PressureValue({
  label,
  tenths,
  placeholder,
}: {
  label: string;
  tenths?: number;
  placeholder: string;
}): ReactNode {
  const { formatPressure } = useFormatter();
  return (
    <View accessible style={styles.value}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      {tenths === undefined ? <Text>{placeholder}</Text> : <Text variant="title">{formatPressure(tenths)}</Text>}
    </View>
  );
}

export function PressureCard({ entryId, original }: EditorTarget): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const services = useServices();
  const now = useNow();
  const [isBarometerOn] = useStoredValue(IS_BAROMETER_ON);
  const reading = useBarometerReading(entryId);
  // The pressure can be filled in while the editor is open.
  const { pressure } = useEntries().find(({ id }) => id === entryId) ?? original;
  const [date, time, cell] = useWatch<EntryDraft, ['date', 'time', 'cell']>({ name: ['date', 'time', 'cell'] });
  const fields = { ...original, ...findChangedEntryTime(original, { date, time }), cell, pressure };
  const willTakeReading = entryId === undefined && isReadingTimeRelevant(now, fields);
  const takenAt = reading && toLocalDateTime(reading.takenAt, original.timeZone);
  return (
    <Card testID="editor-pressure" title={t('entryEditor.pressure.title')}>
      <WrapRow style={styles.values}>
        <PressureValue
          label={t('entryEditor.pressure.forecast')}
          tenths={resolveEntryPressure(services, fields)?.tenths}
          placeholder={t('entryEditor.pressure.filledLater')}
        />
        {isBarometerOn && (
          <PressureValue
            label={t('entryEditor.pressure.barometer')}
            tenths={reading?.tenths}
            placeholder={t(willTakeReading ? 'entryEditor.pressure.takenOnSave' : 'entryEditor.pressure.noReading')}
          />
        )}
      </WrapRow>
      {takenAt && (
        <Text variant="footnote" color="secondaryText">
          {t('entryEditor.pressure.readingHint', {
            date: formatDate(takenAt.date, 'monthDay'),
            time: formatTime(takenAt.time),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ values: { alignItems: 'flex-start' }, value: { flexGrow: 1, minWidth: '45%' } });
