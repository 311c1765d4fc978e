import { MIN_DAYS_PER_KIND, MIN_ENTRY_COUNT } from '@pressure-log/core/counts';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { Button, Card, LabeledBar, PRESSED_OPACITY, spacing, Text } from '../../ui';
import { ComparisonChart } from './ComparisonChart';
import { PressureStatus } from './PressureStatus';
import { describeCounts } from './report-text';
import type { Counts } from './use-counts';

/** `children` appear below the notes. */
export function CountsCard({
  counts,
  children,
  ...cardProps
}: ComponentProps<typeof Card> & { counts: Counts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { status, comparison, maxDayCount, windowDays } = counts;
  const { headline, notes } = describeCounts(counts, t);
  const hasDays = status === 'ready' && windowDays.length > 0;
  const openDays = hasDays ? () => navigation.navigate('CountDays', { maxDayCount }) : undefined;
  const isBelowMinimum = comparison.result === null && (status === 'ready' || comparison.entryCount < MIN_ENTRY_COUNT);

  return (
    // The whole card responds to touch. Screen readers and keyboards use the button, so the text stays navigable.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openDays}
      style={({ pressed }) => pressed && hasDays && styles.pressed}
    >
      <Card {...cardProps}>
        {comparison.result !== null && (
          <>
            <Text variant="title">{headline}</Text>
            <ComparisonChart comparison={comparison} />
          </>
        )}
        {isBelowMinimum && (
          <>
            <Text>{t('report.counts.keepLogging')}</Text>
            <Text variant="label">{headline}</Text>
            <MinimumProgress counts={counts} />
          </>
        )}
        <PressureStatus status={status} />
        <View style={styles.notes}>
          {notes.map((note) => (
            <Text key={note} variant="footnote" color="secondaryText">
              {note}
            </Text>
          ))}
          {children}
        </View>
        {hasDays && <Button variant="secondary" label={t('report.counts.seeDays')} onPress={openDays} />}
      </Card>
    </Pressable>
  );
}

function MinimumProgress({ counts: { status, comparison } }: { counts: Counts }): ReactNode {
  const { t } = useTranslation();
  const renderBar = (label: string, value: number, total: number): ReactNode => (
    <LabeledBar
      label={label}
      value={value}
      maxValue={total}
      valueText={t(value < total ? 'report.fraction' : 'report.counts.minimumMet', { value, total })}
    />
  );
  return (
    <>
      {renderBar(t('report.counts.logs'), comparison.entryCount, MIN_ENTRY_COUNT)}
      {status === 'ready' && (
        <>
          {renderBar(t('report.counts.dropDays'), comparison.dropDays.dayCount, MIN_DAYS_PER_KIND)}
          {renderBar(t('report.counts.otherDays'), comparison.otherDays.dayCount, MIN_DAYS_PER_KIND)}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  notes: { gap: spacing.xs },
});
