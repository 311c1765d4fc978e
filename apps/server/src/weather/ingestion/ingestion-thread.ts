import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { BaseDependencies } from '../../feature';
import { ARCHIVE_GRID } from '../archive/global-field';
import type { WeatherConfig } from '../config';
import type { GribGrid } from '../grib/grid';
import type { LogRecord } from './ingestion-pass';

export interface IngestionRequest {
  databaseUrl: string;
  weatherConfig: WeatherConfig;
  /** ARCHIVE_GRID, or its first rows in a multiple of the tile height. */
  archiveGrid: GribGrid;
  /** The injected clock minus the system clock. */
  clockOffsetMs: number;
}

/** Runs one ingestion pass in a new thread, whose exit frees its memory. An abort rolls back the open transaction. */
export async function runIngestionThread(
  { config, clock, logger }: BaseDependencies,
  weatherConfig: WeatherConfig,
  signal: AbortSignal,
): Promise<void> {
  const workerData: IngestionRequest = {
    databaseUrl: config.databaseUrl,
    weatherConfig,
    archiveGrid: ARCHIVE_GRID,
    clockOffsetMs: clock.getTime() - Date.now(),
  };
  const worker = new Worker(new URL(`./ingestion.worker${extname(import.meta.filename)}`, import.meta.url), {
    workerData,
  });
  worker.on('message', ({ level, fields, message }: LogRecord) => logger[level](fields, message));
  try {
    await once(worker, 'exit', { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
    await worker.terminate();
  }
}
