import { getPressureTenths } from '@pressure-log/core/pressure';
import { HOUR_MS, toLocalDateTime } from '@pressure-log/core/time';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../services/hooks';
import { radius, spacing, Text, useTheme, type ColorName } from '../../ui';
import { ChartLabel, LABEL_ROW_HEIGHT, PRESSURE_LABEL_WIDTH } from './AxisLabels';
import { interpolateTenths } from './markers';
import { TIME_LABEL_WIDTH, type Plot } from './plot';

const DOT_SIZE = 12;

function CursorLine({ plot, hour, color }: { plot: Plot; hour: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const tenths = interpolateTenths(plot.series, hour);
  const style = { left: plot.getX(hour), backgroundColor: colors[color] };
  return (
    <>
      <View style={[styles.line, style]} />
      {tenths !== null && <View style={[styles.dot, style, { top: plot.getY(tenths), borderColor: colors.surface }]} />}
    </>
  );
}

export function NowCursor({ plot }: { plot: Plot }): ReactNode {
  const { t } = useTranslation();
  const hour = useNow() / HOUR_MS;
  if (hour < plot.range.startHour || hour > plot.range.endHour) return null;
  const width = TIME_LABEL_WIDTH * plot.fontScale;
  // The lower bound keeps the label clear of the widest unit, mmHg.
  const left = clamp(plot.getX(hour), spacing.xl * plot.fontScale, plot.width - spacing.xs) - width / 2;
  return (
    <View aria-hidden style={styles.overlay}>
      <ChartLabel color="text" style={{ top: -LABEL_ROW_HEIGHT * plot.fontScale, left, width }}>
        {t('graph.now')}
      </ChartLabel>
      <CursorLine plot={plot} hour={hour} color="secondaryText" />
    </View>
  );
}

/** Shows the value at a whole epoch hour above the plot, where the finger does not cover it. */
export function ScrubCursor({ plot, hour }: { plot: Plot; hour: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPressure, formatTime } = useFormatter();
  const { date, time } = toLocalDateTime(hour * HOUR_MS, plot.timeZone);
  const tenths = getPressureTenths(plot.series, hour);
  const x = plot.getX(hour);
  const gutterWidth = PRESSURE_LABEL_WIDTH * plot.fontScale;
  return (
    <View style={styles.overlay}>
      <CursorLine plot={plot} hour={hour} color="accent" />
      <View style={[styles.readoutRow, { left: -gutterWidth, bottom: plot.height, backgroundColor: colors.surface }]}>
        <View style={{ flexGrow: gutterWidth + x }} />
        <View testID="chart-readout" style={[styles.readout, { backgroundColor: colors.accentFill }]}>
          <Text variant="label">{tenths === null ? t('graph.noValue') : formatPressure(tenths)}</Text>
          <Text variant="caption">
            {t('graph.dateTime', { date: formatDate(date, 'weekdayMonthDay'), time: formatTime(time) })}
          </Text>
        </View>
        <View style={{ flexGrow: plot.width - x }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, marginLeft: -0.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  readoutRow: { position: 'absolute', right: -spacing.sm, flexDirection: 'row' },
  readout: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
