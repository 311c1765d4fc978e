import { z } from 'zod';

export const GRID_STEP_DEGREES = 0.25;
/** About 100 km: a commute stays within one weather system. */
const MAX_NEARBY_DEGREES = 1;

export const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** `multipleOf` describes the rule in JSON Schema, but accepts values within a rounding error, such as 1e-300. */
function restrictToGrid(schema: z.ZodNumber): z.ZodNumber {
  return schema
    .multipleOf(GRID_STEP_DEGREES)
    .refine((degrees) => degrees % GRID_STEP_DEGREES === 0, `Expected an exact multiple of ${GRID_STEP_DEGREES}`);
}

/** The centre of a 0.25° model cell. The antimeridian is always -180. */
export const gridCellSchema = z.strictObject({
  lat: restrictToGrid(z.number().min(-90).max(90)),
  lon: restrictToGrid(z.number().min(-180).lt(180)),
});
export type GridCell = z.infer<typeof gridCellSchema>;

function snapDegrees(degrees: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(degrees / GRID_STEP_DEGREES) * GRID_STEP_DEGREES + 0;
}

/** Returns the cell nearest to a latitude in [-90, 90] and a longitude in [-180, 180]. */
export function snapToGrid({ lat, lon }: Coordinates): GridCell {
  const snappedLon = snapDegrees(lon);
  return { lat: snapDegrees(lat), lon: snappedLon === 180 ? -180 : snappedLon };
}

export function getCellKey({ lat, lon }: GridCell): string {
  return `${lat},${lon}`;
}

export function isSameCell(first: GridCell, second: GridCell): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function isNearbyCell(first: GridCell, second: GridCell): boolean {
  const lonDifference = Math.abs(first.lon - second.lon);
  return (
    Math.abs(first.lat - second.lat) <= MAX_NEARBY_DEGREES &&
    Math.min(lonDifference, 360 - lonDifference) <= MAX_NEARBY_DEGREES
  );
}
