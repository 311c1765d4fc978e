import type { FeatureContext, ServerFeature } from '../feature';

export function createExportsFeature(_context: FeatureContext): ServerFeature {
  return {};
}
