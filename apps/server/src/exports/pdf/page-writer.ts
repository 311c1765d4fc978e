import { HttpError } from '../../http/errors';
import { COLORS, getLineHeight, TEXT_STYLES } from './styles';
import { Typesetter, type Line, type TextStyle } from './typesetter';

const MARGIN = 42;
const FOOTER_HEIGHT = 16;
const MAX_PAGE_COUNT = 3000;
const SECTION_SPACING = 16;
const PARAGRAPH_SPACING = 4;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface LabelPosition {
  x: number;
  baselineY: number;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
}

interface Footer {
  text: string;
  formatPageNumber: (pageNumber: number) => string;
}

/** A cursor that moves down the pages of a document. All lengths are in points. */
export class PageWriter {
  readonly typesetter: Typesetter;
  readonly left: number = MARGIN;
  readonly width: number;
  y = MARGIN;
  pageCount = 1;

  /** @param footer Null for a pass that only counts pages, and therefore draws no text. */
  constructor(
    readonly document: PDFKit.PDFDocument,
    private readonly footer: Footer | null,
  ) {
    this.typesetter = new Typesetter(document);
    this.width = document.page.width - 2 * MARGIN;
    this.drawFooter();
  }

  get remainingHeight(): number {
    return this.document.page.height - MARGIN - FOOTER_HEIGHT - this.y;
  }

  addPage(): void {
    if (this.pageCount >= MAX_PAGE_COUNT) {
      throw new HttpError(413, 'too_many_pages', `The document would exceed ${MAX_PAGE_COUNT} pages`);
    }
    this.document.addPage();
    this.y = MARGIN;
    this.pageCount++;
    this.drawFooter();
  }

  reserveHeight(height: number): void {
    if (height > this.remainingHeight) this.addPage();
  }

  writeParagraph(text: string, style: TextStyle): void {
    for (const line of this.typesetter.wrapText(text, style, this.width)) {
      this.reserveHeight(getLineHeight(style));
      this.drawLine(line, style, this.left, this.y + style.size);
      this.y += getLineHeight(style);
    }
    this.y += PARAGRAPH_SPACING;
  }

  /** Starts a new page unless `contentHeight` fits below the heading. */
  writeHeading(text: string, contentHeight: number): void {
    this.y += SECTION_SPACING;
    this.reserveHeight(getLineHeight(TEXT_STYLES.heading) + PARAGRAPH_SPACING + contentHeight);
    this.writeParagraph(text, TEXT_STYLES.heading);
  }

  /** Draws one line without moving the cursor, and returns its width. */
  drawLabel(text: string, style: TextStyle, { x, baselineY, align = 'left' }: LabelPosition): number {
    const [line] = this.typesetter.wrapText(text, style, Infinity);
    if (line === undefined) return 0;
    const width = line.widthEm * style.size;
    this.drawLine(line, style, x - width * ALIGNMENT_FRACTIONS[align], baselineY);
    return width;
  }

  drawHorizontalRule(y: number, startX = this.left): void {
    const endX = this.left + this.width;
    this.document.lineWidth(0.5).strokeColor(COLORS.separator).moveTo(startX, y).lineTo(endX, y).stroke();
  }

  drawLine(line: Line, style: TextStyle, x: number, baselineY: number): void {
    if (this.footer !== null) this.typesetter.drawLine(line, style, x, baselineY);
  }

  private drawFooter(): void {
    if (this.footer === null) return;
    const baselineY = this.document.page.height - MARGIN + FOOTER_HEIGHT / 2;
    const pageNumber = this.footer.formatPageNumber(this.pageCount);
    this.drawLabel(this.footer.text, TEXT_STYLES.caption, { x: this.left, baselineY });
    this.drawLabel(pageNumber, TEXT_STYLES.caption, { x: this.left + this.width, baselineY, align: 'right' });
  }
}
