import { toPercent, type DropDayComparison } from '@pressure-log/core/counts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';
import { Text, typography, useFontScale, useTheme } from '../../ui';

const CHART_HEIGHT = 148;
const BAR_WIDTH = 64;
const AXIS_WIDTH = 40;
const PERCENT_TICKS = [0, 50, 100];
const BAR_CORNERS = { topLeft: 8, topRight: 8 };
const DAY_KINDS = [
  { kind: 'dropDays', color: 'caution', barColor: 'cautionBar' },
  { kind: 'otherDays', color: 'accent', barColor: 'accent' },
] as const;

/** Both kinds must have at least one day. The labels are native text, so they scale and need no Skia font. */
export function ComparisonChart({ comparison }: { comparison: DropDayComparison }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const axisWidth = AXIS_WIDTH * fontScale;
  const tickInset = (typography.caption.lineHeight * fontScale) / 2;
  const bars = DAY_KINDS.map((dayKind, index) => {
    const { unwellCount, dayCount } = comparison[dayKind.kind];
    return { ...dayKind, index, unwellCount, dayCount, percent: toPercent(unwellCount, dayCount) };
  });
  const [dropPercent, otherPercent] = bars.map((bar) => bar.percent);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('report.counts.chartSummary', { dropPercent, otherPercent })}
        style={styles.plot}
      >
        <View style={[styles.axis, { width: axisWidth }]}>
          {PERCENT_TICKS.map((percent) => (
            <Text key={percent} variant="caption" color="secondaryText">
              {t('report.percent', { percent })}
            </Text>
          ))}
        </View>
        <View style={styles.column}>
          <CartesianChart
            data={bars}
            xKey="index"
            yKeys={['percent']}
            domain={{ x: [-0.5, bars.length - 0.5], y: [0, 100] }}
            padding={{ top: tickInset, bottom: tickInset }}
            xAxis={{ lineWidth: 0, labelOffset: 0 }}
            yAxis={[{ tickValues: PERCENT_TICKS, lineColor: colors.separator, lineWidth: 1, labelOffset: 0 }]}
            frame={{ lineWidth: 0 }}
          >
            {({ points, chartBounds }) =>
              bars.map(({ kind, barColor, index }) => (
                <Bar
                  key={kind}
                  points={points.percent.slice(index, index + 1)}
                  chartBounds={chartBounds}
                  barWidth={BAR_WIDTH}
                  roundedCorners={BAR_CORNERS}
                  color={colors[barColor]}
                />
              ))
            }
          </CartesianChart>
        </View>
      </View>
      <View style={[styles.labels, { paddingStart: axisWidth }]}>
        {bars.map(({ kind, color, percent, unwellCount, dayCount }) => (
          <View accessible key={kind} style={styles.column}>
            <Text variant="label" align="center">
              {t(`report.counts.${kind}`)}
            </Text>
            <Text variant="title" color={color} align="center">
              {t('report.percent', { percent })}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {t('report.counts.unwellOn', { unwellCount, dayCount })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', height: CHART_HEIGHT, pointerEvents: 'none' },
  axis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  labels: { flexDirection: 'row' },
  column: { flex: 1 },
});
