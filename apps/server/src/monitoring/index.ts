import type { FeatureContext, ServerFeature } from '../feature';
import { registerDatabaseMetrics } from './database-metrics';
import { registerProbeRoutes } from './probe-routes';
import { registerRequestMetrics } from './request-metrics';

export { startMetricsServer } from './metrics-server';

export function createMonitoringFeature({ database, metricsRegistry }: FeatureContext): ServerFeature {
  registerDatabaseMetrics(metricsRegistry, database);
  return {
    registerRoutes(app) {
      registerRequestMetrics(metricsRegistry, app);
      registerProbeRoutes(app, database);
    },
  };
}
