import { COUNT_WINDOW_DAYS, listRequiredSeries, listWindowDays, mergeSeriesRequests } from '@pressure-log/core/counts';
import { getEntryPressureTenths, readEntryPressure, type Entry, type EntryFields } from '@pressure-log/core/entries';
import { findCurrentLocation } from '@pressure-log/core/locations';
import { isSameCell } from '@pressure-log/core/pressure';
import { MINUTE_MS, toEpochHour, toLocalDate } from '@pressure-log/core/time';
import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';
import type { Services } from '../services/services';
import { FORECAST_QUERY_KEY } from './query-keys';

const DEBOUNCE_MS = 200;
/** Bounds the synchronous work that a tap can wait for when years of imported entries lack pressure. */
const BATCH_ENTRY_COUNT = 750;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

type BackfillServices = Pick<Services, 'deviceState' | 'diary' | 'pressureHistory' | 'queryClient'>;

async function fillCells({ diary }: BackfillServices): Promise<void> {
  const { entries, locations } = diary.state.getState();
  const location = findCurrentLocation(locations);
  if (location === null) return;
  const ids = entries.filter((entry) => entry.cell === null).map((entry) => entry.id);
  await diary.updateEntries(ids, (fields) => ({ cell: fields.cell ?? location.cell }));
}

async function fillPressures({ diary, pressureHistory }: BackfillServices, entries: readonly Entry[]): Promise<void> {
  const requests = entries.flatMap(({ cell, loggedFor }) =>
    cell === null ? [] : { cell, startHour: toEpochHour(loggedFor), endHour: toEpochHour(loggedFor) + 1 },
  );
  for (const request of mergeSeriesRequests(requests)) {
    await pressureHistory.downloadSeries(request);
    const series = await pressureHistory.readSeries(request);
    if (series === null) continue;
    const readPressure = (fields: EntryFields): EntryFields['pressure'] =>
      fields.cell !== null && isSameCell(fields.cell, request.cell) ? readEntryPressure(fields, series) : null;
    const ids = entries.filter((entry) => readPressure(entry) !== null).map((entry) => entry.id);
    // The entry may have been edited during the download, so the value is read again from its current fields.
    await diary.updateEntries(ids, (fields) => ({ pressure: readPressure(fields) ?? fields.pressure }));
  }
}

/** The forecast stores the history of the current cell only; the counts also need that of cells visited earlier. */
async function downloadCountHistory({ deviceState, diary, pressureHistory }: BackfillServices): Promise<void> {
  const { entries, locations } = diary.state.getState();
  const { now, timeZone } = deviceState.getState();
  const currentCell = findCurrentLocation(locations)?.cell;
  for (const request of listRequiredSeries(listWindowDays(entries, toLocalDate(now, timeZone), COUNT_WINDOW_DAYS))) {
    if (currentCell === undefined || !isSameCell(request.cell, currentCell))
      await pressureHistory.downloadSeries(request);
  }
}

/**
 * Fills in the cell and the pressure of entries that lack them, and stores the history that the counts need offline.
 * Returns the function that stops it.
 */
export function startEntryBackfill(services: BackfillServices): () => void {
  // Entries older than the archive never get a value, and must not be looked up again after every tap.
  let attemptedEntries = new WeakSet<Entry>();

  async function runPass(): Promise<void> {
    await fillCells(services);
    if (!onlineManager.isOnline()) return;
    const { entries } = services.diary.state.getState();
    const incompleteEntries = entries.filter(
      (entry) => getEntryPressureTenths(entry) === null && !attemptedEntries.has(entry),
    );
    for (const batch of chunk(incompleteEntries, BATCH_ENTRY_COUNT)) {
      await fillPressures(services, batch);
      for (const entry of batch) attemptedEntries.add(entry);
    }
    await downloadCountHistory(services);
  }

  // A failed pass leaves its entries incomplete, so the next pass repeats it.
  const schedulePass = debounce(() => void runPass().catch(() => {}), DEBOUNCE_MS);
  function scheduleFullPass(): void {
    attemptedEntries = new WeakSet();
    schedulePass();
  }

  const interval = setInterval(scheduleFullPass, RETRY_INTERVAL_MS);
  const subscriptions = [
    services.diary.state.subscribe(() => schedulePass()),
    onlineManager.subscribe(scheduleFullPass),
    focusManager.subscribe(scheduleFullPass),
    // A forecast that arrives shows that the server answers again.
    services.queryClient.getQueryCache().subscribe((event) => {
      const isSuccess = event.type === 'updated' && event.action.type === 'success';
      if (isSuccess && matchQuery({ queryKey: [FORECAST_QUERY_KEY] }, event.query)) scheduleFullPass();
    }),
  ];
  schedulePass();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearInterval(interval);
    schedulePass.cancel();
  };
}
