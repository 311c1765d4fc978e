const MAX_LOWLAND_ELEVATION_METERS = 100;

/** Constants of the International Standard Atmosphere. */
const LAPSE_RATE_KELVIN_PER_METER = 0.0065;
const SEA_LEVEL_TEMPERATURE_KELVIN = 288.15;
const BAROMETRIC_EXPONENT = 5.25588;

/** Returns the sea-level equivalent of a surface pressure, for display only. Null at 100 m and below. */
export function findSeaLevelTenths(surfaceTenths: number, elevationMeters: number | null): number | null {
  if (elevationMeters === null || elevationMeters <= MAX_LOWLAND_ELEVATION_METERS) return null;
  const temperatureRatio = 1 - (LAPSE_RATE_KELVIN_PER_METER * elevationMeters) / SEA_LEVEL_TEMPERATURE_KELVIN;
  return Math.round(surfaceTenths / temperatureRatio ** BAROMETRIC_EXPONENT);
}
