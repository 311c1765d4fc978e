export * from './range-summary';
