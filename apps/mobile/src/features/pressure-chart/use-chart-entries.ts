import type { Entry } from '@pressure-log/core/entries';
import { HOUR_MS, type HourRange } from '@pressure-log/core/time';
import debounce from 'lodash/debounce';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/context';

const UPDATE_DELAY_MS = 250;

/** Returns the entries inside `range`, newest first. It lags the diary, so that a log's confirmation paints first. */
export function useChartEntries({ startHour, endHour }: HourRange): readonly Entry[] {
  const { state } = useServices().diary;
  const [entries, setEntries] = useState(state.getState().entries);

  useEffect(() => {
    const scheduleUpdate = debounce(() => setEntries(state.getState().entries), UPDATE_DELAY_MS);
    const unsubscribe = state.subscribe(() => scheduleUpdate());
    scheduleUpdate();
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [state]);

  return useMemo(() => {
    const findFirstIndexBefore = (hour: number): number =>
      sortedIndexBy<{ loggedFor: number }>(entries, { loggedFor: hour * HOUR_MS - 1 }, (entry) => -entry.loggedFor);
    return entries.slice(findFirstIndexBefore(endHour), findFirstIndexBefore(startHour));
  }, [entries, startHour, endHour]);
}
