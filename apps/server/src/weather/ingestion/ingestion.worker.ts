/** Runs one ingestion pass on a connection of its own, and posts its log records to the parent thread. */
import { parentPort, workerData } from 'node:worker_threads';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { Downloader } from '../download/downloader';
import { ModelClient } from '../download/model-client';
import { createGfsModel, ECMWF_MODEL } from '../download/models';
import { ArchiveWriter } from './archive-writer';
import { runIngestionPass } from './ingestion-pass';
import type { IngestionRequest } from './ingestion-thread';

const { databaseUrl, weatherConfig, archiveGrid, clockOffsetMs } = workerData as IngestionRequest;

function createDownloader(baseUrl: string): Downloader {
  return new Downloader({ baseUrl, timeoutMs: 20_000, firstRetryDelayMs: 500 });
}

const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000, keepAlive: true });
await client.connect();
try {
  // Releases the lock within minutes if this host disappears without closing the connection.
  await client.query('set tcp_keepalives_idle = 60; set tcp_keepalives_interval = 10');
  // The lock and the writes share a session, so a process that loses the lock cannot commit.
  const { rows } = await client.query<{ isAcquired: boolean }>(
    `select pg_try_advisory_lock(hashtext('weather_ingestion')) as "isAcquired"`,
  );
  if (rows[0]?.isAcquired) {
    await runIngestionPass({
      archive: new ArchiveWriter(drizzle(client, { casing: 'snake_case' })),
      archiveGrid,
      clients: {
        gfs: new ModelClient(createGfsModel(weatherConfig.gfsPathTemplate), createDownloader(weatherConfig.gfsBaseUrl)),
        ecmwf: new ModelClient(ECMWF_MODEL, createDownloader(weatherConfig.ecmwfBaseUrl)),
      },
      clock: { getTime: () => Date.now() + clockOffsetMs },
      historyDayCount: weatherConfig.historyDayCount,
      writeLog: (record) => parentPort?.postMessage(record),
    });
  }
} finally {
  await client.end();
}
// Ends only this thread, without waiting for the retries of requests whose run has already failed.
process.exit();
