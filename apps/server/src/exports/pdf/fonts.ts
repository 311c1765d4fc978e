import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'bold';

interface FontFile {
  path: string;
  font: Font;
}

const require = createRequire(import.meta.url);

export const REPLACEMENT_CHARACTER = '\uFFFD';
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\uFE0F/u;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

function openFontFile(path: string): FontFile {
  return { path, font: createFont(readFileSync(path)) as Font };
}

const emojiFont = openFontFile(require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'));
const textFonts: Record<FontWeight, [FontFile, FontFile]> = {
  regular: [
    openFontFile(require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf')),
    openFontFile(require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf')),
  ],
  bold: [
    openFontFile(require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf')),
    openFontFile(require.resolve('@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf')),
  ],
};

/** Returns the first font that covers the grapheme cluster. One that no font covers becomes U+FFFD. */
export function selectFont(grapheme: string, weight: FontWeight): { text: string; fontPath: string } {
  const visibleText = grapheme.replace(INVISIBLE_CHARACTERS, '');
  const codePoints = Array.from(visibleText, (character) => character.codePointAt(0)!);
  const fonts = textFonts[weight];
  const candidates = EMOJI_PRESENTATION.test(grapheme) ? [emojiFont, ...fonts] : [...fonts, emojiFont];
  const match = candidates.find(({ font }) => codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint)));
  if (match === undefined) return { text: REPLACEMENT_CHARACTER, fontPath: fonts[0].path };
  // Only the emoji font needs joiners and variation selectors, for its ligatures.
  return { text: match === emojiFont ? grapheme : visibleText, fontPath: match.path };
}
