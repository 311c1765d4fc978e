import { getCellKey, type GridCell } from '@pressure-log/core/pressure';

export const FORECAST_QUERY_KEY = 'forecast';
export const STORED_HISTORY_QUERY_KEY = 'storedPressureHistory';

export function getForecastQueryKey(cell: GridCell | null): readonly unknown[] {
  return [FORECAST_QUERY_KEY, cell && getCellKey(cell)];
}
