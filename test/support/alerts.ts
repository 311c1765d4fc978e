import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { DEFAULT_SETTINGS } from '@pressure-log/core/settings';
import { HOUR_MS } from '@pressure-log/core/time';
import { sql } from 'drizzle-orm';
import * as tables from '../../apps/server/src/database/schema/records';

/**
 * Returns the `hourly` object of ten days around the first drop. Pressure is constant, except that it falls linearly
 * by each value of `dropsHpa` over the six hours from its key, an ISO instant.
 */
export function createHourlyPressure(dropsHpa) {
  const drops = Object.entries(dropsHpa).map(([time, hectopascals]) => ({ start: Date.parse(time), hectopascals }));
  const instants = Array.from({ length: 240 }, (_, index) => drops[0].start + (index - 72) * HOUR_MS);
  const getFall = (instant, { start, hectopascals }) =>
    hectopascals * Math.min(1, Math.max(0, (instant - start) / (6 * HOUR_MS)));
  return {
    time: instants.map((instant) => new Date(instant).toISOString().slice(0, 16)),
    surface_pressure: instants.map((instant) => drops.reduce((value, drop) => value - getFall(instant, drop), 1024.1)),
  };
}

/** Creates an account with a device. The first location is the current one; `settings: null` stores no row. */
export async function createSubscriber(server, { locations, settings = {}, platform = 'ios' }) {
  const { accountId, accessToken, refreshToken } = await server.createAccount();
  const syncColumns = { accountId, version: 1, fieldTimestamps: {} };
  const locationRows = locations.map((location, index) => ({
    ...syncColumns,
    id: index === 0 ? CURRENT_LOCATION_ID : crypto.randomUUID(),
    name: `Location ${index}`,
    alertsOn: true,
    followsDevice: false,
    createdAt: new Date(index),
    ...location,
  }));
  await server.database.insert(tables.locations).values(locationRows);
  if (settings !== null) {
    await server.database
      .insert(tables.settings)
      .values({ ...syncColumns, ...DEFAULT_SETTINGS, timeZone: locations[0].timeZone, ...settings });
  }
  const registerDevice = (body) => server.requestJson('PUT', '/device-token', { accessToken, body });
  const token = crypto.randomUUID();
  await registerDevice({ platform, token });
  return {
    accountId,
    accessToken,
    refreshToken,
    token,
    registerDevice,
    listEvents: async () => (await server.requestJson('GET', '/alerts', { accessToken })).events,
    listPushes: () => listPushes(server, accountId),
  };
}

export async function listPushes(server, accountId) {
  return (await server.requestJson('GET', '/dev/pushes')).filter((push) => push.accountId === accountId);
}

/** Runs every recurring task at `now`, an ISO instant or epoch milliseconds, and waits for the deliveries. */
export async function runJobsAt(server, now) {
  server.clock.setTime(new Date(now).getTime());
  await server.requestJson('POST', '/dev/jobs');
}

/** Imitates the passing of real time for the claims and retries of the outbox. */
export async function advanceOutboxTime(server, seconds) {
  await server.database.execute(
    sql`update alert_events set next_attempt_at = next_attempt_at - make_interval(secs => ${seconds})`,
  );
}
