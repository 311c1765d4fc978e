import { Skia } from '@shopify/react-native-skia';
import type { Formatter } from '../../../i18n/formatter';
import type { SummaryContent } from '../summary-content';
import { drawCalendar } from './draw-calendar';
import { drawTable } from './draw-table';
import { loadFontProvider } from './fonts';
import { CONTENT_WIDTH, PagePainter } from './page-painter';

/** A4 at 150 dpi. */
const PAGE = { width: 1240, height: 1754 };
const PAPER_COLOR = 'white';
const VERTICAL_MARGIN = 70;
const SECTION_GAP = 26;
const NAME_LINE_X = 740;
const NOTE_OPTIONS = { fontSize: 18, color: 'secondaryText', marginTop: 4 } as const;

function drawSummary(page: PagePainter, content: SummaryContent, formatter: Formatter): void {
  const { labels } = content;
  page.appendText(labels.pageTitle, { fontSize: 38, isBold: true });
  page.drawText(labels.nameLine, { x: NAME_LINE_X, fontSize: 18, color: 'secondaryText' });
  page.appendText(`${content.period} · ${labels.source}`, { width: NAME_LINE_X, fontSize: 20, color: 'secondaryText' });
  page.drawRule('outline', NAME_LINE_X);

  page.appendText(content.headline, { fontSize: 26, isBold: true, marginTop: SECTION_GAP });
  for (const notice of content.medicationNotices)
    page.appendText(notice, { isBold: true, color: 'caution', marginTop: 4 });

  page.cursorY += SECTION_GAP;
  drawTable(page, content);
  for (const note of content.tableNotes) page.appendText(note, NOTE_OPTIONS);

  page.cursorY += SECTION_GAP;
  drawCalendar(page, content, formatter);

  page.appendText(labels.countsTitle, { isBold: true, color: 'accent', marginTop: SECTION_GAP });
  for (const line of content.countsLines) page.appendText(line);
  page.appendText(content.countsNote, NOTE_OPTIONS);

  page.cursorY += SECTION_GAP;
  page.drawRule('separator');
  page.appendText(content.medicalNotice, { ...NOTE_OPTIONS, marginTop: 10 });
}

/** Returns one A4 page as a base64 PNG. Content that is taller than the page is scaled down, never cut off. */
export async function renderSummaryImage(content: SummaryContent, formatter: Formatter): Promise<string> {
  const fontProvider = await loadFontProvider(JSON.stringify(content));
  const recorder = Skia.PictureRecorder();
  const page = new PagePainter(recorder.beginRecording(), fontProvider);
  drawSummary(page, content, formatter);
  const picture = recorder.finishRecordingAsPicture();

  // A raster surface needs no GPU context, unlike the one that drawAsImage creates.
  const surface = Skia.Surface.Make(PAGE.width, PAGE.height);
  if (surface === null) throw new Error(`Skia could not allocate a ${PAGE.width}×${PAGE.height} surface`);
  const canvas = surface.getCanvas();
  const scale = Math.min(1, (PAGE.height - 2 * VERTICAL_MARGIN) / page.cursorY);
  canvas.clear(Skia.Color(PAPER_COLOR));
  canvas.translate((PAGE.width - CONTENT_WIDTH * scale) / 2, VERTICAL_MARGIN);
  canvas.scale(scale, scale);
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const pngBase64 = image.encodeToBase64();
  for (const resource of [image, surface, picture, recorder]) resource.dispose();
  return pngBase64;
}
