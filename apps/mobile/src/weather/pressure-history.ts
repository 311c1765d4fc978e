/** Past pressure, kept per cell without expiry. The key `pressure/<cell>/<chunkIndex>` maps UTC epoch days to days. */
import type { SeriesRequest } from '@pressure-log/core/counts';
import {
  CHANGE_WINDOW_HOURS,
  getCellKey,
  sliceSeries,
  type GridCell,
  type PressureSeries,
} from '@pressure-log/core/pressure';
import {
  DAY_MS,
  fromEpochDay,
  HOUR_MS,
  HOURS_PER_DAY,
  toEpochHour,
  type Clock,
  type HourRange,
} from '@pressure-log/core/time';
import { MAX_PRESSURE_RANGE_DAYS, parseHourlyPressure, pressureResponseSchema } from '@pressure-log/core/weather';
import pLimit from 'p-limit';
import type { HttpClient } from '../api/http-client';
import type { KeyValueStore } from '../interfaces/key-value-store';

const DAYS_PER_CHUNK = 256;
/**
 * After an outage the server replaces days of an old forecast or of the fallback model. A copy that missed the
 * replacement would show a false drop next to the days that were downloaded later.
 */
const REVISION_PERIOD_MS = 30 * DAY_MS;
/** An older day with missing hours is requested again after this fraction of its age: old gaps are rarely filled. */
const RETRY_AGE_FRACTION = 1 / 30;

interface StoredDay {
  tenths: PressureSeries['tenths'];
  fetchedAt: number;
}
type Chunk = Record<number, StoredDay | undefined>;

interface PressureHistoryDependencies {
  storage: KeyValueStore;
  http: HttpClient;
  clock: Clock;
  onChange: () => void;
}

function getChunkKey(cell: GridCell, epochDay: number): string {
  return `pressure/${getCellKey(cell)}/${Math.floor(epochDay / DAYS_PER_CHUNK)}`;
}

function needsDownload(day: StoredDay | undefined, epochDay: number, now: number): boolean {
  if (day === undefined) return true;
  const ageAtFetchMs = day.fetchedAt - (epochDay + 1) * DAY_MS;
  const elapsedMs = Math.abs(now - day.fetchedAt);
  if (ageAtFetchMs < REVISION_PERIOD_MS) return elapsedMs > HOUR_MS;
  return day.tenths.includes(null) && elapsedMs > ageAtFetchMs * RETRY_AGE_FRACTION;
}

export class PressureHistory {
  private readonly runWrite = pLimit(1);
  private readonly runDownload = pLimit(1);

  constructor(private readonly dependencies: PressureHistoryDependencies) {}

  /**
   * Reads from storage only. Returns null if the range has not been downloaded. Hours after the last download are
   * missing values instead, so that the counts keep working while the phone is offline.
   */
  async readSeries({ cell, ...range }: SeriesRequest): Promise<PressureSeries | null> {
    const epochDays = this.listEpochDays(range);
    const days = await this.readDays(cell, epochDays);
    while (days.length > 1 && days.at(-1) === undefined) days.pop();
    if (days.includes(undefined)) return null;
    const startHour = (epochDays[0] ?? 0) * HOURS_PER_DAY;
    return sliceSeries({ startHour, tenths: days.flatMap((day) => day?.tenths ?? []) }, range);
  }

  /** Downloads the days of the range that are absent or may have changed. Rejects if a request fails. */
  downloadSeries({ cell, ...range }: SeriesRequest): Promise<void> {
    const { http, clock } = this.dependencies;
    return this.runDownload(async () => {
      const epochDays = this.listEpochDays(range);
      const days = await this.readDays(cell, epochDays);
      let pendingDays = epochDays.filter((epochDay, index) => needsDownload(days[index], epochDay, clock.getTime()));
      // Newest first, because the counts need those days.
      for (let endDay = pendingDays.at(-1); endDay !== undefined; endDay = pendingDays.at(-1)) {
        const earliestDay = endDay - MAX_PRESSURE_RANGE_DAYS + 1;
        const startDay = pendingDays.find((epochDay) => epochDay >= earliestDay) ?? endDay;
        const query = { ...cell, startDate: fromEpochDay(startDay), endDate: fromEpochDay(endDay) };
        const response = await http.requestJson(
          { method: 'GET', path: '/weather/pressure', query },
          pressureResponseSchema,
        );
        await this.saveSeries(cell, parseHourlyPressure(response.hourly));
        pendingDays = pendingDays.filter((epochDay) => epochDay < startDay);
      }
    });
  }

  /** Stores the past part of a series that was just downloaded and that consists of whole UTC days. */
  saveSeries(cell: GridCell, series: PressureSeries): Promise<void> {
    const { storage, clock, onChange } = this.dependencies;
    return this.runWrite(async () => {
      const endHour = Math.min(series.startHour + series.tenths.length, this.getHorizonHour());
      const range = { startHour: series.startHour, endHour };
      const pastSeries = sliceSeries(series, range);
      const epochDays = this.listEpochDays(range);
      const chunks = await this.readChunks(cell, epochDays);
      for (const epochDay of epochDays) {
        const chunk = chunks.get(getChunkKey(cell, epochDay))!;
        const startHour = epochDay * HOURS_PER_DAY;
        const { tenths } = sliceSeries(pastSeries, { startHour, endHour: startHour + HOURS_PER_DAY });
        // A server that is still filling its archive must not erase what the phone has.
        const isEmpty = tenths.every((value) => value === null);
        chunk[epochDay] = {
          tenths: isEmpty ? (chunk[epochDay]?.tenths ?? tenths) : tenths,
          fetchedAt: clock.getTime(),
        };
      }
      await storage.setMany(Object.fromEntries([...chunks].map(([key, chunk]) => [key, JSON.stringify(chunk)])));
      onChange();
    });
  }

  /** The drop at the current hour needs the value six hours ahead; later hours are not history. */
  private getHorizonHour(): number {
    return toEpochHour(this.dependencies.clock.getTime()) + CHANGE_WINDOW_HOURS + 1;
  }

  private listEpochDays({ startHour, endHour }: HourRange): number[] {
    const startDay = Math.floor(startHour / HOURS_PER_DAY);
    const endDay = Math.ceil(Math.min(endHour, this.getHorizonHour()) / HOURS_PER_DAY);
    return Array.from({ length: Math.max(0, endDay - startDay) }, (_, index) => startDay + index);
  }

  private async readChunks(cell: GridCell, epochDays: number[]): Promise<Map<string, Chunk>> {
    const keys = [...new Set(epochDays.map((epochDay) => getChunkKey(cell, epochDay)))];
    const texts = await this.dependencies.storage.getMany(keys);
    return new Map(keys.map((key) => [key, JSON.parse(texts[key] ?? '{}') as Chunk]));
  }

  private async readDays(cell: GridCell, epochDays: number[]): Promise<(StoredDay | undefined)[]> {
    const chunks = await this.readChunks(cell, epochDays);
    return epochDays.map((epochDay) => chunks.get(getChunkKey(cell, epochDay))?.[epochDay]);
  }
}
