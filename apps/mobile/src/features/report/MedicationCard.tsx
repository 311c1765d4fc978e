import { countMedicationUse } from '@pressure-log/core/medication';
import Pill from 'lucide-react-native/icons/pill';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntries, useToday } from '../../services/hooks';
import { Card, LabeledBar, Text } from '../../ui';
import { OveruseNotice } from './OveruseNotice';

export function MedicationCard(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const today = useToday();
  const use = useMemo(() => countMedicationUse(entries, today), [entries, today]);
  return (
    <Card testID="medication-card" icon={Pill} title={t('report.medication.title')}>
      <Text>
        {use.combinedDayCount === 0
          ? t('report.medication.none')
          : t('report.medication.summary', { count: use.combinedDayCount })}
      </Text>
      <OveruseNotice use={use} />
      {use.groups.map(({ group, dayCount, limitDays, status }) => (
        <LabeledBar
          key={group}
          label={t(`vocabulary.medicationGroups.${group}`)}
          value={dayCount}
          maxValue={limitDays}
          valueText={t('report.medication.progress', { count: dayCount, limitDays })}
          color={status === 'belowLimit' ? 'accent' : 'cautionBar'}
        />
      ))}
      <Text variant="footnote" color="secondaryText">
        {t('report.medication.note')}
      </Text>
    </Card>
  );
}
