import type { ImportFormat, ImportPlan } from '@pressure-log/core/imports';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateRangeFormatter } from '../../../i18n/use-date-range-formatter';
import { Badge, Card, Text, WrapRow } from '../../../ui';

interface SummaryCardProps {
  fileName: string;
  format: ImportFormat;
  plan: ImportPlan;
  blankRowCount: number;
  problemCount: number;
  isPeriodKnown: boolean;
}

export function SummaryCard({
  fileName,
  format,
  plan,
  blankRowCount,
  problemCount,
  isPeriodKnown,
}: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = useDateRangeFormatter();
  const { newRows, duplicateCount, period } = plan;
  return (
    <Card>
      <View aria-live="polite">
        <Text role="heading" variant="title">
          {newRows.length === 0
            ? t('dataImport.summary.nothingNew')
            : t('dataImport.summary.newLogs', { count: newRows.length })}
        </Text>
        {isPeriodKnown && period && <Text>{formatPeriod(period)}</Text>}
      </View>
      <WrapRow>
        <Badge tone="accent" label={t(`dataImport.formats.${format}`)} />
        {duplicateCount > 0 && <Badge label={t('dataImport.summary.duplicates', { count: duplicateCount })} />}
        {blankRowCount > 0 && <Badge label={t('dataImport.summary.blankRows', { count: blankRowCount })} />}
        {problemCount > 0 && (
          <Badge tone="caution" icon={CircleAlert} label={t('dataImport.problems.count', { count: problemCount })} />
        )}
      </WrapRow>
      <Text variant="footnote" color="secondaryText">
        {fileName}
      </Text>
    </Card>
  );
}
