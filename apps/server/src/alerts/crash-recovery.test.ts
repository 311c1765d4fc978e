import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { isNotNull, sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { advanceOutboxTime, createHourlyPressure } from '../../../../test/support/alerts';
import { startTestServer } from '../../../../test/support/server';
import { alertEvents } from '../database/schema/alerts';

/** More than one process can claim at once, and fewer than two can. */
const ACCOUNT_COUNT = 1200;
const POLL_OPTIONS = { timeout: 60_000 };

it('delivers every alert once when one of two processes is killed during dispatch', async () => {
  const gate = new EventEmitter();
  const gateOpened = once(gate, 'open');
  const deliveredAccountIds = [];
  const startedCounts = { survivor: 0, child: 0 };
  const sender = {
    async sendPush({ accountId }) {
      startedCounts.survivor++;
      await gateOpened;
      deliveredAccountIds.push(accountId);
      return { status: 'sent' };
    },
  };
  const server = await startTestServer({ createOverrides: () => ({ pushSenders: { ios: sender, android: null } }) });
  const child = fork(new URL('../../../../test/support/stalled-push-process.ts', import.meta.url), [
    server.databaseUrl,
  ]);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    gate.emit('open');
    await server.close();
  });
  const [{ url: childUrl }] = await once(child, 'message');
  child.on('message', () => startedCounts.child++);

  await server.database.execute(sql`
    with account as (insert into accounts select from generate_series(1, ${ACCOUNT_COUNT}) returning id),
    session as (insert into sessions (account_id, refresh_token_hash) select id, id from account returning *),
    device as (
      insert into device_tokens (account_id, session_id, token, platform, registered_at)
      select account_id, id, id, 'ios', now() from session)
    insert into locations (account_id, version, field_timestamps, id, name, lat, lon, time_zone, alerts_on,
      follows_device, created_at)
    select id, 1, '{}', ${CURRENT_LOCATION_ID}, '', 0, 0, 'UTC', true, true, now() from account`);
  const controls = {
    pressure: { lat: 0, lon: 0, hourly: createHourlyPressure({ '2027-01-14T09:00Z': 6 }) },
    clock: { now: '2027-01-13T20:00Z' },
  };
  for (const url of [server.url, childUrl]) {
    for (const [name, body] of Object.entries(controls)) {
      const headers = { 'content-type': 'application/json' };
      await fetch(`${url}/dev/${name}`, { method: 'PUT', headers, body: JSON.stringify(body) });
    }
  }

  const runPass = () =>
    server.recurringTasks.find(({ name }) => name === 'dispatch-alerts').run(new AbortController().signal);
  const childRequest = fetch(`${childUrl}/dev/jobs`, { method: 'POST' }).catch(() => 'interrupted');
  await runPass();
  await expect.poll(() => startedCounts.survivor + startedCounts.child, POLL_OPTIONS).toBe(ACCOUNT_COUNT);
  expect(startedCounts.child).toBeGreaterThan(0);
  child.kill('SIGKILL');
  expect(await childRequest).toBe('interrupted');
  gate.emit('open');

  const countPending = () => server.database.$count(alertEvents, isNotNull(alertEvents.nextAttemptAt));
  await expect.poll(countPending, POLL_OPTIONS).toBe(startedCounts.child);
  await advanceOutboxTime(server, 60);
  await runPass();
  await expect.poll(countPending, POLL_OPTIONS).toBe(0);
  expect(await server.database.$count(alertEvents)).toBe(ACCOUNT_COUNT);
  expect(deliveredAccountIds).toHaveLength(ACCOUNT_COUNT);
  expect(new Set(deliveredAccountIds).size).toBe(ACCOUNT_COUNT);
});
