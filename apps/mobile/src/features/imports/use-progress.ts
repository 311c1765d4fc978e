import type { ReportProgress } from '@pressure-log/core/imports';
import { useCallback, useState } from 'react';

/** Each report yields to the event loop, so that the screen renders and responds during a long task. */
export function useProgress(): [fraction: number, reportProgress: ReportProgress] {
  const [fraction, setFraction] = useState(0);
  const reportProgress = useCallback<ReportProgress>((nextFraction) => {
    setFraction(nextFraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  }, []);
  return [fraction, reportProgress];
}
