import type { Location } from '@pressure-log/core/locations';
import type { AlertRule } from '@pressure-log/core/pressure';
import { TIER_LIMITS } from '@pressure-log/core/tiers';
import { HOURS_PER_DAY } from '@pressure-log/core/time';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useIsPro, useStoredValue, useTier } from '../../services/hooks';
import { defineFlag } from '../../storage/preferences';
import { Card, ProBadge, spacing, Text, Touchable, useFontScale, useReportWriteFailure } from '../../ui';
import { useCurrentHour, useIsForecastStale, type Forecast } from '../../weather/forecast';
import { ChartLegend, ForecastUpdateNote, isLoggedNear, PressureChart, useChartEntries } from '../pressure-chart';
import { CurrentPressure } from './CurrentPressure';

const PAST_HOUR_COUNT = 10;
const MIN_CHART_HEIGHT = 88;
const MIN_NOTES_WIDTH = 120;
const IS_SHORT_FORECAST_PREFERRED = defineFlag('isShortForecastPreferred');

function ForecastLengthButton({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const isPro = useIsPro();
  const [, setIsShortPreferred] = useStoredValue(IS_SHORT_FORECAST_PREFERRED);
  const isShort = dayCount === TIER_LIMITS.free.forecastDays;
  const span = isShort
    ? t('today.days', { dayCount: TIER_LIMITS.pro.forecastDays })
    : t('today.hours', { hourCount: TIER_LIMITS.free.forecastDays * HOURS_PER_DAY });
  return (
    <Touchable
      testID="forecast-length"
      onPress={() => (isPro ? reportWriteFailure(setIsShortPreferred(!isShort)) : navigation.navigate('Paywall'))}
      style={styles.lengthButton}
    >
      <Text variant="label" color="accent">
        {isPro ? t('today.showSpan', { span }) : span}
      </Text>
      {!isPro && <ProBadge />}
    </Touchable>
  );
}

interface ForecastCardProps {
  forecast: Forecast;
  rule: AlertRule;
  location: Location;
}

export function ForecastCard({ forecast, rule, location }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const hour = useCurrentHour();
  const tier = useTier();
  const fontScale = useFontScale();
  const isStale = useIsForecastStale(forecast);
  const [isShortPreferred] = useStoredValue(IS_SHORT_FORECAST_PREFERRED);
  const dayCount = (isShortPreferred ? TIER_LIMITS.free : tier).forecastDays;
  const range = useMemo(
    () => ({ startHour: hour - PAST_HOUR_COUNT, endHour: hour + dayCount * HOURS_PER_DAY }),
    [hour, dayCount],
  );
  const recentEntries = useChartEntries(range);
  const entries = useMemo(
    () => recentEntries.filter((entry) => isLoggedNear(entry, location.cell)),
    [recentEntries, location.cell],
  );
  return (
    <Card style={styles.card}>
      <CurrentPressure forecast={forecast} />
      <PressureChart
        testID="today-chart"
        series={forecast.series}
        location={location}
        range={range}
        dropRule={rule}
        entries={entries}
        isStale={isStale}
        minHeight={MIN_CHART_HEIGHT}
      />
      <View style={styles.footer}>
        <View style={[styles.notes, { minWidth: MIN_NOTES_WIDTH * fontScale }]}>
          <ChartLegend
            mark={isStale ? 'staleDrop' : 'drop'}
            label={t('graph.legend.drop', { size: formatPressure(rule.thresholdTenths) })}
          />
          <ForecastUpdateNote forecast={forecast} />
        </View>
        <ForecastLengthButton dayCount={dayCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  notes: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  lengthButton: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs + 2 },
});
