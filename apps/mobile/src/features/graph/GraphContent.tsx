import { CURRENT_LOCATION_ID, type Location } from '@pressure-log/core/locations';
import { DROP_DAY_RULE } from '@pressure-log/core/pressure';
import { TIER_LIMITS } from '@pressure-log/core/tiers';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsPro, useTier } from '../../services/hooks';
import { Card, ProPrompt, SegmentedControl, spacing, Text, WrapRow } from '../../ui';
import { useIsForecastStale, type Forecast } from '../../weather/forecast';
import {
  ChartLegend,
  ForecastUpdateNote,
  isLoggedNear,
  MAX_FACE_MARKER_COUNT,
  PressureChart,
  useChartEntries,
} from '../pressure-chart';
import { countRangeDays } from './graph-range';
import { RangeHeader } from './RangeHeader';
import { RangeStatistics } from './RangeStatistics';
import { useGraphRange } from './use-graph-range';

const PRESET_DAY_COUNTS = [1, 3, 7, 30, 90];
const MIN_CHART_HEIGHT = 180;

export function GraphContent({ forecast, location }: { forecast: Forecast; location: Location }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const isPro = useIsPro();
  const { graphHistoryDays } = useTier();
  const isStale = useIsForecastStale(forecast);
  const { range, bounds, showRecentDays, updateRange } = useGraphRange(location.timeZone);
  const rangeEntries = useChartEntries(range);
  // The graph of the current location is the user's own timeline, so it keeps the entries made while travelling.
  const entries = useMemo(
    () => rangeEntries.filter((entry) => location.id === CURRENT_LOCATION_ID || isLoggedNear(entry, location.cell)),
    [rangeEntries, location],
  );
  const dayCounts = PRESET_DAY_COUNTS.filter((dayCount) => dayCount <= graphHistoryDays);

  return (
    <>
      <Card style={styles.chartCard}>
        <RangeHeader
          range={range}
          bounds={bounds}
          timeZone={location.timeZone}
          onRangeChange={(nextRange) => updateRange(() => nextRange)}
        />
        <PressureChart
          testID="graph-chart"
          series={forecast.series}
          location={location}
          range={range}
          dropRule={DROP_DAY_RULE}
          entries={entries}
          isStale={isStale}
          minHeight={MIN_CHART_HEIGHT}
          onRangeUpdate={updateRange}
        />
        <WrapRow style={styles.legend}>
          <ChartLegend
            mark={isStale ? 'staleDrop' : 'drop'}
            label={t('graph.legend.drop', { size: formatPressure(DROP_DAY_RULE.thresholdTenths) })}
          />
          {entries.length > MAX_FACE_MARKER_COUNT && (
            <>
              <ChartLegend mark="unwellEntry" label={t('graph.legend.unwellEntry')} />
              <ChartLegend mark="otherEntry" label={t('graph.legend.otherEntry')} />
            </>
          )}
          <ForecastUpdateNote forecast={forecast} />
        </WrapRow>
        {entries.some((entry) => !isLoggedNear(entry, location.cell)) && (
          <Text variant="caption" color="secondaryText">
            {t('graph.loggedElsewhere')}
          </Text>
        )}
      </Card>
      <SegmentedControl
        label={t('graph.rangeLabel')}
        options={dayCounts.map((count) => ({ value: count, label: t('graph.days', { count }) }))}
        value={countRangeDays(range)}
        onChange={showRecentDays}
      />
      <RangeStatistics series={forecast.series} range={range} entries={entries} />
      {!isPro && <ProPrompt title={t('graph.proTitle', { dayCount: TIER_LIMITS.pro.graphHistoryDays })} />}
      <Text variant="caption" color="secondaryText" align="center">
        {t('graph.gestureHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  legend: { columnGap: spacing.md, rowGap: 2, paddingTop: spacing.sm },
});
