import {
  computeDetailedCounts,
  MIN_ENTRY_COUNT,
  YEARLY_WINDOW_DAYS,
  type BinnedDayCount,
  type ClassifiedDay,
  type DayCount,
} from '@pressure-log/core/counts';
import { DROP_DAY_THRESHOLD_TENTHS } from '@pressure-log/core/pressure';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Card, ShareBar, Text, type ColorName } from '../../ui';
import { CountsCard } from './CountsCard';
import { useCounts } from './use-counts';

export function YearlyCountsCard(): ReactNode {
  const { t } = useTranslation();
  const counts = useCounts(YEARLY_WINDOW_DAYS);
  const title = t('report.counts.yearlyTitle', { days: YEARLY_WINDOW_DAYS });
  const cardProps = { testID: 'yearly-counts-card', icon: CalendarRange, title };
  if (counts.comparison.entryCount >= MIN_ENTRY_COUNT) return <CountsCard {...cardProps} counts={counts} />;
  return (
    <Card {...cardProps}>
      <Text color="secondaryText">{t('report.details.pending')}</Text>
    </Card>
  );
}

export function DetailedCountCards({ days }: { days: readonly ClassifiedDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure, formatPressureValue } = useFormatter();
  const { dropBins, riseDays, nonRiseDays, swingBins } = computeDetailedCounts(days);

  function formatBin({ minTenths, maxTenths }: BinnedDayCount): string {
    if (maxTenths === null) return t('report.details.atLeast', { min: formatPressure(minTenths) });
    if (minTenths === 0) return t('report.details.under', { max: formatPressure(maxTenths + 1) });
    return t('report.details.between', { min: formatPressureValue(minTenths), max: formatPressure(maxTenths) });
  }
  const renderBar = (label: string, { unwellCount, dayCount }: DayCount, color?: ColorName): ReactNode => (
    <ShareBar
      key={label}
      label={label}
      value={unwellCount}
      maxValue={dayCount}
      valueText={dayCount === 0 ? t('report.details.noDays') : t('report.counts.unwellOn', { unwellCount, dayCount })}
      color={color}
    />
  );
  const renderNote = (note: string): ReactNode => (
    <Text variant="footnote" color="secondaryText">
      {note}
    </Text>
  );

  return (
    <>
      <Card testID="drop-size-card" icon={TrendingDown} title={t('report.details.dropTitle')}>
        {dropBins.map((bin) => renderBar(formatBin(bin), bin, 'cautionBar'))}
        {renderNote(t('report.details.dropNote'))}
      </Card>
      <Card testID="rise-card" icon={TrendingUp} title={t('report.details.riseTitle')}>
        {renderBar(t('report.details.riseDays'), riseDays)}
        {renderBar(t('report.details.nonRiseDays'), nonRiseDays)}
        {renderNote(t('report.details.riseNote', { threshold: formatPressure(DROP_DAY_THRESHOLD_TENTHS) }))}
      </Card>
      <Card testID="swing-card" icon={ArrowDownUp} title={t('report.details.swingTitle')}>
        {swingBins.map((bin) => renderBar(formatBin(bin), bin))}
        {renderNote(t('report.details.swingNote'))}
      </Card>
    </>
  );
}
