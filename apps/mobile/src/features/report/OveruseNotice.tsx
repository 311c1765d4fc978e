import type { MedicationUse } from '@pressure-log/core/medication';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../ui';
import { describeMedicationUse } from './report-text';

/** Renders the overuse notice, the milder line for combined use, or nothing. */
export function OveruseNotice({ use }: { use: MedicationUse }): ReactNode {
  const { t } = useTranslation();
  const message = describeMedicationUse(use, t).join('\n');
  if (message === '') return null;
  if (use.hasFrequentCombinedUse) {
    return (
      <Banner icon={Info} message={message}>
        <Text variant="footnote">{t('report.medication.combinedAdvice')}</Text>
      </Banner>
    );
  }
  return (
    <Banner
      testID="overuse-notice"
      tone="caution"
      icon={TriangleAlert}
      title={t('report.medication.noticeTitle')}
      message={message}
    >
      <Text variant="footnote">{t('report.medication.advice')}</Text>
    </Banner>
  );
}
