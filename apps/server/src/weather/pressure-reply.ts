import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { GridCell, PressureSeries } from '@pressure-log/core/pressure';
import { fromEpochDay, HOURS_PER_DAY } from '@pressure-log/core/time';
import type { PressureResponse } from '@pressure-log/core/weather';
import { LRUCache } from 'lru-cache';
import type { CellWeather } from './weather-source';

const compressBody = promisify(gzip);
const GZIP_LEVEL = 3;
const HOUR_SUFFIXES = Array.from({ length: HOURS_PER_DAY }, (_, hour) => `T${String(hour).padStart(2, '0')}:00`);

export interface PressureReply {
  gzipBody: Buffer;
  /** Derived from the content, so every process computes the same one. Weak, because both encodings share it. */
  etag: string;
}

function listTimes({ startHour, tenths }: PressureSeries): string[] {
  const length = tenths.length / HOURS_PER_DAY;
  const dates = Array.from({ length }, (_, index) => fromEpochDay(startHour / HOURS_PER_DAY + index));
  return dates.flatMap((date) => HOUR_SUFFIXES.map((suffix) => date + suffix));
}

/** Nearly all requests of a day ask for the same range, and formatting it costs as much as decoding a cell. */
const timesCache = new LRUCache<string, string[], PressureSeries>({
  max: 8,
  memoMethod: (_key, _staleValue, { context }) => listTimes(context),
});

/** @param weather Its series must consist of whole UTC days. */
export async function encodePressureReply(cell: GridCell, weather: CellWeather): Promise<PressureReply> {
  const { startHour, tenths } = weather.series;
  const time = timesCache.memo(`${startHour} ${tenths.length}`, { context: weather.series });
  const body = JSON.stringify({
    cell,
    elevationMeters: weather.elevationMeters,
    modelRunTime: new Date(weather.modelRunTime).toISOString(),
    hourly: { time, surface_pressure: tenths.map((value) => (value === null ? null : value / 10)) },
  } satisfies PressureResponse);
  // zlib returns a view into a larger buffer, all of which a cache would retain.
  return {
    gzipBody: Buffer.from(await compressBody(body, { level: GZIP_LEVEL })),
    etag: `W/"${hash('sha1', body, 'base64url')}"`,
  };
}
