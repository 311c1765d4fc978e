import { z } from 'zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ });

export const weatherConfigSchema = z
  .object({
    GFS_BASE_URL: baseUrlSchema.default('https://noaa-gfs-bdp-pds.s3.amazonaws.com'),
    GFS_PATH_TEMPLATE: z
      .string()
      .includes('{date}')
      .includes('{hour}')
      .includes('{step}')
      .default('gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}'),
    ECMWF_BASE_URL: baseUrlSchema.default('https://ecmwf-forecasts.s3.eu-central-1.amazonaws.com'),
    WEATHER_HISTORY_DAYS: z.coerce.number().int().min(0).max(3660).default(400),
  })
  .transform((variables) => ({
    gfsBaseUrl: variables.GFS_BASE_URL,
    gfsPathTemplate: variables.GFS_PATH_TEMPLATE,
    ecmwfBaseUrl: variables.ECMWF_BASE_URL,
    historyDayCount: variables.WEATHER_HISTORY_DAYS,
  }));
export type WeatherConfig = z.infer<typeof weatherConfigSchema>;
