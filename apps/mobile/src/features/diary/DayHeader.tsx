import { getEntryDateTime, type Entry } from '@pressure-log/core/entries';
import { classifyDay } from '@pressure-log/core/pressure';
import { addDays, getDayHours } from '@pressure-log/core/time';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useToday } from '../../services/hooks';
import { Badge, spacing, Text, WrapRow } from '../../ui';
import { useEntrySeries } from './use-entry-series';

export const DayHeader = memo(function DayHeader({ lastEntry }: { lastEntry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const series = useEntrySeries(lastEntry);
  const { date } = getEntryDateTime(lastEntry);
  const isDropDay = series !== null && classifyDay(series, getDayHours(date, lastEntry.timeZone)).isDropDay;

  function formatTitle(): string {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'weekdayDate');
  }

  return (
    <WrapRow testID="diary-day" style={styles.header}>
      <Text role="heading" variant="headline">
        {formatTitle()}
      </Text>
      {isDropDay && <Badge tone="caution" icon={TrendingDown} label={t('diary.dropDay')} />}
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
