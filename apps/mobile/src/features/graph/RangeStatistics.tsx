import { isUnwell, type Entry } from '@pressure-log/core/entries';
import { findExtremes } from '@pressure-log/core/outlook';
import { DROP_DAY_RULE, findLargestDrop, type PressureSeries } from '@pressure-log/core/pressure';
import type { HourRange } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card, spacing, Text, useFontScale } from '../../ui';
import { findVisibleDrops, sliceVisibleSeries } from '../pressure-chart';

const MIN_CELL_WIDTH = 100;

interface RangeStatisticsProps {
  series: PressureSeries;
  range: HourRange;
  entries: readonly Entry[];
}

export function RangeStatistics({ series, range, entries }: RangeStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const minWidth = MIN_CELL_WIDTH * useFontScale();
  const extremes = findExtremes(sliceVisibleSeries(series, range));
  const largestDrop = findLargestDrop(findVisibleDrops(series, range, DROP_DAY_RULE));
  if (extremes === null) {
    return (
      <Card>
        <Text color="secondaryText">{t('graph.noValues')}</Text>
      </Card>
    );
  }
  const unwellShare = { unwellCount: entries.filter(isUnwell).length, entryCount: entries.length };
  const statistics = [
    ['largestDrop', largestDrop === null ? t('graph.statistics.noDrop') : formatPressure(largestDrop.dropTenths)],
    ['unwellLogs', entries.length === 0 ? t('graph.statistics.noLogs') : t('graph.statistics.share', unwellShare)],
    ['lowest', formatPressure(extremes.minTenths)],
    ['highest', formatPressure(extremes.maxTenths)],
  ] as const;
  return (
    <Card testID="graph-statistics" style={styles.grid}>
      {statistics.map(([name, value]) => (
        <View key={name} accessible style={[styles.cell, { minWidth }]}>
          <Text variant="caption" color="secondaryText">
            {t(`graph.statistics.${name}`)}
          </Text>
          <Text variant="headline">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
