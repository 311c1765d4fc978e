import { Gauge } from 'prom-client';
import { parseEnvironment } from '../config';
import type { AdapterContext, FeatureContext, ServerFeature } from '../feature';
import { createArchiveSource } from './archive/archive-source';
import { weatherConfigSchema } from './config';
import { runIngestionThread } from './ingestion/ingestion-thread';
import { registerWeatherRoutes } from './routes';
import type { WeatherSource } from './weather-source';

export type { CellWeather, WeatherSource, WeatherStatus } from './weather-source';

export interface WeatherDependencies {
  weatherSource: WeatherSource;
  /** Brings the data of `weatherSource` up to date. Returns at once while another pass is running. */
  ingestWeather: (signal: AbortSignal) => Promise<void>;
}

export function createWeatherAdapters(context: AdapterContext): WeatherDependencies {
  const weatherConfig = parseEnvironment(weatherConfigSchema, context.environment);
  return {
    weatherSource: createArchiveSource(context.database),
    ingestWeather: (signal) => runIngestionThread(context, weatherConfig, signal),
  };
}

export function createWeatherFeature(context: FeatureContext & WeatherDependencies): ServerFeature {
  const { clock, metricsRegistry, weatherSource, ingestWeather } = context;
  new Gauge({
    name: 'weather_forecast_age_seconds',
    help: 'Time since the reference time of the model run in service; infinite before the first run is loaded',
    registers: [metricsRegistry],
    async collect() {
      const status = await weatherSource.readStatus();
      this.set(status === null ? Infinity : (clock.getTime() - status.modelRunTime) / 1000);
    },
  });
  return {
    registerRoutes: (app) => registerWeatherRoutes(app, context),
    recurringTasks: [{ name: 'ingest-weather', cronPattern: '*/15 * * * *', runsAtStartup: true, run: ingestWeather }],
  };
}
