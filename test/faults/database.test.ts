import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createEntryRecords } from '../../bench/sync-client';
import { replaceDatabaseName } from '../../dev/server/database';
import { buildMessage, restampMessage } from '../mocks/grib-messages';
import { startWeatherMirror } from '../mocks/weather-mirror';
import { expectRecovery, startMixedLoad } from './mixed-load';
import { startPostgresCluster } from './postgres-cluster';
import { startServer } from './production-server';

const PRESSURE_PATH = '/weather/pressure?lat=0&lon=0';

let cluster;
beforeAll(async () => {
  cluster = await startPostgresCluster();
});
afterAll(() => cluster.close());

it('answers 503 while the pool is exhausted, and recovers', async () => {
  const server = await startServer(cluster.url);
  const { accessToken } = await server.createAccount();
  const load = await startMixedLoad(server);
  const lockHolder = await cluster.connectClient();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin; lock table entries');

  const blockedSync = server.sendRequest('POST', '/sync', { accessToken, body: { records: createEntryRecords(1) } });
  await expect.poll(server.readMetrics).toMatch(/^database_pool_clients{state="waiting"} [1-9]/m);
  expect(await blockedSync).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  await lockHolder.query('rollback');
  await expectRecovery(load, cluster);
});

it('survives restarts and crashes of PostgreSQL without leaking connections', async () => {
  const server = await startServer(cluster.url);
  const load = await startMixedLoad(server);
  for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
    await cluster.stop(mode);
    expect((await server.sendRequest('GET', '/ready')).status).toBe(503);
    expect((await server.sendRequest('GET', '/health')).status).toBe(200);
    expect(await server.readMetrics()).toContain('route="/ready",status="503"');
    await cluster.start();
    await load.waitForWrites();
  }
  // A leaked connection would keep the pool from closing, and the exit code would be 1.
  await expectRecovery(load, cluster);
});

it('restarts the job runner and the ingestion after a job ends during an outage', async () => {
  const message = buildMessage({ referenceValue: 0 });
  const mirror = await startWeatherMirror((file) => ({
    pressure: restampMessage(message, { ...file, valueOffset: 100_000 }),
  }));
  onTestFinished(mirror.close);
  mirror.injectFault = () => true;
  const server = await startServer(cluster.url, { mirror });
  const load = await startMixedLoad(server);
  await expect.poll(() => mirror.requests.length).toBeGreaterThan(0);

  await cluster.stop('immediate');
  await expect.poll(() => server.logMessages.includes('Job runner is restarting')).toBe(true);
  mirror.injectFault = () => false;
  await cluster.start();
  const readPressure = async () => (await server.sendRequest('GET', PRESSURE_PATH)).body.hourly?.surface_pressure;
  await expect.poll(readPressure).toContain(1000);
  await expectRecovery(load, cluster);
});

it('restores a backup by the steps of docs/operations.md, and makes a phone that is ahead upload again', async () => {
  const server = await startServer(cluster.url);
  const { accessToken } = await server.createAccount();
  const syncRecords = async (target, body) => (await target.sendRequest('POST', '/sync', { accessToken, body })).body;
  const [earlierRecord, laterRecord] = createEntryRecords(2);
  await syncRecords(server, { records: [earlierRecord] });
  await cluster.runProgram('pg_dump', '--format=custom', '--file=pressure-log.dump', cluster.url);
  const { cursor } = await syncRecords(server, { records: [laterRecord] });
  const pressureReply = await server.sendRequest('GET', PRESSURE_PATH);
  await server.stop('SIGTERM');

  const restoredUrl = replaceDatabaseName(cluster.url, 'pressure_log_restored');
  await cluster.runProgram(
    'createdb',
    `--maintenance-db=${cluster.url}`,
    '--template=template0',
    '--encoding=UTF8',
    'pressure_log_restored',
  );
  await cluster.runProgram(
    'pg_restore',
    '--single-transaction',
    '--no-owner',
    `--dbname=${restoredUrl}`,
    'pressure-log.dump',
  );
  await cluster.runProgram('vacuumdb', '--analyze-only', restoredUrl);

  const restoredServer = await startServer(restoredUrl);
  const page = await syncRecords(restoredServer, { cursor });
  expect(page.records).toEqual([earlierRecord]);
  expect(page.cursor.epoch).not.toBe(cursor.epoch);
  expect(await restoredServer.sendRequest('GET', PRESSURE_PATH)).toEqual(pressureReply);
});
