import { z } from 'zod';
import { gridCellSchema, toPressureTenths, type PressureSeries } from '../pressure';
import { toEpochHour } from '../time';

export const hourlyPressureSchema = z.object({
  time: z.array(z.string()).describe('Consecutive UTC hours, as 2024-05-01T00:00'),
  surface_pressure: z.array(z.number().nullable()).describe('hPa; null for a missing hour'),
});
export type HourlyPressure = z.infer<typeof hourlyPressureSchema>;

export const pressureResponseSchema = z.object({
  cell: gridCellSchema,
  elevationMeters: z.number().nullable(),
  modelRunTime: z.iso.datetime(),
  hourly: hourlyPressureSchema,
});
export type PressureResponse = z.infer<typeof pressureResponseSchema>;

/** Converts the consecutive hours of a response to a series. */
export function parseHourlyPressure({ time, surface_pressure }: HourlyPressure): PressureSeries {
  return {
    startHour: time[0] === undefined ? 0 : toEpochHour(Date.parse(`${time[0]}Z`)),
    tenths: surface_pressure.map((hectopascals) => (hectopascals === null ? null : toPressureTenths(hectopascals))),
  };
}
