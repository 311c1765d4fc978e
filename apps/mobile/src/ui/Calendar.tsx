import { listCalendarWeeks } from '@pressure-log/core/summary';
import { isDateInRange, type DateRange, type LocalDate } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { Text } from './Text';
import { spacing } from './theme';

interface CalendarGridProps {
  range: DateRange;
  renderDay: (date: LocalDate) => ReactNode;
}

/** Lays out the dates of `range` in the weeks of the user's region. */
export function CalendarGrid({ range, renderDay }: CalendarGridProps): ReactNode {
  const { firstDayOfWeek, formatDate } = useFormatter();
  const weeks = listCalendarWeeks(range, firstDayOfWeek);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.5}
            style={styles.day}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.day}>
              {isDateInRange(date, range) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function CalendarLegend({ items }: { items: readonly { label: string; mark: ReactNode }[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, mark }) => (
        <View key={label} style={styles.legendItem}>
          {mark}
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  day: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
