import { chromium, type Browser } from '@playwright/test';
import { build, mergeConfig, preview } from 'vite';
import which from 'which';
import { StartupError } from '../apps/server/src/config';
import { createApiProxy, createViteConfig } from './vite-config';

/** Builds the browser entry in production mode, as the tests, benchmarks and screenshots use it. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  await build(mergeConfig(createViteConfig('production'), { build: { outDir: outputDirectory, emptyOutDir: true } }));
}

export async function serveWebApp(
  outputDirectory: string,
  serverUrl: string,
): Promise<{ url: string; close: () => Promise<void> }> {
  const webServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(serverUrl) },
  });
  return { url: webServer.resolvedUrls!.local[0]!, close: () => webServer.close() };
}

export async function findChromiumPath(): Promise<string> {
  const command = process.env.CHROMIUM_PATH || 'chromium';
  return which(command).catch(() => {
    throw new StartupError(`Cannot find ${command}. Set CHROMIUM_PATH to a Chromium or Chrome executable.`);
  });
}

export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: await findChromiumPath() });
}
