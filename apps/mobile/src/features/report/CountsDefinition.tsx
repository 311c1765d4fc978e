import { DROP_DAY_THRESHOLD_TENTHS } from '@pressure-log/core/pressure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Text } from '../../ui';

export function CountsDefinition(): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  return (
    <Text variant="footnote" color="secondaryText">
      {t('report.counts.definition', { threshold: formatPressure(DROP_DAY_THRESHOLD_TENTHS) })}
    </Text>
  );
}
