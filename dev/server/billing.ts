import type { BillingDependencies } from '../../apps/server/src/billing';
import type { AdapterContext } from '../../apps/server/src/feature';
import type { StandIn } from './stand-in';

export function createBillingStandIn(_context: AdapterContext): StandIn<BillingDependencies> {
  return { dependencies: {}, registerRoutes() {} };
}
