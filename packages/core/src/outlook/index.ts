export * from './chart-range';
export * from './drop-outlook';
export * from './sea-level';
export * from './trend';
