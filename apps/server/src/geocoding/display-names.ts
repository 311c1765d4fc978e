import type { Language } from '@pressure-log/core/settings';
import type { City } from './cities';

const COUNTRY_NAMES: Record<Language, Intl.DisplayNames> = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  ja: new Intl.DisplayNames('ja', { type: 'region' }),
};

/** In the order of the GeoNames region codes 01 to 47. */
export const PREFECTURE_NAMES = `
  愛知県 秋田県 青森県 千葉県 愛媛県 福井県 福岡県 福島県 岐阜県 群馬県 広島県 北海道 兵庫県 茨城県 石川県 岩手県
  香川県 鹿児島県 神奈川県 高知県 熊本県 京都府 三重県 宮城県 宮崎県 長野県 長崎県 奈良県 新潟県 大分県 岡山県 大阪府
  佐賀県 埼玉県 滋賀県 島根県 静岡県 栃木県 徳島県 東京都 鳥取県 富山県 和歌山県 山形県 山口県 山梨県 沖縄県`
  .trim()
  .split(/\s+/);

/** The 94 × 94 characters of JIS X 0208. They tell 横浜 from the Chinese 横滨, since names have no language tag. */
const JAPANESE_CHARACTERS = new Set(
  new TextDecoder('euc-jp').decode(
    Uint8Array.from({ length: 2 * 94 * 94 }, (_, byteIndex) => {
      const characterIndex = byteIndex >> 1;
      return 0xa1 + (byteIndex % 2 === 0 ? Math.floor(characterIndex / 94) : characterIndex % 94);
    }),
  ),
);

const KATAKANA_NAME = /^[\p{Script=Katakana}ー・＝]+$/u;
const KANJI_NAME = /^(?=.*\p{Script=Han})[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]+$/u;
const MUNICIPALITY_NAME = /[市区町村]$/;

/** Prefers a Japanese name that starts with `query`, because a city can have several. */
export function getCityName(city: City, language: Language, query = ''): string {
  if (language === 'en') return city.name;
  const pattern = city.countryCode === 'JP' ? KANJI_NAME : KATAKANA_NAME;
  const names = city.alternateNames
    .split(',')
    .filter((name) => pattern.test(name) && Array.from(name).every((character) => JAPANESE_CHARACTERS.has(character)));
  const matchingNames = names.filter((name) => name.startsWith(query));
  return matchingNames.find((name) => MUNICIPALITY_NAME.test(name)) ?? matchingNames[0] ?? names[0] ?? city.name;
}

export function getRegionName({ countryCode, regionCode, regionName }: City, language: Language): string | null {
  return language === 'ja' && countryCode === 'JP' ? (PREFECTURE_NAMES[Number(regionCode) - 1] ?? null) : regionName;
}

export function getCountryName({ countryCode }: City, language: Language): string {
  return COUNTRY_NAMES[language].of(countryCode) ?? countryCode;
}
