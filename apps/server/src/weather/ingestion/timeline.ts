/** The rules that join model runs into one series without creating a pressure change that no run contains. */
import { CHANGE_WINDOW_HOURS } from '@pressure-log/core/pressure';
import { MISSING_TENTHS, type GlobalField } from '../archive/global-field';
import type { ModelRun } from './model-run';

/** A replaced forecast fills a gap in the history up to this lead time. Later, its error could look like a drop. */
const MAX_PROVISIONAL_LEAD_HOURS = 24;

interface TimelineHour {
  terrainId: string;
  loadTenths: () => Promise<GlobalField>;
}

/** The hours of the archive by epoch hour. An hour is changed by replacing its value, never by mutating it. */
export type Timeline = Map<number, Readonly<TimelineHour>>;

function createRunHour(run: ModelRun, step: number): TimelineHour {
  return { terrainId: run.terrainId, loadTenths: async () => run.decodeStep(step) };
}

function subtractFields(minuend: GlobalField, subtrahend: GlobalField): GlobalField {
  const differences = new Int16Array(minuend.length);
  const missingTenths = MISSING_TENTHS;
  for (let index = 0; index < differences.length; index++) {
    if (minuend[index] === missingTenths || subtrahend[index] === missingTenths) continue;
    differences[index] = minuend[index]! - subtrahend[index]!;
  }
  return differences;
}

function addFraction(tenths: GlobalField, differences: GlobalField, fraction: number): GlobalField {
  const sums = new Int16Array(tenths.length);
  const missingTenths = MISSING_TENTHS;
  for (let index = 0; index < sums.length; index++) {
    // The array truncates, so adding a half rounds.
    if (tenths[index] !== missingTenths) sums[index] = tenths[index]! + differences[index]! * fraction + 0.5;
  }
  return sums;
}

/**
 * Makes the six hours before `boundaryHour` lead to the timeline's value at that hour, or erases them if their terrain
 * differs from it.
 *
 * @param earlierEstimate The value at `boundaryHour` according to the run that supplies the hours before it.
 */
async function joinAtBoundary(
  timeline: Timeline,
  boundaryHour: number,
  earlierEstimate: TimelineHour | undefined,
): Promise<void> {
  const boundary = timeline.get(boundaryHour);
  if (boundary === undefined) return;
  const discontinuity =
    earlierEstimate?.terrainId === boundary.terrainId
      ? subtractFields(await boundary.loadTenths(), await earlierEstimate.loadTenths())
      : null;
  for (let offset = 0; offset < CHANGE_WINDOW_HOURS; offset++) {
    const hour = boundaryHour - CHANGE_WINDOW_HOURS + offset;
    const earlier = timeline.get(hour);
    if (earlier?.terrainId !== boundary.terrainId) {
      timeline.delete(hour);
    } else if (discontinuity !== null && offset > 0) {
      const tenths = addFraction(await earlier.loadTenths(), discontinuity, offset / CHANGE_WINDOW_HOURS);
      timeline.set(hour, { ...earlier, loadTenths: async () => tenths });
    }
  }
}

/** Replaces everything from the start of `run` onwards. */
export async function spliceForecast(timeline: Timeline, run: ModelRun, replacedRunHour: number | null): Promise<void> {
  const earlierEstimate = timeline.get(run.runHour);
  const provisionalEndHour = (replacedRunHour ?? Infinity) + MAX_PROVISIONAL_LEAD_HOURS;
  for (const hour of timeline.keys()) {
    if (hour >= Math.min(run.runHour, provisionalEndHour)) timeline.delete(hour);
  }
  for (let step = 0; step <= run.lastStep; step++) timeline.set(run.runHour + step, createRunHour(run, step));
  await joinAtBoundary(timeline, run.runHour, earlierEstimate);
}

/** Inserts a run that precedes the forecast. Its last step only measures the discontinuity to the following run. */
export async function spliceHistory(timeline: Timeline, run: ModelRun): Promise<void> {
  const earlierEstimate = timeline.get(run.runHour);
  for (let step = 0; step < run.lastStep; step++) timeline.set(run.runHour + step, createRunHour(run, step));
  await joinAtBoundary(timeline, run.runHour + run.lastStep, createRunHour(run, run.lastStep));
  await joinAtBoundary(timeline, run.runHour, earlierEstimate);
}
