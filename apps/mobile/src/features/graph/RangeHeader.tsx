import { HOUR_MS, toLocalDate, type HourRange } from '@pressure-log/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { IconButton, spacing, Text } from '../../ui';
import { getAdjacentRange } from './graph-range';

interface RangeHeaderProps {
  range: HourRange;
  bounds: HourRange;
  timeZone: string;
  onRangeChange: (range: HourRange) => void;
}

export function RangeHeader({ range, bounds, timeZone, onRangeChange }: RangeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const startDate = toLocalDate(range.startHour * HOUR_MS, timeZone);
  const endDate = toLocalDate((range.endHour - 1) * HOUR_MS, timeZone);
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('graph.earlier')}
        disabled={range.startHour <= bounds.startHour}
        onPress={() => onRangeChange(getAdjacentRange(range, -1, timeZone))}
      />
      <Text
        testID="graph-dates"
        role="heading"
        aria-live="polite"
        variant="headline"
        align="center"
        style={styles.title}
      >
        {startDate === endDate
          ? formatDate(startDate, 'weekdayMonthDay')
          : t('common.dateRange', { start: formatDate(startDate, 'monthDay'), end: formatDate(endDate, 'monthDay') })}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('graph.later')}
        disabled={range.endHour >= bounds.endHour}
        onPress={() => onRangeChange(getAdjacentRange(range, 1, timeZone))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  title: { flex: 1 },
});
