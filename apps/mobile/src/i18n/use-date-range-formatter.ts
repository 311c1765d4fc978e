import type { DateRange } from '@pressure-log/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from './use-formatter';

export function useDateRangeFormatter(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ startDate, endDate }) => {
    const start = formatDate(startDate, 'date');
    return startDate === endDate ? start : t('common.dateRange', { start, end: formatDate(endDate, 'date') });
  };
}
