import type { AdapterContext, FeatureContext, ServerFeature } from '../feature';

export type PushDependencies = { pushSender?: never };

export function createPushAdapters(_context: AdapterContext): PushDependencies {
  return {};
}

export function createPushFeature(_context: FeatureContext & PushDependencies): ServerFeature {
  return {};
}
