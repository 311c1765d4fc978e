import { HOUR_MS, HOURS_PER_DAY } from '@pressure-log/core/time';
import { ECMWF_RUN_INTERVAL_HOURS, GFS_RUN_INTERVAL_HOURS } from '../download/models';
import type { RunIdentity } from './archive-writer';

const MAX_GFS_AGE_HOURS = 24;
/** An older run has less than a day of forecast left. */
const MAX_FORECAST_AGE_HOURS = 240;

/** Returns the run hours between two inclusive bounds, newest first. */
function listRunHours(earliestHour: number, latestHour: number, intervalHours: number): number[] {
  const runHours: number[] = [];
  for (let hour = Math.floor(latestHour / intervalHours) * intervalHours; hour >= earliestHour; hour -= intervalHours) {
    runHours.push(hour);
  }
  return runHours;
}

/** Returns the runs that would improve on the current forecast, best first. */
export function listForecastCandidates(current: RunIdentity | null, now: number): RunIdentity[] {
  const nowHour = now / HOUR_MS;
  const listRuns = (model: RunIdentity['model'], intervalHours: number): RunIdentity[] =>
    listRunHours(nowHour - MAX_FORECAST_AGE_HOURS, nowHour, intervalHours).map((runHour) => ({ model, runHour }));
  const isRecentGfs = (run: RunIdentity): boolean => run.model === 'gfs' && nowHour - run.runHour <= MAX_GFS_AGE_HOURS;
  const compareRuns = (first: RunIdentity, second: RunIdentity): number =>
    Number(isRecentGfs(second)) - Number(isRecentGfs(first)) || second.runHour - first.runHour;
  return [...listRuns('gfs', GFS_RUN_INTERVAL_HOURS), ...listRuns('ecmwf', ECMWF_RUN_INTERVAL_HOURS)]
    .filter((run) => current === null || compareRuns(run, current) < 0)
    .sort(compareRuns);
}

/** Returns the GFS runs that supply the hours from `historyDayCount` days ago up to the forecast, newest first. */
export function listHistoryRunHours(forecast: RunIdentity, now: number, historyDayCount: number): number[] {
  const earliestHour = Math.floor(now / HOUR_MS) - historyDayCount * HOURS_PER_DAY;
  return listRunHours(earliestHour - GFS_RUN_INTERVAL_HOURS + 1, forecast.runHour - 1, GFS_RUN_INTERVAL_HOURS);
}
