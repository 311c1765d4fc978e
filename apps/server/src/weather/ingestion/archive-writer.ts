import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { CHANGE_WINDOW_HOURS } from '@pressure-log/core/pressure';
import { HOURS_PER_DAY } from '@pressure-log/core/time';
import { and, eq, gte, inArray } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { LRUCache } from 'lru-cache';
import type { Transaction } from '../../database/connection';
import { weatherForecast, weatherHours, weatherRuns } from '../../database/schema/weather';
import { readDay, writeDay } from '../archive/day-store';
import type { GlobalField } from '../archive/global-field';
import { encodeDay } from '../archive/tile-codec';
import { GFS_RUN_INTERVAL_HOURS } from '../download/models';
import type { ModelRun } from './model-run';
import { spliceForecast, spliceHistory, type Timeline } from './timeline';

export type RunIdentity = Pick<ModelRun, 'model' | 'runHour'>;

function getEpochDay(epochHour: number): number {
  return Math.floor(epochHour / HOURS_PER_DAY);
}

async function readTimeline(transaction: Transaction, startDay: number): Promise<Timeline> {
  const dayCache = new LRUCache<number, GlobalField[]>({
    max: 2,
    fetchMethod: (epochDay) => readDay(transaction, epochDay),
  });
  const rows = await transaction
    .select()
    .from(weatherHours)
    .where(gte(weatherHours.epochHour, startDay * HOURS_PER_DAY));
  return new Map(
    rows.map(({ epochHour, terrainId }) => [
      epochHour,
      {
        terrainId,
        loadTenths: async () => (await dayCache.forceFetch(getEpochDay(epochHour)))[epochHour % HOURS_PER_DAY]!,
      },
    ]),
  );
}

function listDayHours(epochDay: number): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, index) => epochDay * HOURS_PER_DAY + index);
}

/** Returns no tiles for a day without any hour. */
async function encodeTimelineDay(timeline: Timeline, epochDay: number): Promise<Buffer[]> {
  const fields: (GlobalField | null)[] = [];
  for (const epochHour of listDayHours(epochDay)) {
    // Lets the write of the previous day proceed.
    await yieldToEventLoop();
    fields.push((await timeline.get(epochHour)?.loadTenths()) ?? null);
  }
  return fields.every((field) => field === null) ? [] : encodeDay(fields);
}

/** Encodes each day while PostgreSQL stores the one before it. */
async function writeTimelineDays(transaction: Transaction, timeline: Timeline, epochDays: number[]): Promise<void> {
  let pendingWrite = Promise.resolve();
  try {
    for (const epochDay of epochDays) {
      const [tiles] = await Promise.all([encodeTimelineDay(timeline, epochDay), pendingWrite]);
      pendingWrite = writeDay(transaction, epochDay, tiles);
    }
  } finally {
    // A statement that was sent after the rollback would commit on its own.
    await pendingWrite;
  }
  const epochHours = epochDays.flatMap(listDayHours);
  const rows = epochHours.flatMap((epochHour) => {
    const hour = timeline.get(epochHour);
    return hour === undefined ? [] : { epochHour, terrainId: hour.terrainId };
  });
  await transaction.delete(weatherHours).where(inArray(weatherHours.epochHour, epochHours));
  if (rows.length > 0) await transaction.insert(weatherHours).values(rows);
}

/** Rewrites the days that `editTimeline` changes, which lie at most six hours before `earliestRunHour`. */
async function updateTimeline(
  transaction: Transaction,
  earliestRunHour: number,
  editTimeline: (timeline: Timeline) => Promise<void>,
): Promise<void> {
  const storedTimeline = await readTimeline(transaction, getEpochDay(earliestRunHour - CHANGE_WINDOW_HOURS));
  const timeline = new Map(storedTimeline);
  await editTimeline(timeline);
  const changedHours = [...storedTimeline.keys(), ...timeline.keys()]
    .filter((hour) => timeline.get(hour) !== storedTimeline.get(hour))
    .sort((first, second) => first - second);
  await writeTimelineDays(transaction, timeline, [...new Set(changedHours.map(getEpochDay))]);
  await transaction.update(weatherForecast).set({ dataVersion: crypto.randomUUID() });
}

/** @param timeline The timeline before the run is spliced in. */
async function recordGfsRun(
  transaction: Transaction,
  timeline: Timeline,
  { runHour, terrainId }: ModelRun,
): Promise<void> {
  await transaction.insert(weatherRuns).values({ runHour, terrainId });
  if (timeline.get(runHour)?.terrainId === terrainId) return;
  // The archive lacks the preceding run's value at this boundary. Loading that run again joins the two, and restores
  // any of its hours that were erased next to another model.
  await transaction
    .delete(weatherRuns)
    .where(and(eq(weatherRuns.runHour, runHour - GFS_RUN_INTERVAL_HOURS), eq(weatherRuns.terrainId, terrainId)));
}

/** Each store is one transaction. The caller must hold the ingestion lock. */
export class ArchiveWriter {
  constructor(private readonly database: NodePgDatabase) {}

  async readForecastRun(): Promise<RunIdentity | null> {
    const { model, runHour } = weatherForecast;
    return (await this.database.select({ model, runHour }).from(weatherForecast))[0] ?? null;
  }

  async readLoadedRunHours(earliestRunHour: number): Promise<Set<number>> {
    const { runHour } = weatherRuns;
    const rows = await this.database.select({ runHour }).from(weatherRuns).where(gte(runHour, earliestRunHour));
    return new Set(rows.map((row) => row.runHour));
  }

  async storeForecast(run: ModelRun): Promise<void> {
    const { model, runHour, terrainId, elevationMeters } = run;
    const replacedRunHour = (await this.readForecastRun())?.runHour ?? null;
    await this.database.transaction(async (transaction) => {
      await transaction.delete(weatherForecast);
      await transaction.insert(weatherForecast).values({ model, runHour, terrainId, elevationMeters });
      await transaction.delete(weatherRuns).where(gte(weatherRuns.runHour, runHour));
      await updateTimeline(transaction, Math.min(runHour, replacedRunHour ?? runHour), async (timeline) => {
        if (model === 'gfs') await recordGfsRun(transaction, timeline, run);
        await spliceForecast(timeline, run, replacedRunHour);
      });
    });
  }

  /** @param runs At least one GFS run, newest first. */
  async storeHistory(runs: readonly ModelRun[]): Promise<void> {
    await this.database.transaction((transaction) =>
      updateTimeline(transaction, runs.at(-1)!.runHour, async (timeline) => {
        for (const run of runs) {
          await recordGfsRun(transaction, timeline, run);
          await spliceHistory(timeline, run);
        }
      }),
    );
  }
}
