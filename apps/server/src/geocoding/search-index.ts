import type { City } from './cities';
import { buildCityIndex } from './city-index';
import { getCountryName, getRegionName } from './display-names';

export const MAX_MATCH_COUNT = 12;
/** Places whose population is recorded as 0 still rank by how well they match. */
const MIN_POPULATION = 500;
const MAX_SHORT_PREFIX_LENGTH = 3;
const PREFERRED_COUNTRY_WEIGHT = 8;
const WORDS_BY_ABBREVIATION: Record<string, string> = { st: 'saint', ft: 'fort', mt: 'mount' };
const COUNTRY_ABBREVIATIONS: Partial<Record<string, string>> = { US: 'usa', GB: 'uk', AE: 'uae' };

interface SearchItem {
  city: City;
  /** The normalized names, each enclosed in commas, with the main name first. */
  names: string;
}

/** Maps a character to the cities that have a name starting with it. */
export type SearchIndex = ReadonlyMap<string, SearchItem[]>;

/** Removes case, accents, character width and punctuation. Commas remain. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘ʻ]/g, '')
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N},]+/gu, ' ')
    .replace(/ ?, ?/g, ',')
    .replace(/\b[sfm]t(?= )/g, (abbreviation) => WORDS_BY_ABBREVIATION[abbreviation]!)
    .trim();
}

export function buildSearchIndex(cities: readonly City[]): Promise<SearchIndex> {
  return buildCityIndex(cities, (city) => {
    const names = [...new Set(normalizeText(`${city.name},${city.asciiName},${city.alternateNames}`).split(','))];
    return { item: { city, names: `,${names.join(',')},` }, keys: new Set(names.map((name) => name.charAt(0))) };
  });
}

/** Returns the factor by which the population counts toward the rank; 0 if no name starts with `prefix`. */
function getMatchWeight(names: string, prefix: string): number {
  if (!names.includes(`,${prefix}`)) return 0;
  if (names.startsWith(`,${prefix},`)) return 1000;
  if (names.startsWith(`,${prefix}`)) return 50;
  if (names.includes(`,${prefix},`)) return 30;
  // A large city has so many transliterations that a short prefix matches one by chance.
  return prefix.length > MAX_SHORT_PREFIX_LENGTH ? 1 : 0.001;
}

function getCityWeight({ population, countryCode }: City, preferredCountryCode: string | undefined): number {
  return Math.max(population, MIN_POPULATION) * (countryCode === preferredCountryCode ? PREFERRED_COUNTRY_WEIGHT : 1);
}

function isInArea(city: City, areaWords: readonly string[]): boolean {
  const areaNames = [
    city.regionCode,
    city.countryCode,
    COUNTRY_ABBREVIATIONS[city.countryCode],
    ...(['en', 'ja'] as const).flatMap((language) => [getRegionName(city, language), getCountryName(city, language)]),
  ];
  const areaText = ` ${normalizeText(areaNames.join(' '))}`;
  return areaWords.every((word) => areaText.includes(` ${word}`));
}

/** Matches the start of any name, optionally followed by a region or country: "sao pa", "Paris, TX". */
export function searchCities(index: SearchIndex, query: string, preferredCountryCode: string | undefined): City[] {
  const words = normalizeText(query).split(/[ ,]+/).filter(Boolean);
  if (words[0] === undefined) return [];
  const firstWord = `,${words[0]}`;
  const candidates = (index.get(words[0].charAt(0)) ?? []).filter(({ names }) => names.includes(firstWord));

  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
    const prefix = words.slice(0, nameWordCount).join(' ');
    const areaWords = words.slice(nameWordCount);
    const hasWholeWords = (names: string): boolean => names.includes(`,${prefix},`) || names.includes(`,${prefix} `);
    const matches = candidates
      .filter(({ city, names }) => areaWords.length === 0 || (hasWholeWords(names) && isInArea(city, areaWords)))
      .map(({ city, names }) => ({
        city,
        score: getMatchWeight(names, prefix) * getCityWeight(city, preferredCountryCode),
      }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score);
    if (matches.length > 0) return matches.slice(0, MAX_MATCH_COUNT).map(({ city }) => city);
  }
  return [];
}
