import { createServer, type Server, type ServerDependencies } from '../../apps/server/src/app';
import { readServerConfig, type Environment } from '../../apps/server/src/config';
import { openDatabase } from '../../apps/server/src/database/connection';
import type { AdapterContext } from '../../apps/server/src/feature';
import { startListening } from '../../apps/server/src/http/listen';
import { startJobRunner } from '../../apps/server/src/jobs';
import type { Logger } from '../../apps/server/src/logger';
import { AdjustableClock } from '../adjustable-clock';
import { createAccountsStandIn } from './accounts';
import { createBillingStandIn } from './billing';
import { createDatabaseIfMissing } from './database';
import { createPushStandIn } from './push';
import { registerTimeControlRoutes } from './time-control';
import { createWeatherStandIn } from './weather';

const DEV_JWT_SECRET = 'development-secret-for-loopback-only';

export interface DevServerOptions {
  environment: Environment;
  logger: Logger;
  /** If false, recurring tasks run only on `POST /dev/jobs`. */
  isScheduleEnabled: boolean;
  /** Returns dependencies that replace the fakes, such as a real adapter that points at a mock server. */
  createOverrides?: (context: AdapterContext) => Partial<ServerDependencies>;
}

export interface DevServer extends Server {
  url: string;
  clock: AdjustableClock;
  dependencies: ServerDependencies;
  close: () => Promise<void>;
}

/** Starts the real server on loopback, with fakes for outside services and with the dev control routes. */
export async function startDevServer({
  environment,
  logger,
  isScheduleEnabled,
  createOverrides,
}: DevServerOptions): Promise<DevServer> {
  const config = readServerConfig({ ...environment, JWT_SECRET: environment.JWT_SECRET || DEV_JWT_SECRET });
  await createDatabaseIfMissing(config.databaseUrl);
  const database = await openDatabase(config.databaseUrl, logger);
  const clock = new AdjustableClock();
  const context = { config, logger, database, clock, environment };

  const accounts = createAccountsStandIn(context);
  const billing = createBillingStandIn(context);
  const push = createPushStandIn(context);
  const weather = createWeatherStandIn(context);
  const dependencies = {
    ...context,
    ...accounts.dependencies,
    ...billing.dependencies,
    ...push.dependencies,
    ...weather.dependencies,
    ...createOverrides?.(context),
  };

  const server = await createServer(dependencies);
  for (const standIn of [accounts, billing, push, weather]) standIn.registerRoutes(server.app);
  registerTimeControlRoutes(server, context);
  const url = await startListening(server.app, '127.0.0.1', config.port);
  const jobRunner = await startJobRunner(context, {
    jobHandlers: server.jobHandlers,
    recurringTasks: isScheduleEnabled ? server.recurringTasks : [],
  });
  return {
    ...server,
    url,
    clock,
    dependencies,
    async close() {
      await jobRunner.stop();
      await server.app.close();
      await database.$client.end();
    },
  };
}
