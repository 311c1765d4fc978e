export * from './barometer-reading';
export * from './entry';
export * from './entry-days';
export * from './entry-draft';
export * from './entry-rules';
