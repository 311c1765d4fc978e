import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json';

const sourceDirectory = 'apps/server/src';
const outputDirectory = 'apps/server/dist';

const sourcePaths = await readdir(sourceDirectory, { recursive: true });
const entryPaths = ['main.ts', ...sourcePaths.filter((path) => path.endsWith('.worker.ts'))];

await rm(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: entryPaths.map((path) => join(sourceDirectory, path)),
  // A flat output keeps each worker a sibling of the module that starts it.
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  external: Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@pressure-log/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  metafile: true,
});
await cp(join(sourceDirectory, 'database/migrations'), join(outputDirectory, 'migrations'), { recursive: true });
await writeFile(join(outputDirectory, 'metafile.json'), JSON.stringify(metafile));
