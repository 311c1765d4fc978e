import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { GridCell } from '@pressure-log/core/pressure';
import { fromEpochDay, HOURS_PER_DAY } from '@pressure-log/core/time';
import type { PressureResponse } from '@pressure-log/core/weather';
import type { CellWeather } from './weather-source';

const compressBody = promisify(gzip);
const GZIP_LEVEL = 3;
const HOUR_SUFFIXES = Array.from({ length: HOURS_PER_DAY }, (_, hour) => `T${String(hour).padStart(2, '0')}:00`);

export interface PressureReply {
  gzipBody: Buffer;
  /** Derived from the content, so every process computes the same one. Weak, because both encodings share it. */
  etag: string;
}

/** @param weather Its series must consist of whole UTC days. */
export async function encodePressureReply(cell: GridCell, weather: CellWeather): Promise<PressureReply> {
  const { startHour, tenths } = weather.series;
  const time: string[] = [];
  for (let epochDay = startHour / HOURS_PER_DAY; time.length < tenths.length; epochDay++) {
    const date = fromEpochDay(epochDay);
    for (const suffix of HOUR_SUFFIXES) time.push(date + suffix);
  }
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
