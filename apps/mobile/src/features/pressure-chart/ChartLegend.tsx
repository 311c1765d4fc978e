import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../ui';

interface ChartLegendProps {
  mark: 'drop' | 'staleDrop' | 'unwellEntry' | 'otherEntry';
  label: string;
}

/** One item of a legend. */
export function ChartLegend({ mark, label }: ChartLegendProps): ReactNode {
  const { colors, faceColors } = useTheme();
  const markStyles = {
    drop: { backgroundColor: colors.cautionFill, borderColor: colors.caution, borderRadius: 3, width: 16, height: 12 },
    staleDrop: { backgroundColor: colors.fill, borderColor: colors.outline, borderRadius: 3, width: 16, height: 12 },
    unwellEntry: { backgroundColor: faceColors[1], borderColor: colors.secondaryText },
    otherEntry: { backgroundColor: faceColors[4], borderColor: colors.secondaryText, borderRadius: radius.round },
  };
  return (
    <View style={styles.item}>
      <View style={[styles.mark, markStyles[mark]]} />
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, maxWidth: '100%' },
  mark: { width: 9, height: 9, borderWidth: 1 },
  label: { flexShrink: 1 },
});
