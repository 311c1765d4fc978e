import { createWatchEntry } from '@pressure-log/core/companions';
import type { Adapters } from '../../interfaces/adapters';
import { loadServices, readDeviceState } from '../../services/services';
import { IS_ONBOARDED } from '../../storage/preferences';
import { createForecastQuery, findCachedEntryPressure } from '../../weather/forecast';
import { publishSnapshot } from './publish-snapshot';

/** Stores each tap in the inbox as an entry. If it rejects, or Onboarding is incomplete, the taps stay queued. */
export async function importWatchTaps(adapters: Adapters): Promise<void> {
  const taps = await adapters.watchBridge.listTaps();
  if (taps.length === 0) return;
  const services = await loadServices(adapters);
  if (!services.preferences.getValue(IS_ONBOARDED)) return;
  const phone = { cell: services.diary.findCurrentCell(), timeZone: readDeviceState(adapters).timeZone };
  await services.diary.insertEntries(
    taps
      .map((tap) => createWatchEntry(tap, phone))
      .map((entry) => ({ ...entry, pressure: findCachedEntryPressure(services, entry) })),
  );
  await adapters.watchBridge.confirmTaps(taps.map((tap) => tap.id));
}

async function refreshCompanions(adapters: Adapters): Promise<void> {
  const services = await loadServices(adapters);
  const cell = services.diary.findCurrentCell();
  if (cell === null || !services.preferences.getValue(IS_ONBOARDED)) return;
  // Connectivity is not observed in the background, and a paused query would outlast the task.
  await services.queryClient.prefetchQuery({ ...createForecastQuery(services, cell), networkMode: 'always' });
  await Promise.allSettled([publishSnapshot(services), importWatchTaps(adapters)]);
  // This uploads the taps, and confirms Pro for a user who only looks at the widget.
  await services.session.syncNow();
}

/** Registers the work that must also run when the system launches the app without its screens. */
export function registerCompanionTasks(adapters: Adapters): void {
  const startImport = (): void => void importWatchTaps(adapters).catch(() => {});
  adapters.backgroundRefresh.registerTask(() => refreshCompanions(adapters));
  adapters.watchBridge.addTapListener(startImport);
  // The tap that caused this launch arrived before the listener existed.
  startImport();
}
