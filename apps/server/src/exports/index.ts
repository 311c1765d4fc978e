import type { FeatureContext, ServerFeature } from '../feature';
import { createPdfPool } from './pdf-pool';
import { registerExportRoutes } from './routes';

export function createExportsFeature(context: FeatureContext): ServerFeature {
  const pool = createPdfPool();
  return {
    async registerRoutes(app) {
      // A plugin scope confines the raw body parser to these routes.
      await app.register(async (scope: typeof app) => registerExportRoutes(scope, context, pool));
    },
    close: pool.close,
  };
}
