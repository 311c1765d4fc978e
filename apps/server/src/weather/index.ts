import { snapToGrid } from '@pressure-log/core/pressure';
import { DAY_MS, HOUR_MS, toEpochDay } from '@pressure-log/core/time';
import { z } from 'zod';
import type { AdapterContext, FeatureContext, ServerFeature } from '../feature';
import { HttpError } from '../http/errors';
import type { WeatherSource } from './weather-source';

export type { CellWeather, WeatherSource, WeatherStatus } from './weather-source';

export interface WeatherDependencies {
  weatherSource: WeatherSource;
}

export function createWeatherAdapters(_context: AdapterContext): WeatherDependencies {
  return { weatherSource: { readCell: async () => null } };
}

export function createWeatherFeature({ clock, weatherSource }: FeatureContext & WeatherDependencies): ServerFeature {
  const number = z.coerce.number();
  const querystring = z.object({
    lat: number,
    lon: number,
    pastDays: number.default(0),
    forecastDays: number.default(2),
    startDate: z.iso.date().optional(),
    endDate: z.iso.date().optional(),
  });
  return {
    registerRoutes(app) {
      app.get('/weather/pressure', { schema: { querystring } }, async ({ query }) => {
        const today = Math.floor(clock.getTime() / DAY_MS);
        const startHour = 24 * (query.startDate ? toEpochDay(query.startDate) : today - query.pastDays);
        const endHour = 24 * ((query.endDate ? toEpochDay(query.endDate) : today + query.forecastDays) + 1);
        const cell = snapToGrid(query);
        const weather = await weatherSource.readCell(cell, { startHour, endHour });
        if (weather === null) throw new HttpError(503, 'forecast_not_ready', 'No model run is loaded yet');
        const { tenths } = weather.series;
        return {
          cell,
          elevationMeters: weather.elevationMeters,
          modelRunTime: new Date(weather.modelRunTime).toISOString(),
          hourly: {
            time: tenths.map((_, index) => new Date((startHour + index) * HOUR_MS).toISOString().slice(0, 16)),
            surface_pressure: tenths.map((value) => (value === null ? null : value / 10)),
          },
        };
      });
    },
  };
}
