import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWebApp } from '../../dev/web-build';

export default async function setUpWebApp(project) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'pressure-log-web-'));
  await buildWebApp(outputDirectory);
  project.provide('webAppDirectory', outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
}
