import { MAX_BACKDATE_DAYS, type EntryDraft, type EntryFields } from '@pressure-log/core/entries';
import { getCellKey, isSameCell } from '@pressure-log/core/pressure';
import { addDays, getUtcOffsetMinutes, toLocalDate } from '@pressure-log/core/time';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatLocationName } from '../../i18n/format-location-name';
import { useLocations, useNow, useTimeZone } from '../../services/hooks';
import { Card, Chip, DateField, FieldError, Text, TimeField, WrapRow } from '../../ui';
import { useDraftError } from './use-draft-error';

function LocationChips({ originalCell }: { originalCell: EntryFields['cell'] }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<EntryDraft, 'cell'>({ name: 'cell' }).field;
  const candidates = useLocations().map(({ cell, name }) => ({ cell, label: formatLocationName(t, name) }));
  if (originalCell !== null) candidates.push({ cell: originalCell, label: t('entryEditor.originalLocation') });
  const options = uniqBy(candidates, ({ cell }) => getCellKey(cell));
  if (options.length < 2) return null;
  return (
    <>
      <Text variant="label">{t('entryEditor.location')}</Text>
      <WrapRow role="radiogroup" aria-label={t('entryEditor.location')}>
        {options.map(({ cell, label }) => (
          <Chip
            key={getCellKey(cell)}
            role="radio"
            label={label}
            isSelected={value !== null && isSameCell(cell, value)}
            onPress={() => onChange(cell)}
          />
        ))}
      </WrapRow>
    </>
  );
}

export function TimeAndLocationCard({ original }: { original: EntryFields }): ReactNode {
  const { t } = useTranslation();
  const date = useController<EntryDraft, 'date'>({ name: 'date', rules: { deps: 'time' } });
  const time = useController<EntryDraft, 'time'>({ name: 'time', rules: { deps: 'date' } });
  const error = useDraftError(date.fieldState.error ?? time.fieldState.error);
  const today = toLocalDate(useNow(), original.timeZone);
  const isInOtherZone = getUtcOffsetMinutes(original.loggedFor, useTimeZone()) !== original.utcOffsetMinutes;
  return (
    <Card>
      <WrapRow>
        <DateField
          testID="editor-date"
          label={t('entryEditor.fields.date')}
          minDate={addDays(today, -MAX_BACKDATE_DAYS)}
          maxDate={today}
          value={date.field.value}
          onChange={date.field.onChange}
          style={styles.field}
        />
        <TimeField
          testID="editor-time"
          label={t('entryEditor.fields.time')}
          value={time.field.value}
          onChange={time.field.onChange}
          style={styles.field}
        />
      </WrapRow>
      <FieldError message={error} />
      {isInOtherZone && (
        <Text variant="footnote" color="secondaryText">
          {t('entryEditor.otherZone')}
        </Text>
      )}
      <LocationChips originalCell={original.cell} />
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 145 } });
