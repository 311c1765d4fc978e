import { setTimeout as delay } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { createEntryRecords } from '../../bench/sync-client';

/** More than the connections of the server's pool. */
const CLIENT_COUNT = 32;
const REQUEST_INTERVAL_MS = 100;

/** Starts clients that each alternate a new entry with another request. `server` can be replaced, or null to pause. */
export async function startMixedLoad(server) {
  const accounts = await Promise.all(Array.from({ length: CLIENT_COUNT }, server.createAccount));
  const acknowledgedIds = [];
  const writingAccountIds = new Set();
  let isRunning = true;

  async function sendRequest(method, path, options) {
    await delay(REQUEST_INTERVAL_MS);
    const reply = await load.server
      ?.sendRequest(method, path, options)
      .catch((error) => ({ status: error.name === 'TimeoutError' ? 'timeout' : 'disconnected' }));
    if (reply !== undefined) load.statuses.add(reply.status);
    return reply;
  }

  async function runClient({ accountId, accessToken, refreshToken }, clientIndex) {
    const otherRequests = [
      ['GET', '/alerts', { accessToken }],
      ['GET', `/weather/pressure?lat=${clientIndex}&lon=0`],
      ['POST', '/auth/refresh', { body: { refreshToken } }],
      ['POST', '/auth/anonymous'],
      ['GET', '/ready'],
    ];
    let cursor = null;
    for (let index = clientIndex; isRunning; index++) {
      const records = createEntryRecords(1);
      const reply = await sendRequest('POST', '/sync', { accessToken, body: { cursor, records } });
      if (reply?.status === 200) {
        cursor = reply.body.cursor;
        acknowledgedIds.push(records[0].id);
        writingAccountIds.add(accountId);
      }
      await sendRequest(...otherRequests[index % otherRequests.length]);
    }
  }

  const load = {
    server,
    /** Every HTTP status so far, and 'timeout' or 'disconnected' for a request without a reply. */
    statuses: new Set(),
    /** Resolves once every client has had another write acknowledged. */
    async waitForWrites() {
      writingAccountIds.clear();
      await expect.poll(() => writingAccountIds.size).toBe(CLIENT_COUNT);
    },
    /** Resolves to the IDs of the acknowledged entries. */
    async stop() {
      isRunning = false;
      await clients;
      return acknowledgedIds;
    },
  };
  const clients = Promise.all(accounts.map(runClient));
  onTestFinished(load.stop);
  await load.waitForWrites();
  return load;
}

/** Expects that writes succeed again, that none was lost, and that `load` saw no status outside `allowedStatuses`. */
export async function expectRecovery(load, cluster, allowedStatuses = [200, 503]) {
  await load.waitForWrites();
  const query = 'select unnest($1::uuid[]) except select id from entries';
  expect(await cluster.queryRows(query, [await load.stop()])).toEqual([]);
  expect([...load.statuses].filter((status) => !allowedStatuses.includes(status))).toEqual([]);

  const [{ id }] = await cluster.queryRows("select id from graphile_worker.add_job('remove-expired-codes')");
  await expect.poll(() => cluster.queryRows('select from graphile_worker.jobs where id = $1', [id])).toEqual([]);
  expect(await load.server.stop('SIGTERM')).toMatchObject({ code: 0 });
}
