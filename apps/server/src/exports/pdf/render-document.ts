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

const NAME_FIELD_WIDTH = 170;

function formatPeriod({ period, language }: PdfRequest): string {
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' });
  return [period.startDate, period.endDate].map((date) => dateFormat.format(Date.parse(date))).join(' – ');
}

/** The app knows no name, so the document has a blank for it. */
function drawNameField(writer: PageWriter, label: string): void {
  const startX = writer.left + writer.width - NAME_FIELD_WIDTH;
  const baselineY = writer.y + TEXT_STYLES.subtitle.size;
  writer.drawLabel(label, TEXT_STYLES.caption, { x: startX, baselineY });
  writer.drawHorizontalRule(baselineY + 3, startX);
}

/** Returns the page count. */
function writeSections(writer: PageWriter, request: PdfRequest): number {
  const messages = PDF_MESSAGES[request.language];
  writer.writeParagraph(messages.title, TEXT_STYLES.title);
  drawNameField(writer, messages.patientName);
  writer.writeParagraph(formatPeriod(request), TEXT_STYLES.subtitle);
  writer.writeParagraph(VOCABULARY[request.language].medicalNotice, TEXT_STYLES.caption);
  if (request.entries.length === 0) {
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
  return writer.pageCount;
}

export function renderDocument(request: PdfRequest): Promise<Buffer> {
  const messages = PDF_MESSAGES[request.language];
  const title = `${messages.appName} · ${formatPeriod(request)}`;
  const options = { size: request.paperSize, lang: request.language, info: { Title: title } };
  // The footers need the page count. A first pass finds it, because buffering 3,000 pages would take about 1 GB.
  const pageCount = writeSections(new PageWriter(new PdfDocument(options), null), request);
  const formatPageNumber = (pageNumber: number): string => messages.formatPageNumber(pageNumber, pageCount);
  const document = new PdfDocument(options);
  writeSections(new PageWriter(document, { text: title, formatPageNumber }), request);
  document.end();
  return buffer(document);
}
