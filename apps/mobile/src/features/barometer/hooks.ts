import type { BarometerReading } from '@pressure-log/core/entries';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { useStoredValue } from '../../services/hooks';
import { IS_BAROMETER_ON } from '../../storage/preferences';
import { deleteOrphanedReadings, findBarometerReading } from './reading-store';

/** Keeps the scan of all entries out of the path of a tap. */
const CLEANUP_DELAY_MS = 1000;

/** Returns null while the barometer is switched off. */
export function useBarometerReading(entryId: string | undefined): BarometerReading | null {
  const services = useServices();
  const [isOn] = useStoredValue(IS_BAROMETER_ON);
  return useStore(services.deviceValues.state, () =>
    isOn && entryId !== undefined ? findBarometerReading(services, entryId) : null,
  );
}

export function useBarometerCleanup(): void {
  const services = useServices();
  useEffect(() => {
    // A failed cleanup is repeated after the next change or launch.
    const scheduleCleanup = debounce(() => void deleteOrphanedReadings(services).catch(() => {}), CLEANUP_DELAY_MS);
    // A slow sensor can store its reading after the entry was deleted, so both stores are observed.
    const subscriptions = [services.diary, services.deviceValues].map(({ state }) =>
      state.subscribe(() => scheduleCleanup()),
    );
    scheduleCleanup();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      scheduleCleanup.cancel();
    };
  }, [services]);
}
