import { getDayOfMonth, type LoggedDay } from '@pressure-log/core/summary';
import type { LocalDate } from '@pressure-log/core/time';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { CalendarGrid, CalendarLegend, Card, spacing, Text, useTheme, type ColorName } from '../../ui';
import type { SummaryContent } from './summary-content';

const MARK_SIZE = 7;

export function SummaryCalendar({ content }: { content: SummaryContent }): ReactNode {
  const { labels, marks, blocks, daysByDate } = content;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const unwellStyle = { backgroundColor: colors.secondaryText };
  const loggedStyle = { backgroundColor: colors.fill };
  const renderHeadacheMark = (color: ColorName): ReactNode => (
    <View style={[styles.headacheMark, { backgroundColor: colors[color] }]} />
  );
  const renderMedicationMark = (color: ColorName): ReactNode => (
    <View style={[styles.medicationMark, { borderColor: colors[color] }]} />
  );

  function getDayAppearance(day: LoggedDay | undefined): { state: string; style?: ViewStyle } {
    if (day === undefined) return { state: t('doctorSummary.noLog') };
    return day.isUnwell ? { state: marks.unwell, style: unwellStyle } : { state: marks.logged, style: loggedStyle };
  }

  function renderDay(date: LocalDate): ReactNode {
    const day = daysByDate.get(date);
    const { state, style } = getDayAppearance(day);
    const color = day?.isUnwell ? 'surface' : 'text';
    const labelParts = [
      formatDate(date, 'weekdayMonthDay'),
      state,
      day?.hasHeadache && marks.headache,
      day?.hasAcuteMedication && marks.medication,
    ];
    return (
      <View
        accessible
        role="img"
        aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
        style={[styles.day, style]}
      >
        <Text variant="caption" color={color}>
          {getDayOfMonth(date)}
        </Text>
        <View style={styles.marks}>
          {day?.hasHeadache && renderHeadacheMark(color)}
          {day?.hasAcuteMedication && renderMedicationMark(color)}
        </View>
      </View>
    );
  }

  return (
    <Card title={labels.calendar}>
      <CalendarLegend
        items={[
          { label: marks.unwell, mark: <View style={[styles.swatch, unwellStyle]} /> },
          { label: marks.logged, mark: <View style={[styles.swatch, loggedStyle]} /> },
          { label: marks.headache, mark: renderHeadacheMark('text') },
          { label: marks.medication, mark: renderMedicationMark('text') },
        ]}
      />
      {blocks.map((block) => (
        <Fragment key={block.startDate}>
          <Text variant="label">{block.label}</Text>
          <CalendarGrid range={block} renderDay={renderDay} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: 6, borderRadius: spacing.sm },
  swatch: { width: spacing.lg, height: spacing.lg, borderRadius: spacing.xs },
  marks: { flexDirection: 'row', gap: 3, height: MARK_SIZE },
  headacheMark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE },
  medicationMark: { width: 2 * MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE, borderWidth: 1.5 },
});
