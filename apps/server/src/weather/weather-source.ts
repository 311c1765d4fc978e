import type { GridCell, PressureSeries } from '@pressure-log/core/pressure';
import type { HourRange } from '@pressure-log/core/time';

export interface WeatherStatus {
  /** The reference time of the model run that supplies the forecast, in epoch milliseconds. */
  modelRunTime: number;
  /** An opaque value that changes whenever any series or `modelRunTime` changes. */
  dataVersion: string;
}

export interface CellWeather {
  /** Exactly the requested hours. */
  series: PressureSeries;
  elevationMeters: number | null;
  /** The reference time of the model run that supplies the forecast, in epoch milliseconds. */
  modelRunTime: number;
}

/** Each method returns null until the first model run is loaded. */
export interface WeatherSource {
  /** Reads one row at most, so callers can validate a cache with it. */
  readStatus(): Promise<WeatherStatus | null>;
  readCell(cell: GridCell, range: HourRange): Promise<CellWeather | null>;
  /** Returns one result per cell, in the order of `cells`. Many cells share one query. */
  readCells(cells: readonly GridCell[], range: HourRange): Promise<CellWeather[] | null>;
}
