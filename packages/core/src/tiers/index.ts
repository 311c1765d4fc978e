export * from './tier-limits';
export * from './cached-entitlement';
