import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { weatherTiles } from '../../database/schema/weather';
import type { GlobalField } from './global-field';
import { decodeDay } from './tile-codec';

export async function readDay(transaction: Transaction, epochDay: number): Promise<GlobalField[]> {
  const rows = await transaction
    .select({ data: weatherTiles.data })
    .from(weatherTiles)
    .where(eq(weatherTiles.epochDay, epochDay))
    .orderBy(weatherTiles.tileIndex);
  return decodeDay(rows.map((row) => row.data));
}

/** Replaces the tiles of a day. */
export async function writeDay(transaction: Transaction, epochDay: number, tiles: readonly Buffer[]): Promise<void> {
  await transaction.delete(weatherTiles).where(eq(weatherTiles.epochDay, epochDay));
  // The driver sends one Buffer in binary, but an array of Buffers as hexadecimal text.
  await transaction.execute(sql`
    insert into ${weatherTiles} (epoch_day, tile_index, data)
    select ${epochDay}, ordinal - 1,
      substring(${Buffer.concat(tiles)}::bytea from (sum(length) over (order by ordinal) - length + 1)::int for length)
    from unnest(${sql.param(tiles.map((tile) => tile.length))}::int[]) with ordinality as tile(length, ordinal)`);
}
