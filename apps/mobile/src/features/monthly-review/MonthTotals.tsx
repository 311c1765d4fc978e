import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../ui';
import { Statistic, StatisticGrid } from './Statistic';
import type { MonthReview, MonthSummary } from './use-month-review';

export function MonthTotals({ review: { month, previousMonth, elapsedDayCount } }: { review: MonthReview }): ReactNode {
  const { t } = useTranslation();
  const renderTotal = (label: string, getDayCount: (summary: MonthSummary) => number): ReactNode => (
    <Statistic
      label={label}
      value={t('report.dayCount', { count: getDayCount(month) })}
      note={t('monthlyReview.totals.previous', { dayCount: getDayCount(previousMonth) })}
    />
  );
  return (
    <Card testID="month-totals" title={t('monthlyReview.totals.title')}>
      {elapsedDayCount < month.dayCount && (
        <Text>{t('monthlyReview.totals.partial', { elapsedCount: elapsedDayCount, dayCount: month.dayCount })}</Text>
      )}
      <StatisticGrid>
        {renderTotal(t('doctorSummary.unwellDays'), (summary) => summary.unwellDayCount)}
        {renderTotal(t('doctorSummary.headacheDays'), (summary) => summary.headacheDayCount)}
        {renderTotal(t('doctorSummary.medicationDays'), (summary) => summary.acuteMedicationDayCount)}
        {renderTotal(t('doctorSummary.loggedDays'), (summary) => summary.loggedDayCount)}
        {month.periodDates &&
          renderTotal(t('monthlyReview.totals.periodDays'), (summary) => summary.periodDates?.length ?? 0)}
      </StatisticGrid>
      <Text variant="footnote" color="secondaryText">
        {t('monthlyReview.totals.actualDates')}
      </Text>
    </Card>
  );
}
