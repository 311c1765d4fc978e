import { fromEpochDay, HOUR_MS, HOURS_PER_DAY, MINUTE_MS, type Clock } from '@pressure-log/core/time';
import { DownloadError, NotPublishedError } from '../download/downloader';
import type { ModelClient } from '../download/model-client';
import { GFS_RUN_INTERVAL_HOURS, listSteps } from '../download/models';
import { GribError } from '../grib/grib-error';
import type { GribGrid } from '../grib/grid';
import type { ArchiveWriter, RunIdentity } from './archive-writer';
import { createModelRun, type ModelRun } from './model-run';
import { listForecastCandidates, listHistoryRunHours } from './run-schedule';

const FORECAST_CHECK_INTERVAL_MS = 15 * MINUTE_MS;
const HISTORY_STEPS = listSteps(0, GFS_RUN_INTERVAL_HOURS, 1);

export interface LogRecord {
  level: 'info' | 'warn';
  message: string;
  fields: Record<string, unknown>;
}

interface PassContext {
  archive: ArchiveWriter;
  archiveGrid: GribGrid;
  clients: Record<RunIdentity['model'], ModelClient>;
  clock: Clock;
  historyDayCount: number;
  writeLog: (record: LogRecord) => void;
}

function formatRunTime(runHour: number): string {
  return new Date(runHour * HOUR_MS).toISOString();
}

function describeRun({ model, runHour }: RunIdentity): LogRecord['fields'] {
  return { model, runTime: formatRunTime(runHour) };
}

/** Logs a fault of the run or of its server, which the next pass retries. Rethrows any other error. */
function reportSkippedRun({ writeLog }: PassContext, run: RunIdentity, error: unknown): asserts error is Error {
  if (error instanceof NotPublishedError) return;
  if (!(error instanceof DownloadError || error instanceof GribError)) throw error;
  writeLog({ level: 'warn', message: 'Weather run skipped', fields: { ...describeRun(run), reason: error.message } });
}

async function updateForecast(context: PassContext): Promise<void> {
  const { archive, clients, clock, writeLog } = context;
  const currentRun = await archive.readForecastRun();
  if (currentRun === null) {
    const message = 'Loading the first weather forecast; until then /weather/pressure answers 503';
    writeLog({ level: 'info', message, fields: {} });
  }
  const candidates = listForecastCandidates(currentRun, clock.getTime());
  const reasonsByModel: Partial<Record<RunIdentity['model'], string>> = {};
  for (const candidate of candidates) {
    const client = clients[candidate.model];
    if (client.isServerFailing) continue;
    try {
      await archive.storeForecast(
        createModelRun(await client.downloadRun(candidate.runHour, client.model.forecastSteps), context.archiveGrid),
      );
      writeLog({ level: 'info', message: 'Weather forecast loaded', fields: describeRun(candidate) });
      return;
    } catch (error) {
      reportSkippedRun(context, candidate, error);
      reasonsByModel[candidate.model] ??= error.message;
    }
  }
  if (candidates.some((candidate) => candidate.model === 'ecmwf')) {
    const message = 'No complete GFS run of the last 24 hours and no newer ECMWF run is available';
    writeLog({ level: 'warn', message, fields: { reasons: reasonsByModel } });
  }
}

/** Decodes every step at once, so that a corrupt run cannot roll back the other runs of its day. */
async function downloadHistoryRun(context: PassContext, runHour: number): Promise<ModelRun | null> {
  try {
    const run = createModelRun(await context.clients.gfs.downloadRun(runHour, HISTORY_STEPS), context.archiveGrid);
    const fields = HISTORY_STEPS.map(run.decodeStep);
    return { ...run, decodeStep: (step) => fields[step]! };
  } catch (error) {
    reportSkippedRun(context, { model: 'gfs', runHour }, error);
    return null;
  }
}

async function fillHistory(context: PassContext, forecast: RunIdentity): Promise<void> {
  const { archive, clients, clock, historyDayCount, writeLog } = context;
  const untriedRunHours = new Set(listHistoryRunHours(forecast, clock.getTime(), historyDayCount));
  const earliestRunHour = Math.min(forecast.runHour, ...untriedRunHours);
  let forecastCheckTime = clock.getTime();
  const skippedRunHours: number[] = [];
  while (!clients.gfs.isServerFailing) {
    // Read again each time, because storing a run can mark its predecessor for another download.
    const loadedRunHours = await archive.readLoadedRunHours(earliestRunHour);
    const pendingRunHours = [...untriedRunHours].filter((runHour) => !loadedRunHours.has(runHour));
    if (pendingRunHours[0] === undefined) break;
    const epochDay = Math.floor(pendingRunHours[0] / HOURS_PER_DAY);
    const dayRunHours = pendingRunHours.filter((runHour) => runHour >= epochDay * HOURS_PER_DAY);
    const runs: ModelRun[] = [];
    for (const runHour of dayRunHours) {
      untriedRunHours.delete(runHour);
      const run = await downloadHistoryRun(context, runHour);
      if (run === null) skippedRunHours.push(runHour);
      else runs.push(run);
    }
    if (runs.length > 0) {
      await archive.storeHistory(runs);
      const remainingRunCount = pendingRunHours.length - dayRunHours.length;
      const fields = { date: fromEpochDay(epochDay), runCount: runs.length, remainingRunCount };
      writeLog({ level: 'info', message: 'Weather history loaded', fields });
    }
    // A backfill holds the ingestion lock for hours, during which no other pass can load a new forecast.
    if (clock.getTime() - forecastCheckTime >= FORECAST_CHECK_INTERVAL_MS) {
      await updateForecast(context);
      forecastCheckTime = clock.getTime();
    }
  }
  if (skippedRunHours.length === 0) return;
  const fields = {
    skippedRunCount: skippedRunHours.length,
    oldestRunTime: formatRunTime(Math.min(...skippedRunHours)),
    newestRunTime: formatRunTime(Math.max(...skippedRunHours)),
  };
  writeLog({ level: 'info', message: 'Weather history has gaps', fields });
}

/** Loads the best available forecast, then the missing history from the newest day back. */
export async function runIngestionPass(context: PassContext): Promise<void> {
  await updateForecast(context);
  const forecast = await context.archive.readForecastRun();
  if (forecast !== null) await fillHistory(context, forecast);
}
