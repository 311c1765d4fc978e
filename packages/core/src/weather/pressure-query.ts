import { z } from 'zod';
import { coordinatesSchema } from '../pressure';
import { localDateSchema } from '../schema';
import { countDates, DAY_MS, HOURS_PER_DAY, toEpochDay, type HourRange } from '../time';

/** The most days that one `GET /weather/pressure` request can span with `startDate` and `endDate` (UTC dates). */
export const MAX_PRESSURE_RANGE_DAYS = 400;
const MAX_FORECAST_DAYS = 10;
const DEFAULT_FORECAST_DAYS = 2;

/** Unlike `z.coerce.number()`, this does not read an empty parameter as 0. */
function createNumericParameter(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value), schema);
}

export const coordinatesQuerySchema = z.object({
  lat: createNumericParameter(coordinatesSchema.shape.lat),
  lon: createNumericParameter(coordinatesSchema.shape.lon),
});

export const pressureQuerySchema = coordinatesQuerySchema
  .extend({
    pastDays: createNumericParameter(z.int().min(0).max(MAX_PRESSURE_RANGE_DAYS))
      .optional()
      .describe('UTC days before today; 0 by default'),
    forecastDays: createNumericParameter(z.int().min(0).max(MAX_FORECAST_DAYS))
      .optional()
      .describe(`UTC days after today; ${DEFAULT_FORECAST_DAYS} by default`),
    startDate: localDateSchema.optional().describe('The first UTC date'),
    endDate: localDateSchema.optional().describe('The last UTC date'),
  })
  .superRefine(({ pastDays, forecastDays, startDate, endDate }, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (startDate === undefined && endDate === undefined) return;
    if (startDate === undefined) return addIssue('startDate', 'Required with endDate');
    if (endDate === undefined) return addIssue('endDate', 'Required with startDate');
    if ((pastDays ?? forecastDays) !== undefined)
      addIssue('startDate', 'Cannot be combined with pastDays or forecastDays');
    const dayCount = countDates({ startDate, endDate });
    if (dayCount < 1 || dayCount > MAX_PRESSURE_RANGE_DAYS) {
      addIssue('endDate', `Expected a range of 1 to ${MAX_PRESSURE_RANGE_DAYS} days from startDate`);
    }
  });

/** Returns the whole UTC days that a query covers at the instant `now`. */
export function getQueryHours(query: z.infer<typeof pressureQuerySchema>, now: number): HourRange {
  const { startDate, endDate, pastDays = 0, forecastDays = DEFAULT_FORECAST_DAYS } = query;
  const today = Math.floor(now / DAY_MS);
  const startDay = startDate === undefined ? today - pastDays : toEpochDay(startDate);
  const lastDay = endDate === undefined ? today + forecastDays : toEpochDay(endDate);
  return { startHour: startDay * HOURS_PER_DAY, endHour: (lastDay + 1) * HOURS_PER_DAY };
}
