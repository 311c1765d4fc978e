import { createServer as createViteServer } from 'vite';
import { z } from 'zod';
import { parseEnvironment, portSchema } from '../apps/server/src/config';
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
    server: { host: '127.0.0.1', port: WEB_PORT, proxy: createApiProxy(server.url) },
  });
  await webServer.listen();
  console.log(`Pressure Log is running: ${webServer.resolvedUrls?.local[0]}\nAPI: ${server.url}`);
  return {
    async close() {
      await webServer.close();
      await server.close();
    },
  };
});
