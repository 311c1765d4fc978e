import { findPressureTrend, findSeaLevelTenths, TREND_WINDOW_HOURS } from '@pressure-log/core/outlook';
import { getPressureTenths } from '@pressure-log/core/pressure';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge, spacing, Text } from '../../ui';
import { useCurrentHour, useIsForecastStale, type Forecast } from '../../weather/forecast';

const TREND_ICONS = { falling: ArrowDownRight, steady: ArrowRight, rising: ArrowUpRight };

export function CurrentPressure({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure, formatPressureValue, unit } = useFormatter();
  const hour = useCurrentHour();
  const isStale = useIsForecastStale(forecast);
  const tenths = getPressureTenths(forecast.series, hour);
  const trend = findPressureTrend(forecast.series, hour);
  const seaLevelTenths = tenths === null ? null : findSeaLevelTenths(tenths, forecast.elevationMeters);
  return (
    <View accessible style={styles.row}>
      <View style={styles.value}>
        <Text variant="caption" color="secondaryText">
          {t('today.surfacePressure')}
        </Text>
        {tenths === null ? (
          <Text color="secondaryText">{t('graph.noValue')}</Text>
        ) : (
          <Text
            testID="current-pressure"
            variant="display"
            color={isStale ? 'secondaryText' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {formatPressureValue(tenths)}
            <Text variant="headline" color="secondaryText" style={styles.unit}>{` ${unit}`}</Text>
          </Text>
        )}
        {seaLevelTenths !== null && (
          <Text variant="caption" color="secondaryText">
            {t('today.seaLevel', { pressure: formatPressure(seaLevelTenths) })}
          </Text>
        )}
      </View>
      {trend !== null && (
        <View style={styles.trend}>
          <Badge
            icon={TREND_ICONS[trend.direction]}
            tone={trend.direction === 'falling' && !isStale ? 'caution' : 'neutral'}
            label={t(`today.trend.${trend.direction}`)}
          />
          <Text variant="caption" color="secondaryText">
            {t('today.trend.change', {
              change: `${trend.changeTenths < 0 ? '−' : '+'}${formatPressureValue(Math.abs(trend.changeTenths))}`,
              hourCount: TREND_WINDOW_HOURS,
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexShrink: 1 },
  unit: { letterSpacing: 0 },
  trend: { alignItems: 'flex-end', gap: spacing.xs },
});
