import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { weatherTiles } from '../../database/schema/weather';
import type { GlobalField } from './global-field';
import { decodeDay, encodeDay } from './tile-codec';

export async function readDay(transaction: Transaction, epochDay: number): Promise<GlobalField[]> {
  const rows = await transaction
    .select({ data: weatherTiles.data })
    .from(weatherTiles)
    .where(eq(weatherTiles.epochDay, epochDay))
    .orderBy(weatherTiles.tileIndex);
  return decodeDay(rows.map((row) => row.data));
}

/** Replaces the tiles of a day with its 24 fields, null for a missing hour. */
export async function writeDay(
  transaction: Transaction,
  epochDay: number,
  hourlyFields: readonly (GlobalField | null)[],
): Promise<void> {
  await transaction.delete(weatherTiles).where(eq(weatherTiles.epochDay, epochDay));
  if (hourlyFields.every((field) => field === null)) return;
  const tiles = encodeDay(hourlyFields);
  // The driver sends one Buffer in binary, but an array of Buffers as hexadecimal text.
  await transaction.execute(sql`
    insert into ${weatherTiles} (epoch_day, tile_index, data)
    select ${epochDay}, ordinal - 1,
      substring(${Buffer.concat(tiles)}::bytea from (sum(length) over (order by ordinal) - length + 1)::int for length)
    from unnest(${sql.param(tiles.map((tile) => tile.length))}::int[]) with ordinality as tile(length, ordinal)`);
}
