export * from './tier-limits';
export * from './cached-entitlement';
export * from './visible-ranges';
