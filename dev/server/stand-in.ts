import type { HttpApp } from '../../apps/server/src/feature';

/** The fakes of one server feature, with the dev control routes that inspect and change them. */
export interface StandIn<TDependencies> {
  dependencies: TDependencies;
  registerRoutes: (app: HttpApp) => void;
}
