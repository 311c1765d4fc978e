import { COUNT_WINDOW_DAYS, listRequiredSeries, listWindowDays, mergeSeriesRequests } from '@pressure-log/core/counts';
import { getEntryPressureTenths, readEntryPressure, type Entry, type EntryFields } from '@pressure-log/core/entries';
import { findCurrentLocation } from '@pressure-log/core/locations';
import { isSameCell } from '@pressure-log/core/pressure';
import { DAY_MS, MINUTE_MS, toEpochHour, toLocalDate } from '@pressure-log/core/time';
import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';
import partition from 'lodash/partition';
import { z } from 'zod';
import type { Services } from '../services/services';
import type { StoredValue } from '../storage/value-store';
import { FORECAST_QUERY_KEY } from './query-keys';

const DEBOUNCE_MS = 200;
/** Bounds the synchronous work that a tap can wait for when years of imported entries lack pressure. */
const BATCH_ENTRY_COUNT = 750;
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
/** The default depth of the server's archive. An older entry that lacks pressure rarely gets it later. */
const OLD_ENTRY_AGE_MS = 400 * DAY_MS;
const OLD_ENTRY_RETRY_MS = 7 * DAY_MS;

/** How many old entries the last complete lookup left without pressure. It spares each launch the same lookup. */
const OLD_ENTRY_LOOKUP: StoredValue<{ entryCount: number; completedAt: number }> = {
  store: 'deviceValues',
  key: 'oldEntryLookup',
  schema: z.object({ entryCount: z.int(), completedAt: z.number() }),
  defaultValue: { entryCount: 0, completedAt: 0 },
};

type BackfillServices = Pick<Services, 'deviceState' | 'deviceValues' | 'diary' | 'pressureHistory' | 'queryClient'>;

/** Returns the entries without pressure: first those older than `OLD_ENTRY_AGE_MS`, then the others. */
function partitionIncompleteEntries({ diary }: BackfillServices, now: number): [Entry[], Entry[]] {
  const entries = diary.state.getState().entries.filter((entry) => getEntryPressureTenths(entry) === null);
  return partition(entries, ({ loggedFor }) => now - loggedFor > OLD_ENTRY_AGE_MS);
}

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
    const { deviceState, deviceValues } = services;
    const { now } = deviceState.getState();
    const [oldEntries, recentEntries] = partitionIncompleteEntries(services, now);
    const { entryCount, completedAt } = deviceValues.getValue(OLD_ENTRY_LOOKUP);
    const isLookupCurrent = entryCount === oldEntries.length && Math.abs(now - completedAt) < OLD_ENTRY_RETRY_MS;
    const dueEntries = recentEntries
      .concat(isLookupCurrent ? [] : oldEntries)
      .filter((entry) => !attemptedEntries.has(entry));
    for (const batch of chunk(dueEntries, BATCH_ENTRY_COUNT)) {
      await fillPressures(services, batch);
      for (const entry of batch) attemptedEntries.add(entry);
    }
    if (!isLookupCurrent && oldEntries.length > 0) {
      const [remainingEntries] = partitionIncompleteEntries(services, now);
      await deviceValues.setValue(OLD_ENTRY_LOOKUP, { entryCount: remainingEntries.length, completedAt: now });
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
