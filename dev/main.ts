import { createServer as createViteServer } from 'vite';
import { z } from 'zod';
import { parseEnvironment, portSchema, StartupError } from '../apps/server/src/config';
import { createLogger } from '../apps/server/src/logger';
import { runProcess } from '../apps/server/src/process';
import { loadDatabaseUrl } from './server/database';
import { startDevServer } from './server/start-dev-server';
import { createApiProxy, createViteConfig } from './vite-config';

await runProcess(async () => {
  const databaseUrl = loadDatabaseUrl();
  const environment = { ...process.env, DATABASE_URL: databaseUrl };
  const { WEB_PORT } = parseEnvironment(z.object({ WEB_PORT: portSchema.default(5173) }), environment);
  const server = await startDevServer({
    environment,
    logger: createLogger('warn', process.stdout),
    isScheduleEnabled: true,
  });
  const webServer = await createViteServer({
    ...createViteConfig('development'),
    // The browser stores the diary per origin, so falling back to another port would show an empty one.
    server: { host: '127.0.0.1', port: WEB_PORT, strictPort: true, proxy: createApiProxy(server.url) },
  });
  await webServer.listen().catch((error: Error) => {
    throw new StartupError(`Cannot serve the app: ${error.message}. Set WEB_PORT to another value.`);
  });
  console.log(`Pressure Log is running: ${webServer.resolvedUrls?.local[0]}\nAPI: ${server.url}`);
  return {
    async close() {
      await webServer.close();
      await server.close();
    },
  };
});
