import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  value: number;
  maxValue: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, maxValue, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = maxValue === 0 ? 0 : Math.round(100 * Math.min(1, value / maxValue));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
