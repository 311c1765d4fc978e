import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { onTestFinished } from 'vitest';

/**
 * Runs an IngestionRequest in a new process. Call it inside a test. The worker is bundled,
 * because loading its modules through the TypeScript loader takes seconds.
 */
export async function startIngestionProcess(request) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'pressure-log-ingestion-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const outfile = join(outputDirectory, 'worker.mjs');
  await build({
    entryPoints: ['apps/server/src/weather/ingestion/ingestion.worker.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  });
  const script = 'new worker_threads.Worker(process.argv[1], { workerData: JSON.parse(process.argv[2]) })';
  const child = spawn(process.execPath, ['--eval', script, outfile, JSON.stringify(request)], { stdio: 'inherit' });
  const kill = () => void child.kill('SIGKILL');
  onTestFinished(kill);
  return { kill, exitStatus: once(child, 'exit').then(([code, signal]) => signal ?? code) };
}
