export * from './alert';
export * from './alert-frequency';
export * from './alert-history';
export * from './pro-alert-rule';
export * from './push';
export * from './push-message';
export * from './schedule';
