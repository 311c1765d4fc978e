import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../ui';
import type { SummaryContent } from './summary-content';
import type { TableRow } from './summary-table';

/** Below this window width, in points divided by the font scale, a label takes a line above its values. */
const MIN_INLINE_LABEL_WIDTH = 340;

export function SummaryTable({ content: { labels, blocks, sections } }: { content: SummaryContent }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const labelStyle = width / fontScale < MIN_INLINE_LABEL_WIDTH ? styles.stackedLabel : styles.inlineLabel;

  const renderRow = ({ label, dayCounts, limitDays = Infinity, isMedicine }: TableRow, rowIndex: number): ReactNode => (
    <View
      key={rowIndex}
      accessible
      role="group"
      aria-label={[
        label,
        ...dayCounts.map((count, index) => `${blocks[index]?.label}: ${t('report.dayCount', { count })}`),
      ].join(t('common.listSeparator'))}
      style={[styles.row, !isMedicine && styles.mainRow, { borderColor: colors.separator }]}
    >
      <View style={labelStyle}>
        <Text variant="footnote" color={isMedicine ? 'secondaryText' : 'text'} style={isMedicine && styles.medicine}>
          {label}
        </Text>
      </View>
      {dayCounts.map((dayCount, index) => (
        <View key={index} style={styles.cell}>
          <Text
            variant={isMedicine ? 'footnote' : 'label'}
            color={isMedicine ? 'secondaryText' : 'text'}
            align="center"
            style={[
              styles.dayCount,
              dayCount >= limitDays && { backgroundColor: colors.cautionFill, borderColor: colors.caution },
            ]}
          >
            {dayCount}
          </Text>
        </View>
      ))}
    </View>
  );

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="label" style={labelStyle}>
          {labels.daysPerBlock}
        </Text>
        {blocks.map(({ stackedLabel }) => (
          <Text key={stackedLabel} variant="caption" color="secondaryText" align="center" style={styles.cell}>
            {stackedLabel}
          </Text>
        ))}
      </View>
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          {title !== null && (
            <Text role="heading" variant="label" style={styles.sectionTitle}>
              {title}
            </Text>
          )}
          {rows.map(renderRow)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2, paddingBottom: spacing.sm },
  mainRow: { paddingTop: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
  inlineLabel: { width: '38%' },
  stackedLabel: { width: '100%' },
  medicine: { paddingStart: spacing.md },
  cell: { flex: 1 },
  dayCount: {
    alignSelf: 'center',
    minWidth: '70%',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
