import type { GridCell } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, type HourRange } from '@pressure-log/core/time';
import { group } from 'd3-array';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { weatherForecast, weatherTiles } from '../../database/schema/weather';
import { getPointIndex } from '../grib/grid';
import type { CellWeather, WeatherSource } from '../weather-source';
import { ARCHIVE_GRID } from './global-field';
import { decodeCellDay, getTilePosition, type TilePosition } from './tile-codec';

/** Bounds the memory of a result set and the time for which decoding it blocks the event loop. */
const MAX_ROWS_PER_QUERY = 1000;

interface CellRead {
  position: TilePosition;
  weather: CellWeather & { series: { tenths: (number | null)[] } };
}

export function createArchiveSource(database: Database): WeatherSource {
  const { runHour, terrainId, dataVersion, elevationMeters } = weatherForecast;
  const { epochDay, tileIndex, data } = weatherTiles;
  const forecastQuery = database
    .select({ runHour, terrainId, dataVersion })
    .from(weatherForecast)
    .prepare('read_forecast');
  // One statement reads one snapshot, so all days of a cell and its run time belong together.
  const tilesQuery = database
    .select({ epochDay, tileIndex, data, runHour: sql<number>`(select ${runHour} from ${weatherForecast})` })
    .from(weatherTiles)
    .where(
      sql`${epochDay} = any(${sql.placeholder('epochDays')}) and ${tileIndex} = any(${sql.placeholder('tileIndexes')})`,
    )
    .prepare('read_tiles');
  const terrainCache = new LRUCache<string, { elevationMeters: Buffer | null }>({
    max: 2,
    fetchMethod: async () => (await database.select({ elevationMeters }).from(weatherForecast))[0],
  });

  async function readCells(
    cells: readonly GridCell[],
    { startHour, endHour }: HourRange,
  ): Promise<CellWeather[] | null> {
    const [forecast] = await forecastQuery.execute();
    if (forecast === undefined) return null;
    const terrain = await terrainCache.forceFetch(forecast.terrainId);
    const reads = cells.map((cell): CellRead => ({
      position: getTilePosition(cell),
      weather: {
        series: { startHour, tenths: new Array<number | null>(endHour - startHour).fill(null) },
        elevationMeters: terrain.elevationMeters?.readInt16LE(2 * getPointIndex(ARCHIVE_GRID, cell)) ?? null,
        modelRunTime: forecast.runHour * HOUR_MS,
      },
    }));

    const startDay = Math.floor(startHour / HOURS_PER_DAY);
    const epochDays = Array.from(
      { length: Math.ceil(endHour / HOURS_PER_DAY) - startDay },
      (_, index) => startDay + index,
    );
    const readsByTile = group(reads, ({ position }) => position.tileIndex);
    const pendingTileIndexes = [...readsByTile.keys()];
    while (pendingTileIndexes.length > 0) {
      const tileIndexes = pendingTileIndexes.splice(0, Math.ceil(MAX_ROWS_PER_QUERY / epochDays.length));
      for (const row of await tilesQuery.execute({ epochDays, tileIndexes })) {
        for (const { position, weather } of readsByTile.get(row.tileIndex)!) {
          decodeCellDay(row.data, position, weather.series.tenths, row.epochDay * HOURS_PER_DAY - startHour);
          weather.modelRunTime = row.runHour * HOUR_MS;
        }
      }
    }
    return reads.map((read) => read.weather);
  }

  return {
    async readStatus() {
      const [forecast] = await forecastQuery.execute();
      return forecast === undefined
        ? null
        : { modelRunTime: forecast.runHour * HOUR_MS, dataVersion: forecast.dataVersion };
    },
    readCell: async (cell, range) => (await readCells([cell], range))?.[0] ?? null,
    readCells,
  };
}
