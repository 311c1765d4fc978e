import { COUNT_WINDOW_DAYS } from '@pressure-log/core/counts';
import { createDoctorSummary } from '@pressure-log/core/summary';
import Info from 'lucide-react-native/icons/info';
import Pill from 'lucide-react-native/icons/pill';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useEntries, useToday } from '../../services/hooks';
import { Banner, Button, Card, Screen, spacing, Text } from '../../ui';
import { useCounts } from '../report';
import { createSummaryContent } from './summary-content';
import { SummaryCalendar } from './SummaryCalendar';
import { SummaryTable } from './SummaryTable';
import { useSummaryOutput } from './use-summary-output';

const OUTPUT_BUTTONS = [
  { kind: 'print', icon: Printer, variant: 'secondary' },
  { kind: 'share', icon: Share, variant: 'primary' },
] as const;

export function DoctorSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entries = useEntries();
  const today = useToday();
  const counts = useCounts(COUNT_WINDOW_DAYS);
  const content = useMemo(
    () => createSummaryContent({ summary: createDoctorSummary(entries, today), counts, t, formatter }),
    [entries, today, counts, t, formatter],
  );
  const output = useSummaryOutput(content);
  const renderNote = (note: string): ReactNode => (
    <Text key={note} variant="footnote" color="secondaryText">
      {note}
    </Text>
  );

  const footer = (
    <View style={styles.buttons}>
      {OUTPUT_BUTTONS.map(({ kind, ...buttonProps }) => (
        <Button
          key={kind}
          {...buttonProps}
          label={t(`doctorSummary.${kind}`)}
          disabled={output.isPending}
          isBusy={output.isPending && output.variables === kind}
          onPress={() => output.mutate(kind)}
          style={styles.button}
        />
      ))}
    </View>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.heading}>
        {renderNote(content.period)}
        <Text variant="title">{content.headline}</Text>
      </View>
      {content.daysByDate.size === 0 && <Banner icon={Info} message={t('doctorSummary.empty')} />}
      {content.medicationNotices.map((notice) => (
        <Banner key={notice} tone="caution" icon={Pill} message={notice} />
      ))}
      <Card>
        <SummaryTable content={content} />
        {content.tableNotes.map(renderNote)}
      </Card>
      <SummaryCalendar content={content} />
      <Card title={content.labels.countsTitle}>
        {content.countsLines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        {renderNote(content.countsNote)}
      </Card>
      {renderNote(content.medicalNotice)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
