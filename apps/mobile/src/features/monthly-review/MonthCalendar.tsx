import { getDayOfMonth } from '@pressure-log/core/summary';
import type { LocalDate } from '@pressure-log/core/time';
import Droplet from 'lucide-react-native/icons/droplet';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { CalendarGrid, CalendarLegend, Card, FaceIcon, Icon, spacing, Text, useTheme } from '../../ui';
import { PressureStatus } from '../report';
import type { MonthReview } from './use-month-review';

const FACE_SIZE = 26;
const MARK_SIZE = 14;
const DROP_MARK = <Icon icon={TrendingDown} color="caution" size={MARK_SIZE} />;
const PERIOD_MARK = <Icon icon={Droplet} color="accent" size={MARK_SIZE} />;

export function MonthCalendar({ review }: { review: MonthReview }): ReactNode {
  const { month, pressure, undeterminedDayCount } = review;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();

  function renderDay(date: LocalDate): ReactNode {
    const face = month.loggedDays.find((day) => day.date === date)?.worstFace;
    const isDropDay = pressure.days.some((day) => day.date === date && day.isDropDay);
    const isPeriodDay = month.periodDates?.includes(date);
    const labelParts = [
      formatDate(date, 'weekdayMonthDay'),
      face ? t(`vocabulary.faces.${face}`) : t('monthlyReview.calendar.noLog'),
      isDropDay && t('report.days.dropDay'),
      isPeriodDay && t('monthlyReview.calendar.period'),
    ];
    return (
      <View
        accessible
        role="img"
        aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
        style={[styles.day, isDropDay && { backgroundColor: colors.cautionFill }]}
      >
        <Text variant="caption" color="secondaryText">
          {getDayOfMonth(date)}
        </Text>
        <View style={styles.face}>{face && <FaceIcon face={face} size={FACE_SIZE} />}</View>
        <View style={styles.marks}>
          {isDropDay && DROP_MARK}
          {isPeriodDay && PERIOD_MARK}
        </View>
      </View>
    );
  }

  return (
    <Card testID="month-calendar">
      <CalendarGrid range={month} renderDay={renderDay} />
      <CalendarLegend
        items={[
          { label: t('monthlyReview.calendar.face'), mark: <FaceIcon face={2} size={MARK_SIZE} /> },
          { label: t('report.days.dropDay'), mark: DROP_MARK },
          ...(month.periodDates ? [{ label: t('monthlyReview.calendar.period'), mark: PERIOD_MARK }] : []),
        ]}
      />
      <PressureStatus status={pressure.status} />
      {pressure.status === 'ready' && undeterminedDayCount > 0 && (
        <Text variant="footnote" color="secondaryText">
          {t('monthlyReview.calendar.undetermined', { count: undeterminedDayCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingVertical: 2, borderRadius: spacing.sm },
  face: { height: FACE_SIZE },
  marks: { flexDirection: 'row', height: MARK_SIZE },
});
