import {
  createAlert,
  findDayDrops,
  getAlertInputHours,
  isForecastUsable,
  listAlertSlots,
  type AlertSlot,
  type DayDrops,
  type PlanningWindow,
} from '@pressure-log/core/alerts';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { getCellKey, type PressureSeries } from '@pressure-log/core/pressure';
import { resolveAlertRule } from '@pressure-log/core/settings';
import { getTierLimits } from '@pressure-log/core/tiers';
import type { Database } from '../database/connection';
import type { WeatherSource } from '../weather';
import { insertAlertEvents, type PlannedAlert } from './outbox';
import { scanSubscriptions, type Subscription } from './subscriptions';

interface DueSlot {
  subscription: Subscription;
  slot: AlertSlot;
}

function getOrCompute<T>(cache: Map<string, T>, keyParts: unknown[], computeValue: () => T): T {
  const key = keyParts.join();
  const value = cache.get(key) ?? computeValue();
  cache.set(key, value);
  return value;
}

async function readSeriesByCell(
  weatherSource: WeatherSource,
  dueSlots: DueSlot[],
): Promise<Map<string, PressureSeries>> {
  const cellsByKey = new Map(
    dueSlots.map(({ subscription: { lat, lon } }) => [getCellKey({ lat, lon }), { lat, lon }]),
  );
  const cells = [...cellsByKey.values()];
  const range = getAlertInputHours({
    startHour: Math.min(...dueSlots.map(({ slot }) => slot.dayHours.startHour)),
    endHour: Math.max(...dueSlots.map(({ slot }) => slot.dayHours.endHour)),
  });
  const cellWeather = await weatherSource.readCells(cells, range);
  return new Map(cellWeather?.map(({ series }, index) => [getCellKey(cells[index]!), series]));
}

function createPlannedAlerts(dueSlots: DueSlot[], seriesByCell: Map<string, PressureSeries>): PlannedAlert[] {
  const dayDropsCache = new Map<string, DayDrops>();
  return dueSlots.flatMap(({ subscription, slot }) => {
    const cellKey = getCellKey(subscription);
    const series = seriesByCell.get(cellKey);
    if (series === undefined) return [];
    const rule = resolveAlertRule(subscription, getTierLimits(subscription));
    const { thresholdTenths, isTideFilterOn } = rule;
    const { accountIds, locationId, lat, lon, locationTimeZone: timeZone } = subscription;
    const dayDrops = getOrCompute(
      dayDropsCache,
      [cellKey, timeZone, slot.dropDate, thresholdTenths, isTideFilterOn],
      () => findDayDrops(series, slot.dayHours, rule),
    );
    const alert = createAlert(slot, dayDrops);
    return alert === null ? [] : { accountIds, locationId, lat, lon, timeZone, thresholdTenths, ...alert };
  });
}

/**
 * Writes an event for each alert that is scheduled inside `window` and has none yet.
 *
 * @returns False if nothing could be planned, because there is no usable forecast.
 */
export async function planAlerts(
  { database, weatherSource }: { database: Database; weatherSource: WeatherSource },
  window: PlanningWindow,
  signal: AbortSignal,
): Promise<boolean> {
  const status = await weatherSource.readStatus();
  if (status === null || !isForecastUsable(status.modelRunTime, window.now)) return false;

  const slotCache = new Map<string, AlertSlot[]>();
  function listDueSlots(subscription: Subscription): DueSlot[] {
    if (subscription.locationIndex >= getTierLimits(subscription).locationCount) return [];
    const { timeZone, eveningTime, morningTime, headsUpOn, headsUpHours } = subscription;
    const location = { id: subscription.locationId, timeZone: subscription.locationTimeZone };
    const isCurrent = location.id === CURRENT_LOCATION_ID;
    const keyParts = [timeZone, eveningTime, morningTime, headsUpOn, headsUpHours, location.timeZone, isCurrent];
    const slots = getOrCompute(slotCache, keyParts, () => listAlertSlots(subscription, location, window));
    return slots.map((slot) => ({ subscription, slot }));
  }

  await scanSubscriptions(database, window, async (subscriptions) => {
    signal.throwIfAborted();
    const dueSlots = subscriptions.flatMap(listDueSlots);
    if (dueSlots.length === 0) return;
    const alerts = createPlannedAlerts(dueSlots, await readSeriesByCell(weatherSource, dueSlots));
    await insertAlertEvents(database, alerts, window.now);
  });
  return true;
}
