import type { Period } from '@pressure-log/core/periods';
import { useStoredValue } from '../../services/hooks';
import { PERIODS } from './period-store';

/** Returns the periods newest first, whether or not the period log is switched on. */
export function usePeriods(): readonly Period[] {
  return useStoredValue(PERIODS)[0];
}
