export * from './snapshot';
export * from './watch-message';
