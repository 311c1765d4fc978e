import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing, Text, typography } from '../../ui';
import { TIME_LABEL_WIDTH, type Plot } from './plot';
import type { TimeTick } from './time-axis';

/** Larger labels would leave no room for the plot. The readout scales fully. */
export const MAX_LABEL_FONT_SCALE = 1.4;
export const PRESSURE_LABEL_WIDTH = 36;
export const LABEL_ROW_HEIGHT = 20;

export function ChartLabel({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
      style={[styles.label, style]}
    />
  );
}

function formatTick({ labelKind, date, time }: TimeTick, { formatDate, formatHour }: Formatter): string {
  if (labelKind === 'time') return formatHour(time);
  return formatDate(date, labelKind === 'weekday' ? 'weekday' : 'monthDay');
}

/** Draws outside the plot: pressures on its left and times below it. */
export const AxisLabels = memo(function AxisLabels({ plot }: { plot: Plot }): ReactNode {
  const formatter = useFormatter();
  const { fontScale, height } = plot;
  const timeLabelWidth = TIME_LABEL_WIDTH * fontScale + spacing.sm;
  const gutterStyle = { left: -PRESSURE_LABEL_WIDTH * fontScale };
  const halfLineHeight = (typography.caption.lineHeight * fontScale) / 2;
  // A label at the very top would touch the unit.
  const pressureTicks = plot.pressureAxis.ticks.filter(({ level }) => (1 - level) * height >= halfLineHeight / 2);
  return (
    <View aria-hidden style={styles.overlay}>
      <ChartLabel align="left" style={[gutterStyle, { top: -LABEL_ROW_HEIGHT * fontScale }]}>
        {plot.unit}
      </ChartLabel>
      {pressureTicks.map(({ label, level }) => (
        <ChartLabel key={label} align="left" style={[gutterStyle, { top: (1 - level) * height - halfLineHeight }]}>
          {label}
        </ChartLabel>
      ))}
      {plot.timeTicks
        .filter(
          ({ labelKind, labelHour }) =>
            labelKind !== null && plot.getX(labelHour) < plot.width - spacing.sm * fontScale,
        )
        .map((tick) => (
          <ChartLabel
            key={tick.hour}
            color={tick.labelKind === 'time' ? 'secondaryText' : 'text'}
            style={{
              top: height + spacing.xs,
              left: plot.getX(tick.labelHour) - timeLabelWidth / 2,
              width: timeLabelWidth,
            }}
          >
            {formatTick(tick, formatter)}
          </ChartLabel>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', fontVariant: ['tabular-nums'] },
});
