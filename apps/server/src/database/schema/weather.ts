import { boolean, customType, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The pressure of a block of cells during one UTC day, in the format of weather/archive/tile-codec.ts. */
export const weatherTiles = pgTable(
  'weather_tiles',
  { epochDay: integer().notNull(), tileIndex: smallint().notNull(), data: bytea().notNull() },
  (table) => [primaryKey({ columns: [table.epochDay, table.tileIndex] })],
);

/** The hours that the tiles hold. Only hours with the same terrain (model and orography) can be subtracted. */
export const weatherHours = pgTable('weather_hours', {
  epochHour: integer().primaryKey(),
  terrainId: text().notNull(),
});

/** The GFS runs that need no further download. */
export const weatherRuns = pgTable('weather_runs', {
  runHour: integer().primaryKey(),
  terrainId: text().notNull(),
});

/** A single row that describes the run that supplies the forecast. It is absent until a run is loaded. */
export const weatherForecast = pgTable('weather_forecast', {
  id: boolean().primaryKey().default(true),
  model: text({ enum: ['gfs', 'ecmwf'] }).notNull(),
  runHour: integer().notNull(),
  terrainId: text().notNull(),
  /** One little-endian int16 per cell. */
  elevationMeters: bytea(),
  /** Replaced by every transaction that writes tiles. */
  dataVersion: uuid().notNull().defaultRandom(),
});
