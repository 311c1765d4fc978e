import type { FeatureContext, ServerFeature } from '../feature';

export function createSyncFeature(_context: FeatureContext): ServerFeature {
  return {};
}
