import type { AdapterContext, FeatureContext, ServerFeature } from '../feature';

export type BillingDependencies = { storeVerifiers?: never };

export function createBillingAdapters(_context: AdapterContext): BillingDependencies {
  return {};
}

export function createBillingFeature(_context: FeatureContext & BillingDependencies): ServerFeature {
  return {};
}
