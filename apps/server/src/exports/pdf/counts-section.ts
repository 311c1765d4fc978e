import { formatPValue, toPercent } from '@pressure-log/core/counts';
import type { PdfRequest } from '@pressure-log/core/exports';
import { DROP_DAY_THRESHOLD_TENTHS, formatPressure } from '@pressure-log/core/pressure';
import { PDF_MESSAGES } from './messages';
import type { PageWriter } from './page-writer';
import { TEXT_STYLES } from './styles';
import { MIN_TABLE_HEIGHT, writeTable } from './table';

export function writeCountsSection(writer: PageWriter, { counts, language, unit }: PdfRequest): void {
  const messages = PDF_MESSAGES[language];
  writer.writeHeading(messages.counts, MIN_TABLE_HEIGHT);
  if (counts === null) {
    writer.writeParagraph(messages.countsUnavailable, TEXT_STYLES.body);
    return;
  }
  const { result, undeterminedDayCount, lapseDayCount } = counts;
  const exclusionCaptions = [
    undeterminedDayCount > 0 ? messages.formatUndetermined(messages.formatDays(undeterminedDayCount)) : '',
    lapseDayCount > 0 ? messages.formatLapses(messages.formatDays(lapseDayCount)) : '',
  ];
  if (result === null) {
    writer.writeParagraph([messages.tooFewDays, ...exclusionCaptions].join('\n'), TEXT_STYLES.body);
    return;
  }

  const titles = ['', messages.days, messages.countedUnwell, messages.share];
  const columns = titles.map((title) => ({ title, width: 1, isNumeric: title !== '' }));
  const rows = (['dropDays', 'otherDays'] as const).map((kind) => {
    const { dayCount, unwellCount } = counts[kind];
    return [messages[kind], String(dayCount), String(unwellCount), `${toPercent(unwellCount, dayCount)}%`];
  });
  const captions = [
    messages.formatMethod(formatPressure(DROP_DAY_THRESHOLD_TENTHS, unit), formatPValue(result.pValue)),
    messages.formatCoverage(`${counts.startDate} – ${counts.endDate}`, counts.loggedDayCount, counts.windowDayCount),
    ...exclusionCaptions,
  ];
  writer.writeParagraph(messages.verdicts[result.verdict], TEXT_STYLES.strongBody);
  writeTable(writer, columns, rows);
  writer.writeParagraph(captions.join('\n'), TEXT_STYLES.caption);
}
