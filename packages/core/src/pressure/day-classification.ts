import type { HourRange } from '../time';
import { getDropTenths, getPressureTenths, getRiseTenths, type PressureSeries } from './series';

export const DROP_DAY_THRESHOLD_TENTHS = 40;
const MIN_DEFINED_CHANGE_COUNT = 18;
const MIN_RANGE_VALUE_COUNT = 20;

/** Each property is null when too many hours are missing to determine it. */
export interface DayClassification {
  maxDropTenths: number | null;
  isDropDay: boolean | null;
  maxRiseTenths: number | null;
  isRiseDay: boolean | null;
  dailyRangeTenths: number | null;
}

function findMaximum(values: number[]): number | null {
  return values.length === 0 ? null : Math.max(...values);
}

function hasThresholdChange(changes: number[]): boolean | null {
  if (changes.some((tenths) => tenths >= DROP_DAY_THRESHOLD_TENTHS)) return true;
  return changes.length >= MIN_DEFINED_CHANGE_COUNT ? false : null;
}

/** @param dayHours The hours of one local day, from `getDayHours`. */
export function classifyDay(series: PressureSeries, dayHours: HourRange): DayClassification {
  const collectValues = (getValue: typeof getPressureTenths): number[] => {
    const values: number[] = [];
    for (let hour = dayHours.startHour; hour < dayHours.endHour; hour++) {
      const value = getValue(series, hour);
      if (value !== null) values.push(value);
    }
    return values;
  };
  const drops = collectValues(getDropTenths);
  const rises = collectValues(getRiseTenths);
  const pressures = collectValues(getPressureTenths);
  return {
    maxDropTenths: findMaximum(drops),
    isDropDay: hasThresholdChange(drops),
    maxRiseTenths: findMaximum(rises),
    isRiseDay: hasThresholdChange(rises),
    dailyRangeTenths:
      pressures.length >= MIN_RANGE_VALUE_COUNT ? Math.max(...pressures) - Math.min(...pressures) : null,
  };
}
