import type { ExportPeriodError } from '@pressure-log/core/exports';
import type { DateRange } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services/hooks';
import { Card, DateField, SegmentedControl, spacing } from '../../ui';
import { PERIOD_PRESETS, type PeriodSelection } from './use-export-period';

interface PeriodPickerProps {
  selection: PeriodSelection;
  period: DateRange;
  error: ExportPeriodError | null;
  onChange: (selection: PeriodSelection) => void;
}

export function PeriodPicker({ selection, period, error, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card title={t('dataExport.period')}>
      <SegmentedControl
        label={t('dataExport.period')}
        options={PERIOD_PRESETS.map((value) => ({ value, label: t(`dataExport.presets.${value}`) }))}
        value={typeof selection === 'string' ? selection : null}
        onChange={onChange}
      />
      <View style={styles.fields}>
        {(['startDate', 'endDate'] as const).map((field) => (
          <DateField
            key={field}
            label={t(`dataExport.${field}`)}
            value={period[field]}
            maxDate={today}
            error={error?.field === field ? t(`dataExport.periodErrors.${error.reason}`) : undefined}
            style={styles.field}
            onChange={(date) => onChange({ ...period, [field]: date })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
