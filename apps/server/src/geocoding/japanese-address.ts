import type { City } from './cities';
import { getRegionName, PREFECTURE_NAMES } from './display-names';
import { MAX_MATCH_COUNT, searchCities, type SearchIndex } from './search-index';

/** The city table has none of the 23 special wards, and no reading of Tokyo in kana. */
const TOKYO_PATTERN =
  /^(とうきょう|トウキョウ|千代田|中央区|港区|新宿|文京|台東|墨田|江東|品川|目黒|大田区|世田谷|渋谷|中野区|杉並|豊島|北区|荒川|板橋|練馬|足立|葛飾|江戸川)/;
/** An optional county, then the name of the municipality before its suffix. */
const MUNICIPALITY_PATTERN = /^(?:.+郡(?=.+[町村]))?(.{2,}?|.)[市区町村]/;

/**
 * Matches an address in Japanese order, such as 神奈川県横浜市港北区. Returns the largest cities of the prefecture if the
 * municipality is absent or unknown.
 */
export function searchJapaneseAddress(index: SearchIndex, cities: readonly City[], query: string): City[] {
  const address = query.replace(/\s/g, '');
  const listCities = (prefecture: string, candidates: readonly City[]): City[] =>
    candidates.filter((city) => getRegionName(city, 'ja') === prefecture).slice(0, MAX_MATCH_COUNT);
  if (TOKYO_PATTERN.test(address)) return listCities('東京都', cities);

  const prefecture = PREFECTURE_NAMES.find((name) => address.startsWith(name) || address === name.slice(0, -1));
  const remainder = address.slice(prefecture?.length);
  const municipality = MUNICIPALITY_PATTERN.exec(remainder)?.[1];
  if (prefecture === undefined) return searchCities(index, municipality ?? '', 'JP');
  const matches = listCities(prefecture, searchCities(index, municipality ?? remainder, 'JP'));
  return matches.length > 0 ? matches : listCities(prefecture, cities);
}
