import { formatPValue } from '@pressure-log/core/counts';
import { WARNING_SYMPTOMS } from '@pressure-log/core/entries';
import { MEDICATION_GROUPS } from '@pressure-log/core/medication';
import { DROP_DAY_THRESHOLD_TENTHS } from '@pressure-log/core/pressure';
import type { DoctorSummary, LoggedDay, RangeSummary } from '@pressure-log/core/summary';
import type { DateRange, LocalDate } from '@pressure-log/core/time';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import { describeCounts, describeMedicationUse, type Counts } from '../report';
import { createTableSections, MAX_MEDICINE_ROWS_PER_GROUP, type TableSection } from './summary-table';

const MAX_FREQUENT_SYMPTOMS = 6;

/** Everything that the summary says, localized. The screen and the image both render it, so they cannot differ. */
export interface SummaryContent {
  labels: Record<'pageTitle' | 'source' | 'nameLine' | 'daysPerBlock' | 'calendar' | 'countsTitle', string>;
  marks: Record<'unwell' | 'logged' | 'headache' | 'medication', string>;
  period: string;
  headline: string;
  medicationNotices: string[];
  blocks: (DateRange & { label: string; stackedLabel: string })[];
  sections: TableSection[];
  tableNotes: string[];
  daysByDate: ReadonlyMap<LocalDate, LoggedDay>;
  countsLines: string[];
  countsNote: string;
  medicalNotice: string;
}

interface ContentSources {
  summary: DoctorSummary;
  counts: Counts;
  t: TFunction;
  formatter: Formatter;
}

export function createSummaryContent({ summary, counts, t, formatter }: ContentSources): SummaryContent {
  const { total, blocks, medicationUse } = summary;
  const latestBlock = blocks.at(-1)!;
  const formatDates = (
    { startDate, endDate }: DateRange,
    style: 'date' | 'monthDay',
  ): Record<'start' | 'end', string> => ({
    start: formatter.formatDate(startDate, style),
    end: formatter.formatDate(endDate, style),
  });
  const definition = t('report.counts.definition', { threshold: formatter.formatPressure(DROP_DAY_THRESHOLD_TENTHS) });
  return {
    labels: t('doctorSummary.labels', { returnObjects: true }),
    marks: t('doctorSummary.marks', { returnObjects: true }),
    period: t('common.dateRange', formatDates(total, 'date')),
    headline:
      latestBlock.loggedDayCount === 0
        ? t('doctorSummary.noRecentLogs')
        : t('doctorSummary.headline', {
            unwellDays: t('report.dayCount', { count: latestBlock.unwellDayCount }),
            headacheDays: t('report.dayCount', { count: latestBlock.headacheDayCount }),
            medicationDays: t('report.dayCount', { count: latestBlock.acuteMedicationDayCount }),
          }),
    medicationNotices: describeMedicationUse(medicationUse, t),
    blocks: blocks.map((block) => ({
      startDate: block.startDate,
      endDate: block.endDate,
      label: t('common.dateRange', formatDates(block, 'monthDay')),
      stackedLabel: t('doctorSummary.stackedDateRange', formatDates(block, 'monthDay')),
    })),
    sections: createTableSections(summary, t),
    tableNotes: listTableNotes(total, t),
    daysByDate: new Map(total.loggedDays.map((day) => [day.date, day])),
    countsLines: listCountsLines(counts, t),
    countsNote: [...describeCounts(counts, t).notes, definition].join(t('doctorSummary.sentenceSeparator')),
    medicalNotice: t('vocabulary.medicalNotice'),
  };
}

function listTableNotes(total: RangeSummary, t: TFunction): string[] {
  const medicines = MEDICATION_GROUPS.flatMap((group) =>
    total.medication[group].medicines.slice(MAX_MEDICINE_ROWS_PER_GROUP),
  ).map(({ value, dayCount }) => t('doctorSummary.frequency', { name: value, dayCount }));
  // A warning symptom matters to a doctor even if it was logged once.
  const symptoms = total.symptoms
    .filter(({ value }, rank) => rank < MAX_FREQUENT_SYMPTOMS || WARNING_SYMPTOMS.some((symptom) => symptom === value))
    .map(({ value, dayCount }) => t('doctorSummary.frequency', { name: t(`vocabulary.symptoms.${value}`), dayCount }));
  const createNote = (key: 'moreMedicines' | 'symptoms', items: string[]): string[] =>
    items.length === 0 ? [] : [t(`doctorSummary.${key}`, { list: items.join(t('common.listSeparator')) })];
  return [
    ...createNote('moreMedicines', medicines),
    ...createNote('symptoms', symptoms),
    t('doctorSummary.actualDates'),
  ];
}

function listCountsLines(counts: Counts, t: TFunction): string[] {
  const { result, dropDays, otherDays } = counts.comparison;
  if (result === null) return [describeCounts(counts, t).headline];
  const pValue = formatPValue(result.pValue).replaceAll(' ', '\u00A0');
  return [
    t('doctorSummary.countsLine', {
      dropDays: t('report.counts.unwellOn', { ...dropDays }),
      otherDays: t('report.counts.unwellOn', { ...otherDays }),
    }),
    t(`doctorSummary.verdict.${result.verdict}`, { test: t('doctorSummary.test', { pValue }) }),
  ];
}
