import { coordinatesSchema, snapToGrid, toPressureTenths, type PressureSeries } from '@pressure-log/core/pressure';
import { HOURS_PER_DAY, toEpochHour } from '@pressure-log/core/time';
import { z } from 'zod';
import type { AdapterContext } from '../../apps/server/src/feature';
import { HttpError } from '../../apps/server/src/http/errors';
import { createWeatherAdapters, type WeatherDependencies } from '../../apps/server/src/weather';
import { FakeWeatherSource } from './fake-weather-source';
import type { StandIn } from './stand-in';

const MAX_SERIES_DAY_COUNT = 732;
const MAX_BODY_BYTES = 4_000_000;

/** An ISO 8601 time as an epoch hour. A time without an offset is UTC. */
const hourSchema = z.iso
  .datetime({ local: true, offset: true })
  .or(z.iso.datetime({ offset: true, precision: -1 }))
  .transform((time) => toEpochHour(Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`)));

const replacementSchema = coordinatesSchema.extend({
  hourly: z
    .object({ time: z.array(hourSchema), surface_pressure: z.array(z.number().nullable()) })
    .refine(({ time, surface_pressure }) => time.length === surface_pressure.length, 'Expected arrays of equal length'),
});

/** An hour that is not listed is missing. */
function buildSeries({ time: hours, surface_pressure }: z.infer<typeof replacementSchema>['hourly']): PressureSeries {
  const sortedHours = hours.toSorted((first, second) => first - second);
  const startHour = sortedHours[0] ?? 0;
  const hourCount = (sortedHours.at(-1) ?? -1) + 1 - startHour;
  if (hourCount > MAX_SERIES_DAY_COUNT * HOURS_PER_DAY) {
    throw new HttpError(400, 'invalid_request', `body/hourly/time spans more than ${MAX_SERIES_DAY_COUNT} days`);
  }
  const tenths = new Array<number | null>(hourCount).fill(null);
  for (const [index, hectopascals] of surface_pressure.entries()) {
    if (hectopascals !== null) tenths[hours[index]! - startHour] = toPressureTenths(hectopascals);
  }
  return { startHour, tenths };
}

/** Returns the real source and its ingestion if GFS_BASE_URL is set, otherwise the fake. */
export function createWeatherStandIn(context: AdapterContext): StandIn<WeatherDependencies> {
  const { GFS_BASE_URL, ECMWF_BASE_URL } = context.environment;
  if (GFS_BASE_URL) {
    // Development contacts only the servers that were named, so the fallback does not default to its public bucket.
    const environment = { ...context.environment, ECMWF_BASE_URL: ECMWF_BASE_URL || GFS_BASE_URL };
    return {
      dependencies: createWeatherAdapters({ ...context, environment }),
      registerRoutes(app) {
        app.get('/dev/pressure', () => ({ replacementCount: 0 }));
      },
    };
  }
  const weatherSource = new FakeWeatherSource(context.clock);
  return {
    dependencies: { weatherSource, async ingestWeather() {} },
    registerRoutes(app) {
      app.get('/dev/pressure', () => ({ replacementCount: weatherSource.replacementCount }));
      app.put('/dev/pressure', { bodyLimit: MAX_BODY_BYTES, schema: { body: replacementSchema } }, ({ body }) => {
        const cell = snapToGrid(body);
        weatherSource.replaceSeries(cell, buildSeries(body.hourly));
        return { cell };
      });
    },
  };
}
