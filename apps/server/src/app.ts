import type { TaskList } from 'graphile-worker';
import { Registry } from 'prom-client';
import { createAccountsFeature, createAuthenticator, type AccountsDependencies } from './accounts';
import { createAlertsFeature } from './alerts';
import { createBillingFeature, type BillingDependencies } from './billing';
import { createExportsFeature } from './exports';
import type { BaseDependencies, HttpApp, RecurringTask } from './feature';
import { createGeocodingFeature } from './geocoding';
import { createHttpApp } from './http/create-http-app';
import { createMonitoringFeature } from './monitoring';
import { createPushFeature, type PushDependencies } from './push';
import { createSyncFeature } from './sync';
import { createWeatherFeature, type WeatherDependencies } from './weather';

export type ServerDependencies = BaseDependencies &
  AccountsDependencies &
  BillingDependencies &
  PushDependencies &
  WeatherDependencies;

export interface Server {
  /** Closing it also closes the features. */
  app: HttpApp;
  metricsRegistry: Registry;
  /** In dependency order: weather precedes alerts. */
  recurringTasks: RecurringTask[];
  jobHandlers: TaskList;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const metricsRegistry = new Registry();
  const context = { ...dependencies, metricsRegistry, authenticateRequest: createAuthenticator(dependencies) };
  const features = [
    createMonitoringFeature(context),
    createSyncFeature(context),
    createGeocodingFeature(),
    createBillingFeature(context),
    createWeatherFeature(context),
    createPushFeature(context),
    createAlertsFeature(context),
    createExportsFeature(context),
  ];
  const mergeHandlers = features.flatMap((feature) => feature.mergeAccounts ?? []);
  features.push(createAccountsFeature(context, mergeHandlers));

  const app = await createHttpApp(context);
  for (const { registerRoutes, close } of features) {
    await registerRoutes?.(app);
    if (close !== undefined) app.addHook('onClose', close);
  }
  return {
    app,
    metricsRegistry,
    recurringTasks: features.flatMap((feature) => feature.recurringTasks ?? []),
    jobHandlers: Object.fromEntries(features.flatMap((feature) => Object.entries(feature.jobHandlers ?? {}))),
  };
}
