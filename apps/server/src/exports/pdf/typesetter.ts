/** Font fallback and line breaking across fonts. PDFKit wraps text in a single font only. */
import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import { REPLACEMENT_CHARACTER, selectFont, type FontWeight } from './fonts';

const MAX_CACHED_WORD_COUNT = 50_000;
/** Bounds the input of `Intl.Segmenter`, whose time is quadratic in the length of its string. */
const WORD_CHUNK = /.{1,200}/gu;

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
}

/** Text in one font. Its width is that at font size 1. */
interface Run {
  text: string;
  fontPath: string;
  widthEm: number;
}

export interface Line {
  runs: Run[];
  widthEm: number;
}

const graphemeSegmenter = new Intl.Segmenter();

function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function splitParagraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/[\p{Cc} ]+/gu, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function appendRun(runs: Run[], run: Run): void {
  const lastRun = runs.at(-1);
  if (lastRun?.fontPath === run.fontPath) {
    lastRun.text += run.text;
    lastRun.widthEm += run.widthEm;
  } else {
    runs.push({ ...run });
  }
}

export class Typesetter {
  hasReplacedCharacters = false;
  private readonly wordCache = new LRUCache<string, Line>({ max: MAX_CACHED_WORD_COUNT });

  constructor(private readonly document: PDFKit.PDFDocument) {}

  /** Omits blank lines. A word that is wider than `maxWidth` is broken between grapheme clusters. */
  wrapText(text: string, { size, weight }: TextStyle, maxWidth: number): Line[] {
    const maxWidthEm = maxWidth / size;
    const lines: Line[] = [];
    for (const paragraph of splitParagraphs(text)) {
      let line: Line | undefined;
      const words = [...new LineBreaker(paragraph)].flatMap(({ substring }) => substring.match(WORD_CHUNK) ?? []);
      for (const word of words) {
        const pieces = this.measureWord(word, weight).widthEm > maxWidthEm ? splitGraphemes(word) : [word];
        for (const piece of pieces) {
          const { runs, widthEm } = this.measureWord(piece, weight);
          if (line === undefined || line.widthEm + widthEm > maxWidthEm) {
            line = { runs: [], widthEm: 0 };
            lines.push(line);
          }
          for (const run of runs) appendRun(line.runs, run);
          line.widthEm += widthEm;
        }
      }
    }
    return lines;
  }

  drawLine({ runs }: Line, { size, color }: TextStyle, x: number, baselineY: number): void {
    this.document.fillColor(color);
    let runX = x;
    for (const { text, fontPath, widthEm } of runs) {
      this.document.font(fontPath, size).text(text, runX, baselineY, { lineBreak: false, baseline: 'alphabetic' });
      runX += widthEm * size;
    }
  }

  private measureWord(word: string, weight: FontWeight): Line {
    const cacheKey = `${weight}:${word}`;
    const cached = this.wordCache.get(cacheKey);
    if (cached !== undefined) return cached;
    const line: Line = { runs: [], widthEm: 0 };
    for (const grapheme of splitGraphemes(word)) appendRun(line.runs, { ...selectFont(grapheme, weight), widthEm: 0 });
    for (const run of line.runs) {
      run.widthEm = this.document.font(run.fontPath, 1).widthOfString(run.text);
      line.widthEm += run.widthEm;
      this.hasReplacedCharacters ||= run.text.includes(REPLACEMENT_CHARACTER);
    }
    this.wordCache.set(cacheKey, line);
    return line;
  }
}
