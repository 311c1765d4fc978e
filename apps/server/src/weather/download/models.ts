import { HOUR_MS } from '@pressure-log/core/time';
import type { GribParameter } from '../grib/message';
import type { ByteRange } from './downloader';
import { findEcmwfRange, findGfsRange, type IndexKey } from './index-files';

export const GFS_RUN_INTERVAL_HOURS = 6;
/** The runs of 06 and 18 UTC are not used: they end after six days. */
export const ECMWF_RUN_INTERVAL_HOURS = 12;
/** Eleven days, so that a run that is a day old still reaches ten days ahead. */
const LAST_STEP = 264;
const STANDARD_GRAVITY = 9.80665;

export interface ModelField {
  indexKey: IndexKey;
  gribParameter: GribParameter;
}

export interface WeatherModel {
  name: 'gfs' | 'ecmwf';
  /** Hours after the run time, ascending. */
  forecastSteps: number[];
  pressure: ModelField;
  /** Published at step 0. */
  orography: ModelField & { unitsPerMeter: number };
  getPaths: (runHour: number, step: number) => { dataPath: string; indexPath: string };
  findRange: (indexText: string, key: IndexKey) => ByteRange | null;
}

export function listSteps(firstStep: number, lastStep: number, intervalHours: number): number[] {
  return Array.from(
    { length: (lastStep - firstStep) / intervalHours + 1 },
    (_, index) => firstStep + index * intervalHours,
  );
}

function formatRunHour(runHour: number): { date: string; hour: string } {
  const isoText = new Date(runHour * HOUR_MS).toISOString();
  return { date: isoText.slice(0, 10).replaceAll('-', ''), hour: isoText.slice(11, 13) };
}

/** A parameter of the meteorological category "mass", at the ground. */
function defineSurfaceField(indexKey: IndexKey, parameterNumber: number): ModelField {
  return { indexKey, gribParameter: { discipline: 0, category: 3, number: parameterNumber, surfaceType: 1 } };
}

/** @param pathTemplate Contains `{date}` (YYYYMMDD), `{hour}` (HH) and `{step}` (three digits). */
export function createGfsModel(pathTemplate: string): WeatherModel {
  return {
    name: 'gfs',
    forecastSteps: [...listSteps(0, 120, 1), ...listSteps(123, LAST_STEP, 3)],
    pressure: defineSurfaceField({ parameter: 'PRES', level: 'surface' }, 0),
    orography: { ...defineSurfaceField({ parameter: 'HGT', level: 'surface' }, 5), unitsPerMeter: 1 },
    getPaths(runHour, step) {
      const { date, hour } = formatRunHour(runHour);
      const dataPath = pathTemplate
        .replaceAll('{date}', date)
        .replaceAll('{hour}', hour)
        .replaceAll('{step}', String(step).padStart(3, '0'));
      return { dataPath, indexPath: `${dataPath}.idx` };
    },
    findRange: findGfsRange,
  };
}

export const ECMWF_MODEL: WeatherModel = {
  name: 'ecmwf',
  forecastSteps: [...listSteps(0, 144, 3), ...listSteps(150, LAST_STEP, 6)],
  pressure: defineSurfaceField({ parameter: 'sp', level: 'sfc' }, 0),
  orography: { ...defineSurfaceField({ parameter: 'z', level: 'sfc' }, 4), unitsPerMeter: STANDARD_GRAVITY },
  getPaths(runHour, step) {
    const { date, hour } = formatRunHour(runHour);
    const basePath = `${date}/${hour}z/ifs/0p25/oper/${date}${hour}0000-${step}h-oper-fc`;
    return { dataPath: `${basePath}.grib2`, indexPath: `${basePath}.index` };
  },
  findRange: findEcmwfRange,
};
