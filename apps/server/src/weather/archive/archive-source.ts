import type { GridCell } from '@pressure-log/core/pressure';
import { HOUR_MS, HOURS_PER_DAY, type HourRange } from '@pressure-log/core/time';
import { sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { weatherForecast, weatherTiles } from '../../database/schema/weather';
import { getPointIndex } from '../grib/grid';
import type { CellWeather, WeatherSource } from '../weather-source';
import { coalesceReads } from './coalesce-reads';
import { ARCHIVE_GRID } from './global-field';
import { decodeCell, getTilePosition } from './tile-codec';

/** Bounds the memory of a result set and the time for which decoding it blocks the event loop. */
const MAX_STRIPS_PER_QUERY = 1000;

/** The SQL expression for one offset in the header of a tile. */
function selectStripOffset(stripIndex: SQL): SQL {
  const { data } = weatherTiles;
  return sql`(256 * get_byte(${data}, 2 * (${stripIndex})) + get_byte(${data}, 2 * (${stripIndex}) + 1))`;
}

export function createArchiveSource(database: Database): WeatherSource {
  const { runHour, terrainId, dataVersion, elevationMeters } = weatherForecast;
  const { epochDay, tileIndex, data } = weatherTiles;
  const forecastQuery = database
    .select({ runHour, terrainId, dataVersion })
    .from(weatherForecast)
    .prepare('read_forecast');
  const readForecast = coalesceReads(async () => (await forecastQuery.execute())[0]);
  const stripStart = selectStripOffset(sql`cell.strip_index`);
  const stripEnd = selectStripOffset(sql`cell.strip_index + 1`);
  // One statement reads one snapshot, so all days of a cell and its run time belong together.
  const stripsQuery = database
    .select({
      strips: sql<Buffer>`(
        select coalesce(string_agg(
          int4send(${epochDay}) || substring(${data} from ${stripStart} + 1 for ${stripEnd} - ${stripStart}), ''
        ), '') || int4send(0)
        from ${weatherTiles}
        where ${epochDay} = any(${sql.placeholder('epochDays')}) and ${tileIndex} = cell.tile_index)`,
      runHour: sql<number>`(select ${runHour} from ${weatherForecast})`,
    })
    .from(
      sql`unnest(${sql.placeholder('tileIndexes')}::smallint[], ${sql.placeholder('stripIndexes')}::int[])
        with ordinality as cell(tile_index, strip_index, ordinal)`,
    )
    .orderBy(sql`cell.ordinal`)
    .prepare('read_strips');
  const terrainCache = new LRUCache<string, { elevationMeters: Buffer | null }>({
    max: 2,
    fetchMethod: async () => (await database.select({ elevationMeters }).from(weatherForecast))[0],
  });

  async function readCells(cells: readonly GridCell[], range: HourRange): Promise<CellWeather[] | null> {
    const forecast = await readForecast();
    if (forecast === undefined) return null;
    const terrain = await terrainCache.forceFetch(forecast.terrainId);
    const { startHour, endHour } = range;
    const startDay = Math.floor(startHour / HOURS_PER_DAY);
    const epochDays = Array.from(
      { length: Math.ceil(endHour / HOURS_PER_DAY) - startDay },
      (_, index) => startDay + index,
    );
    const batchSize = Math.ceil(MAX_STRIPS_PER_QUERY / epochDays.length);
    const results: CellWeather[] = [];
    while (results.length < cells.length) {
      const batch = cells.slice(results.length, results.length + batchSize);
      const positions = batch.map(getTilePosition);
      const rows = await stripsQuery.execute({
        epochDays,
        tileIndexes: positions.map((position) => position.tileIndex),
        stripIndexes: positions.map((position) => position.stripIndex),
      });
      for (const [index, row] of rows.entries()) {
        results.push({
          series: { startHour, tenths: decodeCell(row.strips, positions[index]!.column, range) },
          elevationMeters: terrain.elevationMeters?.readInt16LE(2 * getPointIndex(ARCHIVE_GRID, batch[index]!)) ?? null,
          modelRunTime: row.runHour * HOUR_MS,
        });
      }
    }
    return results;
  }

  return {
    async readStatus() {
      const forecast = await readForecast();
      return forecast === undefined
        ? null
        : { modelRunTime: forecast.runHour * HOUR_MS, dataVersion: forecast.dataVersion };
    },
    readCell: async (cell, range) => (await readCells([cell], range))?.[0] ?? null,
    readCells,
  };
}
