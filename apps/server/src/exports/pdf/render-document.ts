import { buffer } from 'node:stream/consumers';
import type { PdfRequest } from '@pressure-log/core/exports';
import { VOCABULARY } from '@pressure-log/core/vocabulary';
import PdfDocument from 'pdfkit';
import { writeChartSection } from './chart-section';
import { writeCountsSection } from './counts-section';
import { writeEntriesSection } from './entries-section';
import { PDF_MESSAGES } from './messages';
import { PageWriter } from './page-writer';
import { TEXT_STYLES } from './styles';
import { writeMonthsSection, writeSummarySection } from './summary-section';

export function renderDocument(request: PdfRequest): Promise<Buffer> {
  const { period, language, paperSize, entries } = request;
  const messages = PDF_MESSAGES[language];
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  const periodText = [period.startDate, period.endDate].map((date) => dateFormat.format(Date.parse(date))).join(' – ');
  const documentName = `${messages.appName} · ${periodText}`;
  const document = new PdfDocument({
    size: paperSize,
    bufferPages: true,
    lang: language,
    info: { Title: documentName },
  });
  const writer = new PageWriter(document);

  writer.writeParagraph(messages.title, TEXT_STYLES.title);
  writer.writeParagraph(periodText, TEXT_STYLES.subtitle);
  writer.writeParagraph(VOCABULARY[language].medicalNotice, TEXT_STYLES.caption);
  if (entries.length === 0) {
    writer.writeHeading(messages.summary, 0);
    writer.writeParagraph(messages.noEntries, TEXT_STYLES.body);
    writeChartSection(writer, request);
  } else {
    writeSummarySection(writer, request);
    writeCountsSection(writer, request);
    writeChartSection(writer, request);
    writeMonthsSection(writer, request);
    writeEntriesSection(writer, request);
  }
  writer.drawFooters(documentName, messages.formatPageNumber);
  document.end();
  return buffer(document);
}
