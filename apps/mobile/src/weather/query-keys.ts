import { getCellKey, type GridCell } from '@pressure-log/core/pressure';

export const STORED_HISTORY_QUERY_KEY = 'storedPressureHistory';

export function getForecastQueryKey(cell: GridCell | null): readonly unknown[] {
  return ['forecast', cell && getCellKey(cell)];
}
