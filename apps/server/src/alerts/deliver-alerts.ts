import { createPushMessage, isAlertExpired, type PushMessage } from '@pressure-log/core/alerts';
import { DEFAULT_SETTINGS } from '@pressure-log/core/settings';
import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { alertEvents } from '../database/schema/alerts';
import { locations, settings } from '../database/schema/records';
import type { FeatureContext } from '../feature';
import { deleteInvalidDevice, queryDevices, type PushDependencies, type PushDevice, type PushResult } from '../push';
import type { AlertMetrics } from './metrics';
import { claimAlertEvents, saveAttemptOutcomes, type AlertEventRow, type AttemptOutcome } from './outbox';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 20_000;

type DeliveryContext = FeatureContext & PushDependencies & { metrics: AlertMetrics };

/** Returns messages by event ID. An event has none if its location was deleted, moved or switched off since. */
async function createMessages(
  database: Database,
  events: AlertEventRow[],
  now: number,
): Promise<Map<number, PushMessage>> {
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const rows = await database
    .select({
      eventId: alertEvents.id,
      location: { id: locations.id, name: locations.name, timeZone: locations.timeZone },
      settings: {
        language: settings.language,
        unit: settings.unit,
        timeZone: settings.timeZone,
        uses24HourClock: settings.uses24HourClock,
      },
    })
    .from(alertEvents)
    .innerJoin(locations, and(eq(locations.accountId, alertEvents.accountId), eq(locations.id, alertEvents.locationId)))
    .leftJoin(settings, eq(settings.accountId, alertEvents.accountId))
    .where(
      and(
        inArray(alertEvents.id, [...eventsById.keys()]),
        eq(locations.alertsOn, true),
        eq(locations.lat, alertEvents.lat),
        eq(locations.lon, alertEvents.lon),
      ),
    );
  return new Map(
    rows.map(({ eventId, location, settings }) => [
      eventId,
      createPushMessage(eventsById.get(eventId)!, {
        location,
        settings: settings ?? { ...DEFAULT_SETTINGS, timeZone: location.timeZone },
        now,
      }),
    ]),
  );
}

async function sendToDevice(context: DeliveryContext, device: PushDevice, message: PushMessage): Promise<PushResult> {
  const { platform } = device;
  const sender = context.pushSenders[platform];
  const result: PushResult = (await sender?.sendPush(device, message)) ?? {
    status: 'rejected',
    reason: 'NoCredentials',
  };
  if (result.status === 'sent') return result;
  const labels = { platform, status: result.status, reason: result.reason };
  context.metrics.pushFailures.inc(labels);
  context.logger.warn(labels, 'Push failed');
  if (result.status === 'invalidToken') {
    await deleteInvalidDevice(context.database, device.endpointId, result.invalidSince);
  }
  return result;
}

async function attemptDelivery(
  context: DeliveryContext,
  { event, devices, message }: { event: AlertEventRow; devices: PushDevice[]; message: PushMessage },
): Promise<AttemptOutcome> {
  const { clock, metrics } = context;
  const completedEndpointIds = [...event.completedEndpointIds];
  const minDelaysMs: number[] = [];
  await Promise.all(
    devices.map(async (device) => {
      const result = await sendToDevice(context, device, message);
      if (result.status === 'retryable') minDelaysMs.push(result.minDelayMs);
      else completedEndpointIds.push(device.endpointId);
      if (result.status === 'sent') {
        metrics.alertDelay.observe({ kind: event.kind }, (clock.getTime() - event.scheduledAt) / 1000);
      }
    }),
  );
  const outcome = { id: event.id, completedEndpointIds, retryDelayMs: null };
  if (minDelaysMs.length === 0) return outcome;
  if (event.attemptCount > MAX_RETRY_COUNT) {
    metrics.abandonedAlerts.inc({ cause: 'retryLimit' });
    return outcome;
  }
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (event.attemptCount - 1) * (1 + Math.random());
  return { ...outcome, retryDelayMs: Math.max(backoffMs, ...minDelaysMs) };
}

/** Makes one delivery attempt for a batch of due events. */
export async function deliverAlerts(context: DeliveryContext): Promise<void> {
  const { database, clock, metrics } = context;
  const events = await claimAlertEvents(database);
  if (events.length === 0) return;
  const now = clock.getTime();
  const unexpiredEvents = events.filter((event) => !isAlertExpired(event, now));
  metrics.abandonedAlerts.inc({ cause: 'expired' }, events.length - unexpiredEvents.length);
  const messages = await createMessages(database, unexpiredEvents, now);
  const batchDevices = await queryDevices(
    database,
    unexpiredEvents.map((event) => event.accountId),
  );
  const outcomes = await Promise.all(
    events.map(async (event) => {
      const { id, accountId, completedEndpointIds } = event;
      const message = messages.get(id);
      if (message === undefined) return { id, completedEndpointIds, retryDelayMs: null };
      const devices = batchDevices.filter(
        (device) => device.accountId === accountId && !completedEndpointIds.includes(device.endpointId),
      );
      return attemptDelivery(context, { event, devices, message });
    }),
  );
  await saveAttemptOutcomes(database, outcomes);
}
