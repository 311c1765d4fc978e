import { chromium, type Browser } from '@playwright/test';
import { build, mergeConfig, preview } from 'vite';
import which from 'which';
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

export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || (await which('chromium', { nothrow: true }));
  if (!executablePath)
    throw new Error('chromium is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.');
  return chromium.launch({ executablePath });
}
