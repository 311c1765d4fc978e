import type { PdfRequest } from '@pressure-log/core/exports';
import { getChartRange } from '@pressure-log/core/outlook';
import { convertPressure, type PressureUnit } from '@pressure-log/core/pressure';
import type { Language } from '@pressure-log/core/settings';
import { toEpochDay, type LocalDate } from '@pressure-log/core/time';
import { extent, ticks } from 'd3-array';
import { listChartPanels, type ChartPanel } from './chart-panels';
import { PDF_MESSAGES } from './messages';
import type { PageWriter } from './page-writer';
import { COLORS, TEXT_STYLES } from './styles';

const PLOT_HEIGHT = 115;
const PANEL_HEIGHT = PLOT_HEIGHT + 36;
const LEGEND_HEIGHT = 18;
const AXIS_WIDTH = 30;
const AXIS_HEIGHT = 20;
const MAX_DAYS_WITH_DAY_TICKS = 93;
const MAX_DAY_TICK_COUNT = 10;

function findPressureRange({ lineSegments, markers }: ChartPanel, unit: PressureUnit): [number, number] {
  const [minTenths = 0, maxTenths = 0] = extent([...lineSegments.flat(), ...markers], ({ tenths }) => tenths);
  const range = getChartRange({ minTenths, maxTenths });
  return [convertPressure(range.minTenths, unit), convertPressure(range.maxTenths, unit)];
}

function listDateTicks(dates: LocalDate[], language: Language): { date: LocalDate; label: string }[] {
  const hasDayTicks = dates.length <= MAX_DAYS_WITH_DAY_TICKS;
  const day = hasDayTicks ? 'numeric' : undefined;
  const dateFormat = new Intl.DateTimeFormat(language, { month: 'short', day, timeZone: 'UTC' });
  const stepDays = Math.ceil(dates.length / MAX_DAY_TICK_COUNT);
  return dates
    .filter((date, index) => (hasDayTicks ? index % stepDays === 0 : date.endsWith('-01')))
    .map((date) => ({ date, label: dateFormat.format(Date.parse(date)) }));
}

function drawMarker(
  document: PDFKit.PDFDocument,
  { x, y, radius, isUnwell }: { x: number; y: number; radius: number; isUnwell: boolean },
): void {
  if (isUnwell) {
    const size = radius * 1.4;
    document.fillColor(COLORS.unwell);
    document.polygon([x - size, y - size], [x + size, y - size], [x, y + size]).fill();
  } else {
    document.fillColor(COLORS.paper).strokeColor(COLORS.secondaryText);
    document.lineWidth(radius / 3);
    document.circle(x, y, radius).fillAndStroke();
  }
}

function writePanel(writer: PageWriter, panel: ChartPanel, { unit, language }: PdfRequest): void {
  const { document } = writer;
  writer.reserveHeight(PANEL_HEIGHT);
  writer.writeParagraph(panel.year, TEXT_STYLES.strongCell);
  const left = writer.left + AXIS_WIDTH;
  const bottom = writer.y + PLOT_HEIGHT;
  const dayWidth = (writer.width - AXIS_WIDTH) / panel.dates.length;
  const startDay = toEpochDay(panel.dates[0]!);
  const [minPressure, maxPressure] = findPressureRange(panel, unit);
  const getX = (localDay: number): number => left + (localDay - startDay) * dayWidth;
  const getY = (pressure: number): number =>
    bottom - (PLOT_HEIGHT * (pressure - minPressure)) / (maxPressure - minPressure);
  const isDense = panel.dates.length > MAX_DAYS_WITH_DAY_TICKS;

  document.fillColor(COLORS.dropDayFill);
  for (const date of panel.dropDates) document.rect(getX(toEpochDay(date)), writer.y, dayWidth, PLOT_HEIGHT).fill();
  for (const pressure of ticks(minPressure, maxPressure, 4)) {
    const label = pressure.toFixed(unit === 'inHg' ? 1 : 0);
    writer.drawHorizontalRule(getY(pressure), left);
    writer.drawLabel(label, TEXT_STYLES.caption, { x: left - 5, baselineY: getY(pressure) + 3, align: 'right' });
  }
  document.lineWidth(0.5).strokeColor(COLORS.secondaryText);
  document
    .moveTo(left, bottom)
    .lineTo(writer.left + writer.width, bottom)
    .stroke();
  for (const { date, label } of listDateTicks(panel.dates, language)) {
    const x = getX(toEpochDay(date));
    document
      .moveTo(x, bottom + 3)
      .lineTo(x, bottom)
      .stroke();
    writer.drawLabel(label, TEXT_STYLES.caption, { x, baselineY: bottom + 13, align: 'center' });
  }

  document
    .lineWidth(isDense ? 0.4 : 1)
    .lineJoin('round')
    .strokeColor(COLORS.accent);
  for (const segment of panel.lineSegments) {
    for (const [index, { localDay, tenths }] of segment.entries()) {
      document[index === 0 ? 'moveTo' : 'lineTo'](getX(localDay), getY(convertPressure(tenths, unit)));
    }
    document.stroke();
  }
  const markers = panel.markers.toSorted((first, second) => Number(first.isUnwell) - Number(second.isUnwell));
  for (const { localDay, tenths, isUnwell } of markers) {
    const y = tenths === null ? bottom : getY(convertPressure(tenths, unit));
    drawMarker(document, { x: getX(localDay), y, radius: isDense ? 1.1 : 2.2, isUnwell });
  }
  writer.y = bottom + AXIS_HEIGHT;
}

function writeLegend(writer: PageWriter, language: Language): void {
  const { document } = writer;
  const { legend } = PDF_MESSAGES[language];
  const y = writer.y + 6;
  const symbols: [string, (x: number) => void][] = [
    [
      legend.line,
      (x) =>
        document
          .fillColor(COLORS.accent)
          .rect(x, y - 0.5, 10, 1)
          .fill(),
    ],
    [legend.unwell, (x) => drawMarker(document, { x: x + 5, y, radius: 2.2, isUnwell: true })],
    [legend.other, (x) => drawMarker(document, { x: x + 5, y, radius: 2.2, isUnwell: false })],
    [
      legend.dropDay,
      (x) =>
        document
          .fillColor(COLORS.dropDayFill)
          .rect(x, y - 5, 10, 10)
          .fill(),
    ],
  ];
  let x = writer.left;
  for (const [label, drawSymbol] of symbols) {
    drawSymbol(x);
    x += 28 + writer.drawLabel(label, TEXT_STYLES.caption, { x: x + 14, baselineY: y + 3 });
  }
  writer.y += LEGEND_HEIGHT;
}

export function writeChartSection(writer: PageWriter, request: PdfRequest): void {
  const messages = PDF_MESSAGES[request.language];
  const panels = listChartPanels(request);
  writer.writeHeading(messages.formatChartTitle(request.unit), LEGEND_HEIGHT + (panels.length > 0 ? PANEL_HEIGHT : 0));
  if (panels.length === 0) {
    writer.writeParagraph(messages.noPressure, TEXT_STYLES.body);
    return;
  }
  writeLegend(writer, request.language);
  for (const panel of panels) writePanel(writer, panel, request);
  if (panels.some(({ markers }) => markers.some(({ tenths }) => tenths === null))) {
    writer.writeParagraph(messages.markerCaption, TEXT_STYLES.caption);
  }
}
