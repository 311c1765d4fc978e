import { HOUR_MS } from '@pressure-log/core/time';
import type { AdapterContext } from '../../apps/server/src/feature';
import type { WeatherDependencies, WeatherSource } from '../../apps/server/src/weather';
import type { StandIn } from './stand-in';

export function createWeatherStandIn({ clock }: AdapterContext): StandIn<WeatherDependencies> {
  const getWave = (hour: number, periodHours: number): number => Math.sin((2 * Math.PI * hour) / periodHours);
  const getTenths = (hour: number): number =>
    Math.round(10120 + 55 * getWave(hour, 61) + 60 * getWave(hour, 173) + 6 * getWave(hour, 12));
  const weatherSource: WeatherSource = {
    readCell: async (_cell, { startHour, endHour }) => ({
      series: {
        startHour,
        tenths: Array.from({ length: endHour - startHour }, (_, index) => getTenths(startHour + index)),
      },
      elevationMeters: 10,
      modelRunTime: Math.floor(clock.getTime() / HOUR_MS / 6 - 1) * 6 * HOUR_MS,
    }),
  };
  return { dependencies: { weatherSource }, registerRoutes() {} };
}
