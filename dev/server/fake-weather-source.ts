import { getCellKey, sliceSeries, type GridCell, type PressureSeries } from '@pressure-log/core/pressure';
import { HOUR_MS, type Clock, type HourRange } from '@pressure-log/core/time';
import type { CellWeather, WeatherSource, WeatherStatus } from '../../apps/server/src/weather';

const RUN_INTERVAL_MS = 6 * HOUR_MS;
const PUBLICATION_DELAY_MS = 5 * HOUR_MS;
const SEA_LEVEL_TENTHS = 10_145;
const TENTHS_PER_METER = 1.2;

/** The pattern repeats after 1,250 days. Every period below divides it, so the repetition has no discontinuity. */
const PATTERN_HOUR_COUNT = 30_000;

function getWave(hour: number, cycleCount: number): number {
  return Math.sin((2 * Math.PI * hour * cycleCount) / PATTERN_HOUR_COUNT);
}

/** A front about every three days, with a fast fall and a slow recovery, on top of slower pressure systems. */
const SYNOPTIC_TENTHS = Float64Array.from({ length: PATTERN_HOUR_COUNT }, (_, hour) => {
  const frontPhase = (2 * Math.PI * hour * 437) / PATTERN_HOUR_COUNT + 0.5 * getWave(hour, 97);
  const frontShape = -Math.atan2(0.62 * Math.sin(frontPhase), 1 - 0.62 * Math.cos(frontPhase));
  // Some fronts bring a deep trough, which ends in a fast rise.
  const troughTenths = Math.max(0, 75 * getWave(hour, 131)) * Math.exp(6 * (Math.cos(frontPhase - 0.5) - 1));
  return (66 + 12 * getWave(hour, 163)) * frontShape - troughTenths + 38 * getWave(hour, 113) + 25 * getWave(hour, 41);
});

/** The atmospheric tide by local solar hour, with maxima at 10:00 and 22:00. */
const TIDE_TENTHS = Float64Array.from({ length: 12 }, (_, hour) => 4 * Math.cos((Math.PI * (hour - 10)) / 6));

function getPeriodicValue(values: Float64Array, index: number): number {
  return values.at(index % values.length)!;
}

function getElevationMeters({ lat, lon }: GridCell): number {
  return Math.round(35 + 30 * Math.sin(3 * lat + 5 * lon));
}

function generateSeries(cell: GridCell, { startHour, endHour }: HourRange): PressureSeries {
  const meanTenths = SEA_LEVEL_TENTHS - TENTHS_PER_METER * getElevationMeters(cell);
  // Systems travel eastward, so neighbouring cells see the same front at nearly the same time.
  const delayHours = Math.round(2 * cell.lon + 3 * cell.lat);
  const solarOffsetHours = Math.round(cell.lon / 15);
  const tenths: number[] = [];
  for (let hour = startHour; hour < endHour; hour++) {
    const synopticTenths = getPeriodicValue(SYNOPTIC_TENTHS, hour - delayHours);
    tenths.push(Math.round(meanTenths + synopticTenths + getPeriodicValue(TIDE_TENTHS, hour + solarOffsetHours)));
  }
  return { startHour, tenths };
}

/** Returns a fixed function of the cell and of absolute time, unless the cell's series was replaced. */
export class FakeWeatherSource implements WeatherSource {
  private readonly replacedSeriesByCell = new Map<string, PressureSeries>();
  replacementCount = 0;

  constructor(private readonly clock: Clock) {}

  /** Every hour outside `series` becomes missing. */
  replaceSeries(cell: GridCell, series: PressureSeries): void {
    this.replacedSeriesByCell.set(getCellKey(cell), series);
    this.replacementCount++;
  }

  async readStatus(): Promise<WeatherStatus> {
    const modelRunTime = this.getModelRunTime();
    return { modelRunTime, dataVersion: `${modelRunTime}-${this.replacementCount}` };
  }

  async readCell(cell: GridCell, range: HourRange): Promise<CellWeather> {
    const replacedSeries = this.replacedSeriesByCell.get(getCellKey(cell));
    return {
      series: replacedSeries === undefined ? generateSeries(cell, range) : sliceSeries(replacedSeries, range),
      elevationMeters: getElevationMeters(cell),
      modelRunTime: this.getModelRunTime(),
    };
  }

  readCells(cells: readonly GridCell[], range: HourRange): Promise<CellWeather[]> {
    return Promise.all(cells.map((cell) => this.readCell(cell, range)));
  }

  private getModelRunTime(): number {
    return Math.floor((this.clock.getTime() - PUBLICATION_DELAY_MS) / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
  }
}
