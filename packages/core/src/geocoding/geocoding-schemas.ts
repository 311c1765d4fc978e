import { z } from 'zod';
import { gridCellSchema } from '../pressure';

export const MAX_SEARCH_QUERY_LENGTH = 100;

const locationMatchSchema = z.object({
  id: z.int().describe('GeoNames ID'),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  cell: gridCellSchema,
  timeZone: z.string(),
});
export type LocationMatch = z.infer<typeof locationMatchSchema>;

export const locationSearchResponseSchema = z.object({ matches: z.array(locationMatchSchema).describe('Best first') });

export const cellNameResponseSchema = z.object({
  name: z.string().nullable().describe('Null if no city is near the cell'),
});
