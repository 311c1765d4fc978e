import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { GlobalField } from '../archive/global-field';
import type { DownloadedRun } from '../download/model-client';
import type { WeatherModel } from '../download/models';
import type { GribGrid } from '../grib/grid';
import { decodeField, type Quantization } from './decode-field';
import { interpolateField, type StepField } from './interpolation';

/** Pascals to tenths of hPa, from above the summit of Everest to below the Dead Sea. */
const PRESSURE_QUANTIZATION: Quantization = { divisor: 10, minimum: 2500, maximum: 11_500 };
const ELEVATION_RANGE_METERS = { minimum: -1000, maximum: 9000 };
const SPLINE_POINT_COUNT = 4;

export interface ModelRun {
  model: WeatherModel['name'];
  runHour: number;
  lastStep: number;
  /** Identifies the model and its orography. */
  terrainId: string;
  /** One int16 per cell. */
  elevationMeters: Buffer | null;
  /** Returns the field of any whole hour from 0 to `lastStep`. Throws GribError if a message is corrupt. */
  decodeStep: (step: number) => GlobalField;
}

/** Steps are decoded on demand: the fields of a whole run would take 550 MB. */
export function createModelRun(
  { model, runHour, pressureMessages, orographyMessage }: DownloadedRun,
  archiveGrid: GribGrid,
): ModelRun {
  const elevationQuantization = { ...ELEVATION_RANGE_METERS, divisor: model.orography.unitsPerMeter };
  const elevationMeters =
    orographyMessage && Buffer.from(decodeField(orographyMessage, elevationQuantization, archiveGrid).buffer);
  const steps = pressureMessages.map((message) => message.stepHours);
  const fieldCache = new LRUCache<number, StepField>({
    max: SPLINE_POINT_COUNT,
    memoMethod: (index) => ({
      step: steps[index]!,
      tenths: decodeField(pressureMessages[index]!, PRESSURE_QUANTIZATION, archiveGrid),
    }),
  });
  const getField = (index: number): StepField => fieldCache.memo(Math.max(0, Math.min(steps.length - 1, index)));
  return {
    model: model.name,
    runHour,
    lastStep: steps.at(-1)!,
    terrainId: `${model.name}-${hash('sha256', elevationMeters ?? '').slice(0, 16)}`,
    elevationMeters,
    decodeStep(step) {
      const index = steps.findLastIndex((publishedStep) => publishedStep <= step);
      if (steps[index] === step) return getField(index).tenths;
      return interpolateField([getField(index - 1), getField(index), getField(index + 1), getField(index + 2)], step);
    },
  };
}
