import { DAYS_PER_WEEK, getDayOfMonth, listCalendarWeeks } from '@pressure-log/core/summary';
import { isDateInRange, type LocalDate } from '@pressure-log/core/time';
import type { SkPoint } from '@shopify/react-native-skia';
import type { Formatter } from '../../../i18n/formatter';
import type { ColorName } from '../../../ui';
import type { SummaryContent } from '../summary-content';
import { CONTENT_WIDTH, type BoxOptions, type PagePainter } from './page-painter';

const CELL = { width: 44, height: 42 };
const CELL_GAP = 4;
const BLOCK_WIDTH = DAYS_PER_WEEK * (CELL.width + CELL_GAP) - CELL_GAP;
const LABEL_HEIGHT = 28;

type MarkName = keyof SummaryContent['marks'];

/** The marks differ in shape or lightness, so that they survive a black-and-white print. */
const MARKS: Record<MarkName, BoxOptions & { width: number; height: number }> = {
  unwell: { width: 20, height: 20, cornerRadius: 6, fillColor: 'secondaryText' },
  logged: { width: 20, height: 20, cornerRadius: 6, fillColor: 'fill' },
  headache: { width: 10, height: 10, cornerRadius: 5, fillColor: 'text' },
  medication: { width: 16, height: 8, cornerRadius: 4, borderColor: 'text' },
};

/** @param position The middle of the left edge of the mark. */
function drawMark(page: PagePainter, name: MarkName, position: SkPoint, color?: ColorName): void {
  const { width, height, cornerRadius, fillColor, borderColor } = MARKS[name];
  page.drawBox(
    { x: position.x, y: position.y - height / 2, width, height },
    { cornerRadius, fillColor: fillColor && (color ?? fillColor), borderColor: borderColor && (color ?? borderColor) },
  );
}

function drawLegend(page: PagePainter, { labels, marks }: SummaryContent): void {
  const title = page.drawText(labels.calendar, { isBold: true, color: 'accent' });
  let x = title.width + 40;
  for (const name of Object.keys(MARKS) as MarkName[]) {
    drawMark(page, name, { x, y: page.cursorY + title.height / 2 + 1 });
    x += MARKS[name].width + 8;
    x += page.drawText(marks[name], { x, y: page.cursorY + 4, fontSize: 18, color: 'secondaryText' }).width + 28;
  }
  page.cursorY += title.height + 10;
}

export function drawCalendar(page: PagePainter, content: SummaryContent, formatter: Formatter): void {
  function drawDay(date: LocalDate, { x, y }: SkPoint): void {
    const day = content.daysByDate.get(date);
    if (day) page.drawBox({ x, y, ...CELL }, MARKS[day.isUnwell ? 'unwell' : 'logged']);
    const color = day?.isUnwell ? 'surface' : 'text';
    page.drawText(String(getDayOfMonth(date)), {
      x,
      y: y + 2,
      width: CELL.width,
      align: 'Center',
      fontSize: 17,
      isBold: day?.isUnwell,
      color,
    });
    if (day?.hasHeadache) drawMark(page, 'headache', { x: x + 6, y: y + 32 }, color);
    if (day?.hasAcuteMedication) drawMark(page, 'medication', { x: x + 21, y: y + 32 }, color);
  }

  drawLegend(page, content);
  const top = page.cursorY;
  for (const [blockIndex, block] of content.blocks.entries()) {
    const left = (blockIndex * (CONTENT_WIDTH - BLOCK_WIDTH)) / (content.blocks.length - 1);
    page.drawText(block.label, { x: left, y: top, width: BLOCK_WIDTH, fontSize: 19, isBold: true });
    for (const [weekIndex, week] of listCalendarWeeks(block, formatter.firstDayOfWeek).entries()) {
      const y = top + 2 * LABEL_HEIGHT + weekIndex * (CELL.height + CELL_GAP);
      for (const [dayIndex, date] of week.entries()) {
        const x = left + dayIndex * (CELL.width + CELL_GAP);
        if (weekIndex === 0) drawWeekday(page, formatter.formatDate(date, 'weekday'), { x, y: y - LABEL_HEIGHT + 3 });
        if (isDateInRange(date, block)) drawDay(date, { x, y });
      }
      page.cursorY = Math.max(page.cursorY, y + CELL.height);
    }
  }
}

function drawWeekday(page: PagePainter, weekday: string, position: SkPoint): void {
  page.drawText(weekday, { ...position, width: CELL.width, align: 'Center', fontSize: 15, color: 'secondaryText' });
}
