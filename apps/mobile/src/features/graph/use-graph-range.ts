import { getGraphBounds } from '@pressure-log/core/tiers';
import { toLocalDate, type HourRange } from '@pressure-log/core/time';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { useTier } from '../../services/hooks';
import { useCurrentHour } from '../../weather/forecast';
import { clampRange, getDaysRange } from './graph-range';

const DEFAULT_DAY_COUNT = 7;

interface GraphRange {
  range: HourRange;
  bounds: HourRange;
  showRecentDays: (dayCount: number) => void;
  updateRange: (update: (range: HourRange) => HourRange) => void;
}

/** The range never leaves the bounds of the tier, also when Pro expires while it is shown. */
export function useGraphRange(timeZone: string): GraphRange {
  const tier = useTier();
  const currentHour = useCurrentHour();
  const today = useStore(useServices().deviceState, ({ now }) => toLocalDate(now, timeZone));
  // A day count ends with today, and so moves on at midnight.
  const [selection, setSelection] = useState<number | HourRange>(DEFAULT_DAY_COUNT);

  return useMemo(() => {
    const bounds = getGraphBounds({ today, currentHour, timeZone }, tier);
    const resolveSelection = (value: number | HourRange): HourRange =>
      clampRange(typeof value === 'number' ? getDaysRange(today, value, timeZone) : value, bounds);
    return {
      range: resolveSelection(selection),
      bounds,
      showRecentDays: setSelection,
      updateRange: (update) => setSelection((value) => clampRange(update(resolveSelection(value)), bounds)),
    };
  }, [selection, today, currentHour, timeZone, tier]);
}
