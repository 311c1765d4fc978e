import type { SeriesRequest } from '@pressure-log/core/counts';
import { getCellKey, type PressureSeries } from '@pressure-log/core/pressure';
import type { PressureHistory } from './pressure-history';

/** Returns the series by `getCellKey`. One that is not stored and cannot be downloaded is absent. */
export async function loadSeriesByCell(
  pressureHistory: PressureHistory,
  requests: readonly SeriesRequest[],
): Promise<Map<string, PressureSeries>> {
  try {
    for (const request of requests) await pressureHistory.downloadSeries(request);
  } catch {
    // The stored series are used. Further requests would each wait for the same timeout.
  }
  const seriesByCell = new Map<string, PressureSeries>();
  for (const request of requests) {
    const series = await pressureHistory.readSeries(request);
    if (series !== null) seriesByCell.set(getCellKey(request.cell), series);
  }
  return seriesByCell;
}
