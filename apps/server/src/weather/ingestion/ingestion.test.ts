/** One scenario in consecutive steps, on the 12 northernmost rows, because loading a global run takes seconds. */
import { HOUR_MS } from '@pressure-log/core/time';
import { parseHourlyPressure } from '@pressure-log/core/weather';
import { sliceSeries } from '@pressure-log/core/pressure';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { buildMessage, restampMessage } from '../../../../../test/mocks/grib-messages';
import { startWeatherMirror } from '../../../../../test/mocks/weather-mirror';
import { startIngestionProcess } from '../../../../../test/support/ingestion-process';
import { startTestServer } from '../../../../../test/support/server';
import { ARCHIVE_GRID } from '../archive/global-field';
import { weatherConfigSchema } from '../config';
import { Downloader } from '../download/downloader';
import { ModelClient } from '../download/model-client';
import { createGfsModel, ECMWF_MODEL } from '../download/models';
import { ArchiveWriter } from './archive-writer';
import { runIngestionPass } from './ingestion-pass';

/** Hours in this file count from here. */
const ORIGIN_HOUR = Date.parse('2024-05-01') / HOUR_MS;
const PATH = '/weather/pressure?lat=88.25&lon=-105&startDate=2024-04-29&endDate=2024-05-16';
const GRID = { ...ARCHIVE_GRID, rowCount: 12 };
const MODELS = {
  gfs: { tenths: 9000, firstLon: 0, orography: buildMessage({ ...GRID, parameterNumber: 5, referenceValue: 1000 }) },
  ecmwf: {
    tenths: 8900,
    firstLon: 180,
    orography: buildMessage({ ...GRID, parameterNumber: 4, referenceValue: 10_787 }),
  },
};

const lastStepByRun = new Map();
let corruptFile, mirror, environment, server;

/**
 * Within a run pressure falls by 2 tenths an hour, and each run lies 6 tenths above its predecessor. Correctly joined
 * history therefore falls by exactly 1 tenth an hour.
 */
function getMessages(file) {
  const hour = file.runHour - ORIGIN_HOUR;
  const run = `${file.model} ${hour}`;
  if (!(file.step <= lastStepByRun.get(run))) return null;
  const { tenths, firstLon, orography } = MODELS[file.model];
  const valueOffset = corruptFile === `${run} step ${file.step}` ? 0 : 10 * (tenths - hour - 2 * file.step);
  return {
    pressure: restampMessage(buildMessage({ ...GRID, referenceValue: 0, firstLon }), { ...file, valueOffset }),
    orography,
  };
}

const toInstant = (hour) => (ORIGIN_HOUR + hour) * HOUR_MS;
const listJoined = (startHour, endHour) =>
  Array.from({ length: endHour - startHour }, (_, index) => 9000 - startHour - index);
const listRun = (model, hour, length) => Array.from({ length }, (_, step) => MODELS[model].tenths - hour - 2 * step);
const listMissing = (length) => new Array(length).fill(null);

function publishRuns(model, hours) {
  for (const hour of hours) lastStepByRun.set(`${model} ${hour}`, 264);
}

async function readTenths(startHour, endHour) {
  const series = parseHourlyPressure((await server.requestJson('GET', PATH)).hourly);
  return sliceSeries(series, { startHour: ORIGIN_HOUR + startHour, endHour: ORIGIN_HOUR + endHour }).tenths;
}

/** Runs a pass without a worker thread, which takes a second to load its modules. */
function ingestAt(hour) {
  const { gfsPathTemplate, historyDayCount } = weatherConfigSchema.parse(environment);
  const createClient = (model) =>
    new ModelClient(model, new Downloader({ baseUrl: mirror.url, timeoutMs: 100_000, firstRetryDelayMs: 0 }));
  server.clock.setTime(toInstant(hour));
  return runIngestionPass({
    archive: new ArchiveWriter(server.database),
    archiveGrid: GRID,
    clients: { gfs: createClient(createGfsModel(gfsPathTemplate)), ecmwf: createClient(ECMWF_MODEL) },
    clock: server.clock,
    historyDayCount,
    writeLog: ({ level, fields, message }) => server.dependencies.logger[level](fields, message),
  });
}

function startProcessAt(hour) {
  return startIngestionProcess({
    databaseUrl: server.databaseUrl,
    weatherConfig: weatherConfigSchema.parse(environment),
    archiveGrid: GRID,
    clockOffsetMs: toInstant(hour) - Date.now(),
  });
}

async function countSessions(condition) {
  const query = `select from pg_stat_activity join pg_locks using (pid) where datname = current_database() and ${condition}`;
  return (await server.database.$client.query(query)).rowCount;
}

beforeAll(async () => {
  mirror = await startWeatherMirror(getMessages);
  environment = { GFS_BASE_URL: mirror.url, ECMWF_BASE_URL: mirror.url, WEATHER_HISTORY_DAYS: '2' };
  server = await startTestServer({ environment });
});
beforeEach(() => {
  mirror.requests.length = 0;
  server.logLines.length = 0;
  corruptFile = undefined;
});
afterAll(async () => {
  await server.close();
  mirror.close();
});

it('answers 503 with Retry-After before the first run, and ingests at startup and every 15 minutes', async () => {
  expect(await server.sendRequest('GET', PATH)).toMatchObject({
    status: 503,
    headers: { 'retry-after': '60' },
    body: { code: 'forecast_not_ready' },
  });
  expect(server.recurringTasks).toContainEqual(
    expect.objectContaining({ name: 'ingest-weather', cronPattern: '*/15 * * * *', runsAtStartup: true }),
  );
});

