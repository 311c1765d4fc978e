import type { FeatureContext, ServerFeature } from '../feature';

export function createGeocodingFeature(_context: FeatureContext): ServerFeature {
  return {};
}
