import { toPercent } from '@pressure-log/core/counts';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './theme';

export function LabeledBar({
  valueText,
  ...barProps
}: ComponentProps<typeof ProgressBar> & { valueText: string }): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text>{barProps.label}</Text>
        <Text variant="footnote" color="secondaryText">
          {valueText}
        </Text>
      </View>
      <ProgressBar {...barProps} />
    </View>
  );
}

/** A `LabeledBar` that appends its percentage to `valueText`. */
export function ShareBar({ valueText, ...barProps }: ComponentProps<typeof LabeledBar>): ReactNode {
  const { t } = useTranslation();
  const { value, maxValue } = barProps;
  const suffix = maxValue === 0 ? '' : ` · ${t('report.percent', { percent: toPercent(value, maxValue) })}`;
  return <LabeledBar {...barProps} valueText={valueText + suffix} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
