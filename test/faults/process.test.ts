import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createEntryRecords } from '../../bench/sync-client';
import { expectRecovery, startMixedLoad } from './mixed-load';
import { startPostgresCluster } from './postgres-cluster';
import { spawnServer, startServer } from './production-server';

let cluster;
beforeAll(async () => {
  cluster = await startPostgresCluster();
});
afterAll(() => cluster.close());

it('loses no acknowledged write when the server is killed', async () => {
  const server = await startServer(cluster.url);
  const load = await startMixedLoad(server);
  await server.stop('SIGKILL');
  load.server = null;
  load.server = await startServer(cluster.url);
  await expectRecovery(load, cluster, [200, 503, 'disconnected']);
});

it('finishes a request in flight on SIGTERM', async () => {
  const server = await startServer(cluster.url);
  const { accessToken } = await server.createAccount();
  const lockHolder = await cluster.connectClient();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin; lock table entries');
  const records = createEntryRecords(1);
  const reply = server.sendRequest('POST', '/sync', { accessToken, body: { records } });
  await expect.poll(() => cluster.queryRows('select from pg_locks where not granted')).toHaveLength(1);

  const exited = server.stop('SIGTERM');
  await expect.poll(() => server.sendRequest('GET', '/health').catch(({ cause }) => cause.code)).toBe('ECONNREFUSED');
  await lockHolder.query('rollback');
  expect(await reply).toMatchObject({ status: 200, body: { records } });
  expect(await exited).toEqual({ code: 0, stderr: '' });
});

it('refuses a port in use with one message, and starts a second process with only PORT changed', async () => {
  const server = await startServer(cluster.url);
  const environment = { PORT: new URL(server.url).port, METRICS_PORT: new URL(server.metricsUrl).port };
  expect(await (await spawnServer(cluster.url, { environment })).exited).toEqual({
    code: 1,
    stderr: `Cannot listen on 127.0.0.1:${environment.PORT}: another process uses the port. Set PORT to another value.\n`,
  });
  const secondServer = await startServer(cluster.url, { environment: { ...environment, PORT: '0' } });
  expect((await secondServer.sendRequest('GET', '/ready')).status).toBe(200);
});
