import { getEntryDateTime, IMPACT_LEVELS, WARNING_SYMPTOMS } from '@pressure-log/core/entries';
import type { PdfRequest } from '@pressure-log/core/exports';
import { LIMITED_MEDICATION_GROUPS, MEDICATION_GROUPS, MEDICATION_LIMIT_DAYS } from '@pressure-log/core/medication';
import { summarizeRange, type Frequency } from '@pressure-log/core/summary';
import { listDates, type LocalDate } from '@pressure-log/core/time';
import { VOCABULARY } from '@pressure-log/core/vocabulary';
import { getWarningLevel } from '@pressure-log/core/warning-signs';
import { group, groups } from 'd3-array';
import { PDF_MESSAGES } from './messages';
import type { PageWriter } from './page-writer';
import { TEXT_STYLES } from './styles';
import { MIN_TABLE_HEIGHT, writeTable, type Cell } from './table';

const MAX_WARNING_DATE_COUNT = 6;

/** Names the latest dates with a warning sign. Returns an empty string if there is none. */
function formatWarningDays({ entries, language }: PdfRequest): string {
  const { formatDays, listSeparator } = PDF_MESSAGES[language];
  const warningEntries = entries.filter(({ symptoms }) => getWarningLevel(symptoms) === 'emergency');
  const items = groups(warningEntries.reverse(), (entry) => getEntryDateTime(entry).date).map(([date, dayEntries]) => {
    const symptoms = WARNING_SYMPTOMS.filter((symptom) => dayEntries.some((entry) => entry.symptoms.includes(symptom)));
    return `${date} (${symptoms.map((symptom) => VOCABULARY[language].symptoms[symptom]).join(listSeparator)})`;
  });
  const listedItems = items.length > MAX_WARNING_DATE_COUNT ? [...items.slice(0, MAX_WARNING_DATE_COUNT), '…'] : items;
  return items.length === 0 ? '' : `${formatDays(items.length)}: ${listedItems.join(listSeparator)}`;
}

export function writeSummarySection(writer: PageWriter, request: PdfRequest): void {
  const { entries, period, language } = request;
  const messages = PDF_MESSAGES[language];
  const vocabulary = VOCABULARY[language];
  const summary = summarizeRange(entries, period);
  const totals = [
    { title: messages.days, width: 3, count: summary.dayCount },
    { title: messages.loggedDays, width: 4, count: summary.loggedDayCount },
    { title: messages.unwellDays, width: 4, count: summary.unwellDayCount },
    { title: messages.headacheDays, width: 4, count: summary.headacheDayCount },
    { title: messages.medicationDays, width: 5, count: summary.acuteMedicationDayCount },
  ];

  function formatFrequencies<T>(frequencies: Frequency<T>[], getName: (value: T) => string): string {
    return frequencies
      .filter(({ dayCount }) => dayCount > 0)
      .map(({ value, dayCount }) => `${getName(value)} (${messages.formatDays(dayCount).replace(' ', '\u00A0')})`)
      .join(messages.listSeparator);
  }
  const createRow = (title: string, text: string): Cell[] => [
    { text: title, style: TEXT_STYLES.strongCell },
    text || messages.none,
  ];
  const impacts = IMPACT_LEVELS.map((value) => ({ value, dayCount: summary.impactDayCounts[value] }));
  const impactText = formatFrequencies(impacts, (level) => vocabulary.impactLevels[level]);
  const symptomText = formatFrequencies(summary.symptoms, (symptom) => vocabulary.symptoms[symptom]);
  const tagText = formatFrequencies(summary.tags, (tag) => vocabulary.tags[tag]);
  const warningText = formatWarningDays(request);
  const detailRows = [
    ...(warningText === '' ? [] : [createRow(messages.warningSigns, warningText)]),
    createRow(messages.symptoms, symptomText),
    ...MEDICATION_GROUPS.map((medicationGroup) => {
      const { dayCount, medicines } = summary.medication[medicationGroup];
      const names = formatFrequencies(medicines, String);
      return createRow(
        vocabulary.medicationGroups[medicationGroup],
        names && `${messages.formatDays(dayCount)}: ${names}`,
      );
    }),
    createRow(messages.impact, impactText),
    createRow(messages.tags, tagText),
  ];
  const detailColumns = [1, 4].map((width) => ({ title: '', width }));

  writer.writeHeading(messages.summary, MIN_TABLE_HEIGHT);
  writeTable(writer, totals, [totals.map(({ count }) => ({ text: String(count), style: TEXT_STYLES.figure }))]);
  writeTable(writer, detailColumns, detailRows);
  writer.writeParagraph(messages.summaryCaption, TEXT_STYLES.caption);
}

function getYearMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Writes nothing for a period inside one calendar month. */
export function writeMonthsSection(writer: PageWriter, { entries, days, period, language }: PdfRequest): void {
  const months = groups(listDates(period), getYearMonth);
  if (months.length === 1) return;
  const messages = PDF_MESSAGES[language];
  const entriesByMonth = group(entries, (entry) => getYearMonth(getEntryDateTime(entry).date));
  const determinedDays = days.filter(({ isDropDay }) => isDropDay !== null);
  const daysByMonth = group(determinedDays, ({ date }) => getYearMonth(date));
  const countTitles = [
    messages.days,
    messages.loggedDays,
    messages.unwellDays,
    messages.headacheDays,
    ...LIMITED_MEDICATION_GROUPS.map((medicationGroup) => VOCABULARY[language].medicationGroups[medicationGroup]),
    messages.dropDays,
  ];
  const rows = months.map(([month, dates]) => {
    const summary = summarizeRange(entriesByMonth.get(month) ?? [], { startDate: dates[0]!, endDate: dates.at(-1)! });
    return [
      month,
      ...[summary.dayCount, summary.loggedDayCount, summary.unwellDayCount, summary.headacheDayCount].map(String),
      ...LIMITED_MEDICATION_GROUPS.map((medicationGroup) => {
        const { dayCount } = summary.medication[medicationGroup];
        const isLimitMet = dayCount >= MEDICATION_LIMIT_DAYS[medicationGroup];
        return { text: String(dayCount), style: isLimitMet ? TEXT_STYLES.unwellCell : TEXT_STYLES.cell };
      }),
      String(daysByMonth.get(month)?.filter(({ isDropDay }) => isDropDay).length ?? '–'),
    ];
  });
  const countColumns = countTitles.map((title) => ({ title, width: 1, isNumeric: true }));
  writer.writeHeading(messages.months, MIN_TABLE_HEIGHT);
  writeTable(writer, [{ title: messages.month, width: 0.8 }, ...countColumns], rows);
  writer.writeParagraph(messages.overuseCaption, TEXT_STYLES.caption);
}
