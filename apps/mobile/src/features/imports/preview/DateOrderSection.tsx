import type { DateOrder, DateOrderQuestion } from '@pressure-log/core/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-formatter';
import { ListSection, RadioRow } from '../../../ui';

interface DateOrderSectionProps {
  question: DateOrderQuestion;
  dateOrder: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderSection({ question, dateOrder, onChange }: DateOrderSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <ListSection
      role="radiogroup"
      title={t('dataImport.dateOrder.question', { example: question.example })}
      footer={t('dataImport.dateOrder.hint')}
    >
      {question.answers.map(({ order, date }) => (
        <RadioRow
          key={order}
          title={formatDate(date, 'date')}
          subtitle={t(`dataImport.dateOrder.${order}`)}
          isSelected={order === dateOrder}
          onSelect={() => onChange(order)}
        />
      ))}
    </ListSection>
  );
}
