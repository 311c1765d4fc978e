export * from './comparison';
export * from './count-days';
export * from './detailed-counts';
export * from './fisher-exact';
export * from './lapses';
