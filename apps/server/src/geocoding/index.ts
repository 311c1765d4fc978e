import {
  cellNameResponseSchema,
  locationSearchResponseSchema,
  MAX_SEARCH_QUERY_LENGTH,
} from '@pressure-log/core/geocoding';
import { snapToGrid } from '@pressure-log/core/pressure';
import { LANGUAGES } from '@pressure-log/core/settings';
import { coordinatesQuerySchema } from '@pressure-log/core/weather';
import { z } from 'zod';
import type { ServerFeature } from '../feature';
import { buildCellIndex, findCellCity, type CellIndex } from './cell-index';
import { loadCities, type City } from './cities';
import { resolveCityTimeZone } from './city-time-zone';
import { getCityName, getCountryName, getRegionName } from './display-names';
import { searchJapaneseAddress } from './japanese-address';
import { buildSearchIndex, searchCities, type SearchIndex } from './search-index';

const languageSchema = z.enum(LANGUAGES).default('en');

const searchSchema = {
  summary: 'Find cities by the start of their name in any language',
  querystring: z.object({
    query: z.string().trim().min(1).max(MAX_SEARCH_QUERY_LENGTH),
    language: languageSchema,
    country: z.string().max(3).optional().describe('ISO 3166-1 alpha-2 code of a country whose cities rank higher'),
  }),
  response: { 200: locationSearchResponseSchema },
};

const reverseSchema = {
  summary: 'Name the grid cell that contains a position',
  querystring: coordinatesQuerySchema.extend({ language: languageSchema }),
  response: { 200: cellNameResponseSchema },
};

/** The table and each index are built by the first request that needs them. */
export function createGeocodingFeature(): ServerFeature {
  let cities: Promise<City[]> | undefined;
  let searchIndex: Promise<SearchIndex> | undefined;
  let cellIndex: Promise<CellIndex> | undefined;
  const getCities = (): Promise<City[]> => (cities ??= loadCities());

  return {
    registerRoutes(app) {
      app.get('/geocoding/search', { schema: searchSchema }, async ({ query: { query, language, country } }) => {
        searchIndex ??= getCities().then(buildSearchIndex);
        const index = await searchIndex;
        const citiesByName = searchCities(index, query, country);
        const matchingCities =
          citiesByName.length > 0 ? citiesByName : searchJapaneseAddress(index, await getCities(), query);
        const matches = matchingCities.map((city) => ({
          id: city.id,
          name: getCityName(city, language, query),
          region: getRegionName(city, language),
          country: getCountryName(city, language),
          cell: snapToGrid(city),
          timeZone: resolveCityTimeZone(city),
        }));
        return { matches };
      });

      app.get('/geocoding/reverse', { schema: reverseSchema }, async ({ query }) => {
        cellIndex ??= getCities().then(buildCellIndex);
        const city = findCellCity(await cellIndex, snapToGrid(query));
        return { name: city && getCityName(city, query.language) };
      });
    },
  };
}
