import { getEntryDateTime } from '@pressure-log/core/entries';
import { MONTHS_PER_YEAR, toEpochMonth } from '@pressure-log/core/summary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntries, useTier, useToday } from '../../services/hooks';
import { ProPrompt, Screen, Text } from '../../ui';
import { FrequencyCard } from './FrequencyCard';
import { HealthCard } from './HealthCard';
import { MonthCalendar } from './MonthCalendar';
import { MonthStepper } from './MonthStepper';
import { MonthTotals } from './MonthTotals';
import { useMonthReview } from './use-month-review';

export function MonthlyReviewScreen(): ReactNode {
  const { t } = useTranslation();
  if (useTier().hasMonthlyReview) return <MonthlyReview />;
  return (
    <Screen>
      <ProPrompt title={t('monthlyReview.title')} message={t('monthlyReview.proMessage')} />
    </Screen>
  );
}

function MonthlyReview(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = toEpochMonth(useToday());
  const oldestEntry = useEntries().at(-1);
  const firstLoggedMonth = oldestEntry ? toEpochMonth(getEntryDateTime(oldestEntry).date) : currentMonth;
  // Health data and periods can predate the first entry, so the last year is always available.
  const minMonth = Math.min(firstLoggedMonth, currentMonth - MONTHS_PER_YEAR);
  const [selectedMonth, setSelectedMonth] = useState(currentMonth);
  const review = useMonthReview(selectedMonth);
  const { loggedDayCount, unwellDayCount, symptoms, tags } = review.month;

  return (
    <Screen
      footer={
        <MonthStepper month={selectedMonth} minMonth={minMonth} maxMonth={currentMonth} onChange={setSelectedMonth} />
      }
    >
      <Text variant="title">
        {loggedDayCount === 0
          ? t('monthlyReview.empty')
          : t('monthlyReview.headline', { count: loggedDayCount, unwellCount: unwellDayCount })}
      </Text>
      <MonthCalendar review={review} />
      <MonthTotals review={review} />
      <FrequencyCard
        title={t('monthlyReview.symptoms')}
        frequencies={symptoms}
        maxDayCount={loggedDayCount}
        getLabel={(symptom) => t(`vocabulary.symptoms.${symptom}`)}
      />
      <FrequencyCard
        title={t('monthlyReview.tags')}
        frequencies={tags}
        maxDayCount={loggedDayCount}
        getLabel={(tag) => t(`vocabulary.tags.${tag}`)}
      />
      <HealthCard review={review} />
    </Screen>
  );
}
