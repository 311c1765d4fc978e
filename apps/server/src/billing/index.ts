import type { FeatureContext, ServerFeature } from '../feature';
import type { BillingDependencies } from './adapters';
import { moveSubscriptions } from './entitlements';
import { registerBillingRoutes } from './routes';
import { deleteObsoletePeriods, refreshExpiringPlaySubscriptions } from './tasks';

export { createBillingAdapters, type BillingDependencies } from './adapters';
export { isAccountPro } from './entitlements';

export function createBillingFeature(context: FeatureContext & BillingDependencies): ServerFeature {
  const playVerifier = context.storeVerifiers['google-play'];
  return {
    mergeAccounts: moveSubscriptions,
    registerRoutes: (app) => registerBillingRoutes(app, context, context.storeVerifiers),
    recurringTasks: [
      {
        name: 'refresh-play-subscriptions',
        cronPattern: '*/10 * * * *',
        async run(signal) {
          if (playVerifier !== null) await refreshExpiringPlaySubscriptions(context, playVerifier, signal);
        },
      },
      { name: 'delete-subscription-periods', cronPattern: '41 3 * * *', run: () => deleteObsoletePeriods(context) },
    ],
  };
}
