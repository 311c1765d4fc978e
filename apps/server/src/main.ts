import { systemClock } from '@pressure-log/core/time';
import { createAccountsAdapters } from './accounts';
import { createServer } from './app';
import { createBillingAdapters } from './billing';
import { readServerConfig } from './config';
import { openDatabase } from './database/connection';
import { startListening } from './http/listen';
import { startJobRunner } from './jobs';
import { createLogger } from './logger';
import { startMetricsServer } from './monitoring';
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
  await startListening(server.app, config.host, config.port);
  const metricsServer = await startMetricsServer(context, server.metricsRegistry);
  const jobRunner = await startJobRunner(context, server);
  // Node's own report prints the error's message and properties, which can hold query parameters.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  logger.info('Server started');
  return {
    async close() {
      // Jobs end first, because closing the app closes the push senders that they use.
      await jobRunner.stop();
      await server.app.close();
      await metricsServer.close();
      await database.$client.end();
    },
  };
});
