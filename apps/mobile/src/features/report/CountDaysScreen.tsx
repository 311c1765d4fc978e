import { LegendList } from '@legendapp/list/react-native';
import { MIN_LAPSE_DAYS, type ClassifiedDay } from '@pressure-log/core/counts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/routes';
import { Badge, EmptyState, Screen, spacing, Text, useTheme } from '../../ui';
import { CountsDefinition } from './CountsDefinition';
import { PressureStatus } from './PressureStatus';
import { useCounts } from './use-counts';

const ESTIMATED_ROW_HEIGHT = 70;

interface DayRowProps {
  day: ClassifiedDay;
  isInLapse: boolean;
}

export function CountDaysScreen({ route }: ScreenProps<'CountDays'>): ReactNode {
  const { t } = useTranslation();
  const { status, windowDays, countedDays } = useCounts(route.params.maxDayCount);
  const rows = useMemo(() => {
    const countedDaySet = new Set(countedDays);
    return windowDays.map((day) => ({ day, isInLapse: !countedDaySet.has(day) })).reverse();
  }, [windowDays, countedDays]);

  if (rows.length === 0 || status !== 'ready') {
    return (
      <Screen>
        {status === 'ready' ? (
          <EmptyState icon={CalendarDays} title={t('report.days.emptyTitle')} message={t('report.days.emptyMessage')} />
        ) : (
          <PressureStatus status={status} />
        )}
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <LegendList
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.day.date}
        renderItem={({ item }) => <DayRow {...item} />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems
        ListHeaderComponent={
          <View style={styles.definition}>
            <CountsDefinition />
          </View>
        }
      />
    </Screen>
  );
}

function DayRow({ day, isInLapse }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPressure } = useFormatter();
  const dropTenths = day.maxDropTenths ?? 0;
  const dropText =
    dropTenths > 0 ? t('report.days.largestDrop', { drop: formatPressure(dropTenths) }) : t('report.days.noDrop');
  const isLeftOut = isInLapse || day.isDropDay === null;
  const isCountedUnwell = !isLeftOut && day.unwellReason !== null;
  const reason = day.unwellReason ?? (day.isLogged ? 'logged' : 'notLogged');

  return (
    <View
      accessible
      testID="count-day"
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <View style={styles.heading}>
        <Text variant="label">{formatDate(day.date, 'weekdayMonthDay')}</Text>
        {day.isDropDay && !isLeftOut ? (
          <Badge tone="caution" icon={TrendingDown} label={t('report.days.dropDay')} />
        ) : (
          <Badge label={t(isLeftOut ? 'report.days.leftOut' : 'report.days.otherDay')} />
        )}
      </View>
      <View style={styles.heading}>
        <Text variant={isCountedUnwell ? 'label' : 'footnote'} color={isCountedUnwell ? 'text' : 'secondaryText'}>
          {isInLapse ? t('report.days.lapse', { minDays: MIN_LAPSE_DAYS }) : t(`report.days.${reason}`)}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {day.isDropDay === null ? t('report.days.incomplete') : dropText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  definition: { padding: spacing.lg, paddingTop: spacing.sm },
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
