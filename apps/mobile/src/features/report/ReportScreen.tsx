import { COUNT_WINDOW_DAYS, MIN_ENTRY_COUNT } from '@pressure-log/core/counts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../services/hooks';
import { ListSection, ProPrompt, TabScreen } from '../../ui';
import { AlertsCard } from '../alerts';
import { ImportFileRow } from '../imports';
import { CountsCard } from './CountsCard';
import { CountsDefinition } from './CountsDefinition';
import { MedicationCard } from './MedicationCard';
import { DetailedCountCards, YearlyCountsCard } from './ProCounts';
import { ReportLinks } from './ReportLinks';
import { useCounts } from './use-counts';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasDetailedCounts } = useTier();
  const counts = useCounts(COUNT_WINDOW_DAYS);
  const hasResult = counts.comparison.result !== null;
  const hasEnoughEntries = counts.comparison.entryCount >= MIN_ENTRY_COUNT;
  // A result that is only loading must not make the row appear at the top and then move.
  const isImportProminent = !hasResult && !(hasEnoughEntries && counts.status === 'loading');
  const importSection = (
    <ListSection key="import">
      <ImportFileRow />
    </ListSection>
  );

  return (
    <TabScreen title={t('report.title')}>
      <CountsCard testID="counts-card" icon={ChartColumn} title={t('report.counts.title')} counts={counts}>
        <CountsDefinition />
      </CountsCard>
      {isImportProminent && importSection}
      <MedicationCard />
      <ReportLinks />
      {hasDetailedCounts && hasResult && <DetailedCountCards days={counts.countedDays} />}
      {hasDetailedCounts && <YearlyCountsCard />}
      <AlertsCard />
      {!hasDetailedCounts && (
        <ProPrompt title={t('report.details.proTitle')} message={t('report.details.proMessage')} />
      )}
      {!isImportProminent && importSection}
    </TabScreen>
  );
}
