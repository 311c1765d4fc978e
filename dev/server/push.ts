import type { PushDependencies } from '../../apps/server/src/push';
import type { AdapterContext } from '../../apps/server/src/feature';
import type { StandIn } from './stand-in';

export function createPushStandIn(_context: AdapterContext): StandIn<PushDependencies> {
  return { dependencies: {}, registerRoutes() {} };
}
