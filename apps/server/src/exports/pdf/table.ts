import { sum } from 'd3-array';
import type { PageWriter } from './page-writer';
import { COLORS, getLineHeight, TEXT_STYLES } from './styles';
import type { Line, TextStyle } from './typesetter';

const CELL_PADDING = 4;
/** A taller row continues on the next page instead of moving there. */
const MAX_UNSPLIT_LINE_COUNT = 8;
/** Enough for a two-line header and the part of a row that is never split. */
export const MIN_TABLE_HEIGHT = 140;

interface Column {
  title: string;
  /** Relative to the other columns. */
  width: number;
  isNumeric?: boolean;
}

export type Cell = string | { text: string; style: TextStyle };

interface RowLayout {
  cells: { lines: Line[]; style: TextStyle }[];
  lineCount: number;
  lineHeight: number;
}

/** Repeats the header on every page. A table whose column titles are all empty has no header. */
export function writeTable(writer: PageWriter, columns: Column[], rows: Cell[][]): void {
  const scale = writer.width / sum(columns, ({ width }) => width);

  function layOutRow(row: Cell[]): RowLayout {
    const cells = row.map((cell, columnIndex) => {
      const { text, style } = typeof cell === 'string' ? { text: cell, style: TEXT_STYLES.cell } : cell;
      const maxWidth = columns[columnIndex]!.width * scale - 2 * CELL_PADDING;
      return { lines: writer.typesetter.wrapText(text, style, maxWidth), style };
    });
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
    return { cells, lineCount, lineHeight: Math.max(...cells.map(({ style }) => getLineHeight(style))) };
  }

  function writeLines({ cells, lineHeight }: RowLayout, startIndex: number, endIndex: number): void {
    let cellX = writer.left;
    for (const [columnIndex, { lines, style }] of cells.entries()) {
      const { width, isNumeric } = columns[columnIndex]!;
      for (const [lineIndex, line] of lines.slice(startIndex, endIndex).entries()) {
        const indent = isNumeric ? width * scale - CELL_PADDING - line.widthEm * style.size : CELL_PADDING;
        const baselineY = writer.y + CELL_PADDING + lineIndex * lineHeight + style.size;
        writer.drawLine(line, style, cellX + indent, baselineY);
      }
      cellX += width * scale;
    }
    writer.y += (endIndex - startIndex) * lineHeight + 2 * CELL_PADDING;
  }

  const header = layOutRow(columns.map(({ title }) => ({ text: title, style: TEXT_STYLES.strongCell })));
  function writeHeader(): void {
    if (header.lineCount === 0) return;
    const height = header.lineCount * header.lineHeight + 2 * CELL_PADDING;
    writer.document.fillColor(COLORS.headerFill).rect(writer.left, writer.y, writer.width, height).fill();
    writeLines(header, 0, header.lineCount);
  }

  writeHeader();
  for (const row of rows) {
    const layout = layOutRow(row);
    const countFittingLines = (): number => Math.floor((writer.remainingHeight - 2 * CELL_PADDING) / layout.lineHeight);
    let startIndex = 0;
    while (startIndex < layout.lineCount) {
      if (countFittingLines() < Math.min(layout.lineCount - startIndex, MAX_UNSPLIT_LINE_COUNT)) {
        writer.addPage();
        writeHeader();
      }
      const endIndex = Math.min(layout.lineCount, startIndex + countFittingLines());
      writeLines(layout, startIndex, endIndex);
      startIndex = endIndex;
    }
    writer.drawHorizontalRule(writer.y);
  }
  writer.y += CELL_PADDING;
}
