import type { GridCell, PressureSeries } from '@pressure-log/core/pressure';
import type { HourRange } from '@pressure-log/core/time';

export interface CellWeather {
  /** Exactly the requested hours. */
  series: PressureSeries;
  elevationMeters: number | null;
  /** The reference time of the newest model run, in epoch milliseconds. */
  modelRunTime: number;
}

export interface WeatherSource {
  /** Returns null until the first model run is loaded. */
  readCell(cell: GridCell, range: HourRange): Promise<CellWeather | null>;
}
