export * from './comparison';
export * from './count-days';
export * from './fisher-exact';
