import japaneseFontSource from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import regularFontSource from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import boldFontSource from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import { loadData, Skia, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

const LATIN_FAMILY = 'Noto Sans';
const JAPANESE_FAMILY = 'Noto Sans JP';
const MISSING_GLYPH_ID = 0;

export const FONT_FAMILIES = [LATIN_FAMILY, JAPANESE_FAMILY];

const typefacesBySource = new Map<string, SkTypeface>();

async function loadTypeface(source: string): Promise<SkTypeface> {
  const typeface =
    typefacesBySource.get(source) ?? (await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)));
  if (typeface === null) throw new Error(`Font asset ${source} could not be decoded`);
  typefacesBySource.set(source, typeface);
  return typeface;
}

/** Loads the Japanese font (5.7 MB) only if `text` needs it. Skia synthesizes its bold weight. */
export async function loadFontProvider(text: string): Promise<SkTypefaceFontProvider> {
  const [regular, bold] = await Promise.all([loadTypeface(regularFontSource), loadTypeface(boldFontSource)]);
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(regular, LATIN_FAMILY);
  provider.registerFont(bold, LATIN_FAMILY);
  if (regular.getGlyphIDs(text).includes(MISSING_GLYPH_ID)) {
    provider.registerFont(await loadTypeface(japaneseFontSource), JAPANESE_FAMILY);
  }
  return provider;
}
