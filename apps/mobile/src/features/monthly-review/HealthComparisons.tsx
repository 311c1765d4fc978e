import {
  averageDailySamples,
  collectHeadacheDates,
  compareDailyValues,
  compareHeadacheDays,
  sumDailySleepMinutes,
  type DailyMean,
  type DailyValues,
} from '@pressure-log/core/health';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeZone, useToday } from '../../services/hooks';
import { ShareBar, spacing, Text } from '../../ui';
import type { HealthData } from '../../interfaces/health-reader';
import { Statistic, StatisticGrid } from './Statistic';
import type { MonthReview } from './use-month-review';

const MINUTES_PER_HOUR = 60;

interface ComparisonProps {
  healthData: HealthData;
  review: MonthReview;
}

export function HealthMetrics({ healthData, review }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { sleepIntervals, heartRateVariability, restingHeartRates } = healthData;

  function renderMetric(title: string, values: DailyValues, formatValue: (value: number) => string): ReactNode {
    const { unwellDays, otherDays } = compareDailyValues(values, review.month);
    const renderMean = (kind: string, { mean, dayCount }: DailyMean): ReactNode => (
      <Statistic
        label={kind}
        note={mean === null ? undefined : t('monthlyReview.health.average', { count: dayCount })}
        value={mean === null ? t('monthlyReview.health.noValue') : formatValue(Math.round(mean))}
      />
    );
    return (
      <View style={styles.metric}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <StatisticGrid>
          {renderMean(t('monthlyReview.health.unwellDays'), unwellDays)}
          {renderMean(t('report.counts.otherDays'), otherDays)}
        </StatisticGrid>
      </View>
    );
  }

  return (
    <>
      {renderMetric(t('monthlyReview.health.sleep'), sumDailySleepMinutes(sleepIntervals, timeZone), (minutes) =>
        t('monthlyReview.health.duration', {
          hours: Math.floor(minutes / MINUTES_PER_HOUR),
          minutes: minutes % MINUTES_PER_HOUR,
        }),
      )}
      {renderMetric(
        t('monthlyReview.health.heartRateVariability', { method: heartRateVariability.method.toUpperCase() }),
        averageDailySamples(heartRateVariability.samples, timeZone),
        (value) => t('monthlyReview.health.milliseconds', { value }),
      )}
      {renderMetric(
        t('monthlyReview.health.restingHeartRate'),
        averageDailySamples(restingHeartRates, timeZone),
        (value) => t('monthlyReview.health.beatsPerMinute', { value }),
      )}
      <Text variant="footnote" color="secondaryText">
        {t('monthlyReview.health.note')}
      </Text>
    </>
  );
}

export function HeadacheComparison({
  healthData: { headaches },
  review: { month, pressure },
}: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  const days = pressure.days.filter((day) => day.date < today && day.isDropDay !== null);
  if (pressure.status !== 'ready' || days.length === 0) return null;
  const comparison = compareHeadacheDays(collectHeadacheDates(headaches ?? [], month, timeZone), days);
  return (
    <>
      <Text role="heading" variant="headline" style={styles.headacheTitle}>
        {t('monthlyReview.health.headacheTitle')}
      </Text>
      {(['dropDays', 'otherDays'] as const).map((kind) => (
        <ShareBar
          key={kind}
          label={t(`report.counts.${kind}`)}
          value={comparison[kind].headacheCount}
          maxValue={comparison[kind].dayCount}
          valueText={
            comparison[kind].dayCount === 0
              ? t('monthlyReview.health.noDays')
              : t('monthlyReview.health.headacheOn', { ...comparison[kind] })
          }
          color={kind === 'dropDays' ? 'cautionBar' : 'accent'}
        />
      ))}
      <Text variant="footnote" color="secondaryText">
        {t(headaches === null ? 'monthlyReview.health.headacheLogsOnly' : 'monthlyReview.health.headacheSources')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  metric: { gap: spacing.xs },
  headacheTitle: { marginTop: spacing.sm },
});
