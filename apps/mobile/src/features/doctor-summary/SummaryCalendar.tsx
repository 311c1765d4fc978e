import { getDayOfMonth, type LoggedDay } from '@pressure-log/core/summary';
import type { LocalDate } from '@pressure-log/core/time';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { CalendarGrid, CalendarLegend, Card, spacing, Text, useTheme } from '../../ui';
import type { SummaryContent } from './summary-content';

const MARK_SIZE = 7;

export function SummaryCalendar({ content }: { content: SummaryContent }): ReactNode {
  const { labels, marks, blocks, daysByDate } = content;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const unwellStyle = { backgroundColor: colors.accentFill, borderColor: colors.accent };
  const loggedStyle = { backgroundColor: colors.fill };
  const headacheMark = <View style={[styles.headacheMark, { backgroundColor: colors.text }]} />;
  const medicationMark = <View style={[styles.medicationMark, { borderColor: colors.text }]} />;

  function getDayAppearance(day: LoggedDay | undefined): { state: string; style?: ViewStyle } {
    if (day === undefined) return { state: t('doctorSummary.noLog') };
    return day.isUnwell ? { state: marks.unwell, style: unwellStyle } : { state: marks.logged, style: loggedStyle };
  }

  function renderDay(date: LocalDate): ReactNode {
    const day = daysByDate.get(date);
    const { state, style } = getDayAppearance(day);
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
        style={[styles.box, styles.day, style]}
      >
        <Text variant="caption" color={day?.isUnwell ? 'text' : 'secondaryText'}>
          {getDayOfMonth(date)}
        </Text>
        <View style={styles.marks}>
          {day?.hasHeadache && headacheMark}
          {day?.hasAcuteMedication && medicationMark}
        </View>
      </View>
    );
  }

  return (
    <Card title={labels.calendar}>
      <CalendarLegend
        items={[
          { label: marks.unwell, mark: <View style={[styles.box, styles.swatch, unwellStyle]} /> },
          { label: marks.logged, mark: <View style={[styles.box, styles.swatch, loggedStyle]} /> },
          { label: marks.headache, mark: headacheMark },
          { label: marks.medication, mark: medicationMark },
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
  box: { borderWidth: 2, borderColor: 'transparent', borderRadius: spacing.sm },
  day: { alignItems: 'center', paddingTop: 2, paddingBottom: spacing.xs },
  swatch: { width: spacing.lg, height: spacing.lg, borderRadius: spacing.xs },
  marks: { flexDirection: 'row', gap: 3, height: MARK_SIZE },
  headacheMark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE },
  medicationMark: { width: 2 * MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE, borderWidth: 1.5 },
});
