import type { AccountsDependencies } from '../../apps/server/src/accounts';
import type { AdapterContext } from '../../apps/server/src/feature';
import type { StandIn } from './stand-in';

export function createAccountsStandIn(_context: AdapterContext): StandIn<AccountsDependencies> {
  return { dependencies: {}, registerRoutes() {} };
}
