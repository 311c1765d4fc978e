export * from './pressure-response';
export * from './staleness';
