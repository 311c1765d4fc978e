import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, spacing, Text } from '../../ui';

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
