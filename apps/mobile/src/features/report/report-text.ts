/** The sentences that Report and the doctor summary share. */
import { MIN_DAYS_PER_KIND, MIN_ENTRY_COUNT, MIN_LAPSE_DAYS } from '@pressure-log/core/counts';
import type { MedicationUse } from '@pressure-log/core/medication';
import type { TFunction } from 'i18next';
import type { Counts } from './use-counts';

interface CountsDescription {
  /** The verdict, or the reason that there is none. */
  headline: string;
  /** Coverage, excluded days and the limits of the verdict. */
  notes: string[];
}

export function describeCounts(counts: Counts, t: TFunction): CountsDescription {
  const { status, maxDayCount, windowDays, countedDays, comparison } = counts;
  const { result, entryCount, windowDayCount, loggedDayCount, undeterminedDayCount } = comparison;
  const lapseDayCount = windowDays.length - countedDays.length;
  const notes = [
    result?.verdict === 'notClearlyDifferent' && t('report.counts.notRuledOut'),
    entryCount >= MIN_ENTRY_COUNT && loggedDayCount === 0 && t('report.counts.noRecentLogs', { days: maxDayCount }),
    windowDayCount > 0 && t('report.counts.coverage', { loggedDayCount, count: windowDayCount }),
    status === 'ready' && undeterminedDayCount > 0 && t('report.counts.undetermined', { count: undeterminedDayCount }),
    lapseDayCount > 0 && t('report.counts.lapse', { count: lapseDayCount, minDays: MIN_LAPSE_DAYS }),
    result !== null && t('report.counts.notForecast'),
  ];
  return { headline: getHeadline(counts, t), notes: notes.filter((note) => note !== false) };
}

function getHeadline({ status, comparison: { result, entryCount } }: Counts, t: TFunction): string {
  if (result !== null) return t(`report.counts.verdict.${result.verdict}`);
  if (status !== 'ready' && entryCount >= MIN_ENTRY_COUNT) return t('report.counts.notDownloaded');
  return t('report.counts.needsMore', { minLogs: MIN_ENTRY_COUNT, minDays: MIN_DAYS_PER_KIND, entryCount });
}

/** Returns a sentence for each group that meets its limit, or one for frequent combined use, or none. */
export function describeMedicationUse(use: MedicationUse, t: TFunction): string[] {
  if (use.hasFrequentCombinedUse) return [t('report.medication.combinedUse', { dayCount: use.combinedDayCount })];
  return use.groups.flatMap(({ group, status, dayCount, limitDays }) =>
    status === 'belowLimit'
      ? []
      : t(`report.medication.${status}`, { group: t(`vocabulary.medicationGroups.${group}`), dayCount, limitDays }),
  );
}
