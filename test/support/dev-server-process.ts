import { fork } from 'node:child_process';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../../apps/server/package.json';
import rootPackage from '../../package.json';

/** Inside the server's package, so that the bundle resolves its dependencies. */
const OUTPUT_DIRECTORY = 'apps/server/dist/dev-server';

interface DevServerProcess {
  url: string;
  /** Sets the clock, runs the recurring tasks and waits for them. */
  runJobsAt: (now: number) => Promise<void>;
  readPeakRssBytes: () => Promise<number>;
  kill: () => Promise<void>;
}

/** Bundles like the production build. The TypeScript loader would add over a second to each ingestion pass. */
async function buildDevServer(): Promise<void> {
  const packageNames = Object.keys({ ...serverPackage.dependencies, ...rootPackage.devDependencies });
  await build({
    entryPoints: ['test/support/dev-server-entry.ts', 'apps/server/src/weather/ingestion/ingestion.worker.ts'],
    entryNames: '[name]',
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    external: packageNames.filter((name) => !name.startsWith('@pressure-log/')),
    platform: 'node',
    format: 'esm',
  });
  await cp('apps/server/src/database/migrations', join(OUTPUT_DIRECTORY, 'migrations'), { recursive: true });
}

export async function forkDevServer(environment: Record<string, string>): Promise<DevServerProcess> {
  await buildDevServer();
  const child = fork(join(OUTPUT_DIRECTORY, 'dev-server-entry.js'), {
    execArgv: [],
    env: { PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...environment },
  });
  const exit = once(child, 'exit');
  const readMessage = async (): Promise<unknown> => {
    const failure = exit.then(() => Promise.reject(new Error('The server process exited')));
    return (await Promise.race([once(child, 'message'), failure]))[0];
  };
  const url = String(await readMessage());
  return {
    url,
    async runJobsAt(now) {
      const headers = { 'content-type': 'application/json' };
      await fetch(`${url}/dev/clock`, { method: 'PUT', headers, body: JSON.stringify({ now }) });
      const { ok, status } = await fetch(`${url}/dev/jobs`, { method: 'POST' });
      if (!ok) throw new Error(`POST /dev/jobs answered ${status}`);
    },
    async readPeakRssBytes() {
      child.send('');
      return Number(await readMessage());
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
      await rm(OUTPUT_DIRECTORY, { recursive: true });
    },
  };
}
