import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const readOutput = async (...parameters) => (await promisify(execFile)(...parameters)).stdout.trim();

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function resolveOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = async (flag) => Number(await readOutput('id', [flag, 'postgres']));
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** Starts a cluster in a temporary directory, so that tests can stop it without affecting the one of DATABASE_URL. */
export async function startPostgresCluster() {
  const binaryDirectory = await readOutput('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'pressure-log-cluster-'));
  const owner = await resolveOwner();
  await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;

  const runProgram = (name, ...parameters) =>
    readOutput(join(binaryDirectory, name), parameters, { ...owner, cwd: directory, env: { PGDATA: 'data' } });
  const start = () => runProgram('pg_ctl', 'start', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ''`);
  const stop = (mode) => runProgram('pg_ctl', 'stop', `--mode=${mode}`);

  async function connectClient() {
    const client = new pg.Client(url);
    await client.connect();
    return client;
  }

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url,
    start,
    stop,
    runProgram,
    connectClient,
    async queryRows(text, values = []) {
      const client = await connectClient();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
    async close() {
      // A failed test can leave the cluster stopped.
      await Promise.allSettled([stop('immediate')]);
      await rm(directory, { recursive: true });
    },
  };
}
