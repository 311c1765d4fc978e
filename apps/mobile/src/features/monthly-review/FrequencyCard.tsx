import type { Frequency } from '@pressure-log/core/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LabeledBar } from '../../ui';

const MAX_ROW_COUNT = 5;

interface FrequencyCardProps<T> {
  title: string;
  /** Most frequent first. The card is omitted if there is none. */
  frequencies: readonly Frequency<T>[];
  /** The day count that fills a bar. */
  maxDayCount: number;
  getLabel: (value: T) => string;
}

export function FrequencyCard<T extends string>({
  title,
  frequencies,
  maxDayCount,
  getLabel,
}: FrequencyCardProps<T>): ReactNode {
  const { t } = useTranslation();
  if (frequencies.length === 0) return null;
  return (
    <Card title={title}>
      {frequencies.slice(0, MAX_ROW_COUNT).map(({ value, dayCount }) => (
        <LabeledBar
          key={value}
          label={getLabel(value)}
          value={dayCount}
          maxValue={maxDayCount}
          valueText={t('report.dayCount', { count: dayCount })}
        />
      ))}
    </Card>
  );
}
