import { z } from 'zod';
import { gridCellSchema } from '../pressure';
import { createTextSchema, instantSchema, timeZoneSchema } from '../schema';

/** The current location has this ID in every account, so the records of two phones merge. */
export const CURRENT_LOCATION_ID = '00000000-0000-4000-8000-000000000001';
export const MAX_LOCATION_NAME_CODE_POINTS = 80;

export const locationFieldsSchema = z.strictObject({
  /** Empty while no name is known for the device's position. */
  name: createTextSchema(MAX_LOCATION_NAME_CODE_POINTS),
  cell: gridCellSchema,
  timeZone: timeZoneSchema,
  alertsOn: z.boolean(),
  /** True only for a current location that is updated from the device's position. */
  followsDevice: z.boolean(),
  createdAt: instantSchema,
});
export type LocationFields = z.infer<typeof locationFieldsSchema>;

export interface Location extends LocationFields {
  id: string;
}

type LocationOrderKey = Pick<Location, 'id' | 'createdAt'>;

/** Orders the current location first, then by creation. A tier's limit keeps a prefix of this order. */
export function compareLocations(first: LocationOrderKey, second: LocationOrderKey): number {
  return (
    Number(second.id === CURRENT_LOCATION_ID) - Number(first.id === CURRENT_LOCATION_ID) ||
    first.createdAt - second.createdAt ||
    (first.id < second.id ? -1 : 1)
  );
}

export function findCurrentLocation(locations: readonly Location[]): Location | null {
  return locations.find((location) => location.id === CURRENT_LOCATION_ID) ?? null;
}
