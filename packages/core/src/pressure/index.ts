export * from './day-classification';
export * from './drops';
export * from './grid-cell';
export * from './series';
export * from './units';
