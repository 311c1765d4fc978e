import { defineConfig } from 'vitest/config';

const sharedOptions = {
  // Worker threads inherit the flag, and need it to load TypeScript.
  execArgv: ['--import', new URL('./dev/register-typescript.js', import.meta.url).href],
  // No test mocks a module, so a worker loads the server once instead of once per file.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};
const browserOptions = { ...sharedOptions, globalSetup: 'test/support/build-web-app.ts' };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'node',
          include: ['{packages,apps,dev,scripts,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/{e2e,faults,reference}/**'],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          globalSetup: 'test/faults/build-server.ts',
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
      { test: { ...browserOptions, name: 'e2e', include: ['test/e2e/**/*.test.ts'] } },
      {
        test: { ...browserOptions, name: 'reference', include: ['test/reference/**/*.test.ts'], testTimeout: 600_000 },
      },
    ],
  },
});
