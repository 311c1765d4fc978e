import type { FeatureContext, ServerFeature } from '../feature';

export function createAlertsFeature(_context: FeatureContext): ServerFeature {
  return {};
}
