import type { DateRange } from '@pressure-log/core/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';

export function usePeriodFormatter(): (period: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ startDate, endDate }) => {
    const start = formatDate(startDate, 'date');
    return startDate === endDate ? start : t('dataImport.period', { start, end: formatDate(endDate, 'date') });
  };
}
