import type { Entry } from '@pressure-log/core/entries';
import { findExtremes, getChartRange } from '@pressure-log/core/outlook';
import { getDropTenths, getRiseTenths, sliceSeries, type PressureSeries } from '@pressure-log/core/pressure';
import { toEpochHour } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatter } from '../../i18n/use-formatter';
import { spacing, Text, useTheme } from '../../ui';
import { useEntrySeries } from './use-entry-series';

const RADIUS_HOURS = 12;
const WIDTH = 52;
const HEIGHT = 32;
const MARKER_RADIUS = 3.5;

/** Draws the hours around `hour`, with a marker on it. Missing hours are gaps. */
function Sparkline({ series, hour }: { series: PressureSeries; hour: number }): ReactNode {
  const { colors } = useTheme();
  const visibleSeries = sliceSeries(series, { startHour: hour - RADIUS_HOURS, endHour: hour + RADIUS_HOURS + 1 });
  const extremes = findExtremes(visibleSeries);
  if (extremes === null) return null;
  const { minTenths, maxTenths } = getChartRange(extremes);
  const scale = (HEIGHT - 2 * MARKER_RADIUS) / (maxTenths - minTenths);
  const toY = (value: number): number => MARKER_RADIUS + (maxTenths - value) * scale;
  const { tenths } = visibleSeries;
  const commands = tenths.map((value, index) => {
    if (value === null) return '';
    const command = typeof tenths[index - 1] === 'number' ? 'L' : 'M';
    return `${command}${(index * WIDTH) / (2 * RADIUS_HOURS)} ${toY(value)}`;
  });
  const markerTenths = tenths[RADIUS_HOURS] ?? null;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={commands.join('')} fill="none" stroke={colors.outline} strokeWidth={1.5} strokeLinejoin="round" />
        {markerTenths !== null && (
          <Circle cx={WIDTH / 2} cy={toY(markerTenths)} r={MARKER_RADIUS} fill={colors.accent} />
        )}
      </Svg>
    </View>
  );
}

/** How pressure changed in the six hours before and after an entry. */
export function PressureContext({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure, formatPressureValue } = useFormatter();
  const series = useEntrySeries(entry);
  if (series === null) return null;
  const hour = toEpochHour(entry.loggedFor);
  const riseTenths = getRiseTenths(series, hour);
  const dropTenths = getDropTenths(series, hour);
  if (riseTenths === null && dropTenths === null) return null;

  function formatChange(tenths: number): string {
    if (Number(formatPressureValue(tenths)) === 0) return t('diary.context.steady');
    return t(tenths < 0 ? 'diary.context.down' : 'diary.context.up', { amount: formatPressure(Math.abs(tenths)) });
  }

  return (
    <View style={styles.row}>
      <Sparkline series={series} hour={hour} />
      <View style={styles.summary}>
        {riseTenths !== null && (
          <Text variant="caption" color="secondaryText">
            {t('diary.context.before', { change: formatChange(riseTenths) })}
          </Text>
        )}
        {dropTenths !== null && (
          <Text variant="caption" color="secondaryText">
            {t('diary.context.after', { change: formatChange(-dropTenths) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summary: { maxWidth: '100%' },
});