it('logs a missing file of each model while the mirror has no run', async () => {
  server.clock.setTime(toInstant(17));
  await server.requestJson('POST', '/dev/jobs');
  expect(server.logLines.join('')).toMatch(
    /first weather forecast.*t12z.pgrb2.0p25.f264.idx is not published \(status 404\).*264h-oper-fc.index/s,
  );
});

it('loads the newest complete run first, then the history around missing and corrupt runs', async () => {
  publishRuns('gfs', [6, 0, -6, -12]);
  lastStepByRun.set('gfs 12', 100);
  corruptFile = 'gfs 0 step 3';
  await ingestAt(17);
  expect(await server.requestJson('GET', PATH)).toMatchObject({
    modelRunTime: '2024-05-01T06:00:00.000Z',
    elevationMeters: 1000,
  });
  expect(await readTenths(6, 272)).toEqual([...listRun('gfs', 6, 265), null]);
  expect(await readTenths(-13, 6)).toEqual([null, ...listJoined(-12, -6), ...listRun('gfs', -6, 6), ...listMissing(6)]);
  expect(server.logLines.join('')).toMatch(
    /forecast loaded.*Implausible value.*"remainingRunCount":2.*"newestRunTime":"2024-05-01T00.*history has gaps/s,
  );
  const metric = await server.metricsRegistry.getSingleMetric('weather_forecast_age_seconds').get();
  expect(Math.floor(metric.values[0].value / 3600)).toBe(11);
});

it('fills a gap on the next pass and joins it to both neighbours', async () => {
  await ingestAt(17.25);
  expect(await readTenths(-12, 7)).toEqual(listJoined(-12, 7));
  const downloadedHours = mirror.requests
    .filter((request) => !request.isIndex)
    .map(({ runHour }) => runHour - ORIGIN_HOUR);
  expect([...new Set(downloadedHours)]).toEqual([0, -6]);
});

it('stores nothing of a run that turns out to be corrupt after its first day was written', async () => {
  const { weatherSource } = server.dependencies;
  const status = await weatherSource.readStatus();
  publishRuns('gfs', [12]);
  corruptFile = 'gfs 12 step 14';
  await ingestAt(17.5);
  expect(server.logLines.join('')).toContain('Implausible value');
  expect(await weatherSource.readStatus()).toEqual(status);
  const range = { startHour: ORIGIN_HOUR + 6, endHour: ORIGIN_HOUR + 271 };
  const cells = Array.from({ length: 1400 }, (_, index) => ({ lat: 90 - (index % 12) / 4, lon: index / 4 - 180 }));
  expect((await weatherSource.readCells(cells, range)).map(({ series }) => series.tenths.join())).toEqual(
    cells.map(() => listRun('gfs', 6, 265).join()),
  );
});

it('serves no part of a run whose process is killed, and lets the other process load it', async () => {
  // The row lock stops the other process inside its transaction, after it has replaced its first day.
  const lockClient = await server.database.$client.connect();
  onTestFinished(() => lockClient.release(true));
  await lockClient.query(
    `begin; select from weather_tiles where epoch_day = ${ORIGIN_HOUR / 24 + 1} limit 1 for update`,
  );
  const otherProcess = await startProcessAt(17.75);
  await expect.poll(() => countSessions('not granted'), { timeout: 100_000 }).toBe(1);

  mirror.requests.length = 0;
  expect(await (await startProcessAt(17.75)).exitStatus).toBe(0);
  expect(mirror.requests).toEqual([]);
  const readUncachedCell = async (lat) => (await server.requestJson('GET', PATH.replace('88.25', lat))).hourly;
  const { hourly } = await server.requestJson('GET', PATH);
  expect(await readUncachedCell('89')).toEqual(hourly);

  otherProcess.kill();
  expect(await otherProcess.exitStatus).toBe('SIGKILL');
  await lockClient.query('rollback');
  await expect.poll(() => countSessions("locktype = 'advisory'"), { timeout: 100_000 }).toBe(0);
  expect(await readUncachedCell('90')).toEqual(hourly);

  await ingestAt(18);
  expect(await readTenths(-12, 277)).toEqual([...listJoined(-12, 12), ...listRun('gfs', 12, 265)]);
});

it('falls back to ECMWF once GFS is over 24 hours old, with six missing hours between the models', async () => {
  publishRuns('ecmwf', [24]);
  await ingestAt(37);
  expect(await server.requestJson('GET', PATH)).toMatchObject({
    modelRunTime: '2024-05-02T00:00:00.000Z',
    elevationMeters: 1100,
  });
  expect(await readTenths(12, 289)).toEqual([
    ...listRun('gfs', 12, 6),
    ...listMissing(6),
    ...listRun('ecmwf', 24, 265),
  ]);
});

it("replaces the fallback and its history when another process loads GFS, and drops this process's cache", async () => {
  publishRuns('gfs', [18, 24, 30, 36]);
  expect(await (await startProcessAt(42)).exitStatus).toBe(0);
  expect(await readTenths(-12, 301)).toEqual([...listJoined(-12, 36), ...listRun('gfs', 36, 265)]);
});

it('stops a stalled pass at shutdown', async () => {
  const shutdown = new AbortController();
  publishRuns('gfs', [42]);
  mirror.injectFault = () => {
    shutdown.abort();
    return true;
  };
  server.clock.setTime(toInstant(48));
  await server.dependencies.ingestWeather(shutdown.signal);
  expect(mirror.requests.filter((request) => request.runHour === ORIGIN_HOUR + 42)).toHaveLength(1);
  await expect.poll(() => countSessions("locktype = 'advisory'"), { timeout: 100_000 }).toBe(0);
});
