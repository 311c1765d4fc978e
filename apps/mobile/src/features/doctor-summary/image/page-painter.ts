import {
  FontWeight,
  PaintStyle,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkRect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { LIGHT_THEME, type ColorName } from '../../../ui';
import { FONT_FAMILIES } from './fonts';

/** In pixels of an A4 page at 150 dpi. */
export const CONTENT_WIDTH = 1080;
const BODY_FONT_SIZE = 22;
const LINE_HEIGHT_MULTIPLIER = 1.4;

export interface TextOptions {
  x?: number;
  /** Defaults to the cursor. */
  y?: number;
  /** Defaults to the distance from `x` to the right margin. */
  width?: number;
  fontSize?: number;
  isBold?: boolean;
  color?: ColorName;
  align?: 'Left' | 'Center' | 'Right';
  /** Longer text ends in an ellipsis. */
  maxLines?: number;
}

export interface BoxOptions {
  fillColor?: ColorName;
  borderColor?: ColorName;
  cornerRadius?: number;
}

/** Draws in the light theme, from the top left corner of the content area. */
export class PagePainter {
  /** The top of the next block of content. */
  cursorY = 0;

  constructor(
    private readonly canvas: SkCanvas,
    private readonly fontProvider: SkTypefaceFontProvider,
  ) {}

  /** Wraps `text` to `width`, and returns the size that it took. */
  drawText(text: string, options: TextOptions = {}): { width: number; height: number } {
    const { x = 0, y = this.cursorY, width = CONTENT_WIDTH - x, align = 'Left', maxLines } = options;
    const builder = Skia.ParagraphBuilder.Make(
      { textAlign: TextAlign[align], ...(maxLines !== undefined && { maxLines, ellipsis: '…' }) },
      this.fontProvider,
    );
    const paragraph = builder
      .pushStyle({
        fontFamilies: FONT_FAMILIES,
        fontSize: options.fontSize ?? BODY_FONT_SIZE,
        fontStyle: { weight: options.isBold ? FontWeight.Bold : FontWeight.Normal },
        heightMultiplier: LINE_HEIGHT_MULTIPLIER,
        color: Skia.Color(LIGHT_THEME.colors[options.color ?? 'text']),
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    paragraph.paint(this.canvas, x, y);
    const size = { width: paragraph.getLongestLine(), height: paragraph.getHeight() };
    paragraph.dispose();
    return size;
  }

  /** Draws `text` at the cursor, and moves the cursor below it. */
  appendText(text: string, { marginTop = 0, ...options }: TextOptions & { marginTop?: number } = {}): void {
    this.cursorY += marginTop;
    this.cursorY += this.drawText(text, options).height;
  }

  drawBox({ x, y, width, height }: SkRect, { fillColor, borderColor, cornerRadius = 0 }: BoxOptions): void {
    const box = Skia.RRectXY(Skia.XYWHRect(x, y, width, height), cornerRadius, cornerRadius);
    const paint = Skia.Paint();
    paint.setStrokeWidth(2);
    const drawLayer = (color: ColorName, style: PaintStyle): void => {
      paint.setColor(Skia.Color(LIGHT_THEME.colors[color]));
      paint.setStyle(style);
      this.canvas.drawRRect(box, paint);
    };
    if (fillColor) drawLayer(fillColor, PaintStyle.Fill);
    if (borderColor) drawLayer(borderColor, PaintStyle.Stroke);
    paint.dispose();
  }

  /** Draws a horizontal line at the cursor, from `x` to the right margin. */
  drawRule(color: ColorName, x = 0): void {
    this.drawBox({ x, y: this.cursorY, width: CONTENT_WIDTH - x, height: 1 }, { fillColor: color });
  }
}
