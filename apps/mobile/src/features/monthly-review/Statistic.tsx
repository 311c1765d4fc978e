import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, useFontScale } from '../../ui';

const MIN_WIDTH = 110;

export function StatisticGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

export function Statistic({ label, value, note }: { label: string; value: string; note?: string }): ReactNode {
  const minWidth = MIN_WIDTH * useFontScale();
  return (
    <View accessible style={[styles.statistic, { minWidth }]}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      {note !== undefined && (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  statistic: { width: '50%', paddingEnd: spacing.sm },
});
