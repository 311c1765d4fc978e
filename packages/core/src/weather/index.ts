export * from './pressure-query';
export * from './pressure-response';
export * from './staleness';
