export * from './clock';
export * from './durations';
export * from './local-date';
export * from './time-format';
export * from './time-zone';
