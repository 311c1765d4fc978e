import type { SeriesRequest } from '@pressure-log/core/counts';
import { getCellKey, type PressureSeries } from '@pressure-log/core/pressure';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../services/context';
import { STORED_HISTORY_QUERY_KEY } from './query-keys';

export interface PressureHistoryResult {
  /** `notDownloaded`: some series is absent and cannot be downloaded now. */
  status: 'loading' | 'notDownloaded' | 'ready';
  /** The series that are available, by `getCellKey`. */
  seriesByCell: ReadonlyMap<string, PressureSeries>;
}

/**
 * Returns stored pressure at once, and downloads what is missing in the background.
 *
 * @param requests At most one per cell; see `mergeSeriesRequests`.
 */
export function usePressureHistory(requests: readonly SeriesRequest[]): PressureHistoryResult {
  const { pressureHistory } = useServices();
  const { data, isFetching: isReading } = useQuery({
    queryKey: [STORED_HISTORY_QUERY_KEY, requests],
    queryFn: async () => {
      const seriesList = await Promise.all(requests.map((request) => pressureHistory.readSeries(request)));
      return seriesList.flatMap((series, index) =>
        series === null ? [] : [[getCellKey(requests[index]!.cell), series] as const],
      );
    },
    networkMode: 'always',
    staleTime: Infinity,
  });
  const { isFetching: isDownloading } = useQuery({
    queryKey: ['pressureHistoryDownload', requests],
    queryFn: () => Promise.all(requests.map((request) => pressureHistory.downloadSeries(request))),
  });

  const incompleteStatus = isReading || isDownloading ? 'loading' : 'notDownloaded';
  const status = (data?.length ?? 0) === requests.length ? 'ready' : incompleteStatus;
  return useMemo(() => ({ status, seriesByCell: new Map(data) }), [status, data]);
}
