import { getEntryEpochDay, type Entry } from '@pressure-log/core/entries';
import { getCellKey, type PressureSeries } from '@pressure-log/core/pressure';
import { HOURS_PER_DAY } from '@pressure-log/core/time';
import { usePressureHistory } from '../../weather/use-pressure-history';

/** Requests are aligned to blocks, so that neighbouring rows share one query and only visible blocks are read. */
const BLOCK_DAYS = 16;
/** Covers any UTC offset and the hours that a row shows around its entry. */
const MARGIN_DAYS = 2;

/** Returns the pressure around the day of an entry, or null while it is unavailable. */
export function useEntrySeries(entry: Entry): PressureSeries | null {
  const { cell } = entry;
  const blockStartDay = Math.floor(getEntryEpochDay(entry) / BLOCK_DAYS) * BLOCK_DAYS;
  const startHour = (blockStartDay - MARGIN_DAYS) * HOURS_PER_DAY;
  const endHour = (blockStartDay + BLOCK_DAYS + MARGIN_DAYS) * HOURS_PER_DAY;
  const { seriesByCell } = usePressureHistory(cell === null ? [] : [{ cell, startHour, endHour }]);
  return (cell && seriesByCell.get(getCellKey(cell))) ?? null;
}
