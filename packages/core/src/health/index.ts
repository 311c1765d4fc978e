export * from './health-comparison';
