import { systemClock } from '@pressure-log/core/time';
import { createAccountsAdapters } from './accounts';
import { createServer } from './app';
import { createBillingAdapters } from './billing';
import { readServerConfig } from './config';
import { openDatabase } from './database/connection';
import { startJobRunner } from './jobs';
import { createLogger } from './logger';
import { runProcess } from './process';
import { createPushAdapters } from './push';
import { createWeatherAdapters } from './weather';

await runProcess(async () => {
  const config = readServerConfig(process.env);
  const logger = createLogger('info', process.stdout);
  const database = await openDatabase(config.databaseUrl, logger);
  const context = { config, logger, database, clock: systemClock, environment: process.env };
  const server = await createServer({
    ...context,
    ...createAccountsAdapters(context),
    ...createBillingAdapters(context),
    ...createPushAdapters(context),
    ...createWeatherAdapters(context),
  });
  await server.app.listen({ host: config.host, port: config.port });
  const jobRunner = await startJobRunner(context, server);
  return {
    async close() {
      await jobRunner.stop();
      await server.app.close();
      await database.$client.end();
    },
  };
});
