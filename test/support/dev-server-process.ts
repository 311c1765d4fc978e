import { fork } from 'node:child_process';
import { once } from 'node:events';

interface DevServerProcess {
  url: string;
  /** Sets the clock, runs the recurring tasks and waits for them. */
  runJobsAt: (now: number) => Promise<void>;
  readPeakRssBytes: () => Promise<number>;
  kill: () => Promise<void>;
}

export async function forkDevServer(environment: Record<string, string>): Promise<DevServerProcess> {
  const child = fork(new URL('./dev-server-entry.ts', import.meta.url), {
    execArgv: ['--import', new URL('../../dev/register-typescript.js', import.meta.url).href],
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
    },
  };
}
