import type { SummaryContent } from '../summary-content';
import type { TableRow } from '../summary-table';
import { CONTENT_WIDTH, type PagePainter, type TextOptions } from './page-painter';

const LABEL_WIDTH = 420;
const COLUMN_WIDTH = (CONTENT_WIDTH - LABEL_WIDTH) / 3;
const ROW_PADDING = 3;
const MEDICINE_INDENT = 24;
const LIMIT_BOX = { width: 72, height: 30 };

function getColumnOptions(index: number): TextOptions {
  return { x: LABEL_WIDTH + index * COLUMN_WIDTH, width: COLUMN_WIDTH, align: 'Center' };
}

export function drawTable(page: PagePainter, { labels, blocks, sections }: SummaryContent): void {
  for (const [index, { label }] of blocks.entries()) {
    page.drawText(label, { ...getColumnOptions(index), y: page.cursorY + 4, fontSize: 19, isBold: true });
  }
  for (const { title, rows } of sections) {
    page.appendText(title ?? labels.daysPerBlock, { isBold: true, color: 'accent', marginTop: title ? 10 : 0 });
    page.cursorY += ROW_PADDING;
    for (const row of rows) drawRow(page, row);
  }
}

function drawRow(page: PagePainter, { label, dayCounts, limitDays = Infinity, isMedicine }: TableRow): void {
  const textOptions: TextOptions = isMedicine ? { fontSize: 19, color: 'secondaryText' } : {};
  if (!isMedicine) {
    page.drawRule('separator');
    page.cursorY += ROW_PADDING;
  }
  for (const [index, dayCount] of dayCounts.entries()) {
    if (dayCount >= limitDays) {
      const x = LABEL_WIDTH + (index + 0.5) * COLUMN_WIDTH - LIMIT_BOX.width / 2;
      page.drawBox(
        { x, y: page.cursorY + 1, ...LIMIT_BOX },
        { fillColor: 'cautionFill', borderColor: 'caution', cornerRadius: LIMIT_BOX.height / 2 },
      );
    }
    page.drawText(String(dayCount), { ...textOptions, ...getColumnOptions(index), isBold: !isMedicine });
  }
  const x = isMedicine ? MEDICINE_INDENT : 0;
  page.appendText(label, { ...textOptions, x, width: LABEL_WIDTH - x, maxLines: 2 });
  page.cursorY += ROW_PADDING;
}
