export * from './entry';
export * from './entry-rules';
