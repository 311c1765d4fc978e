export * from './day-classification';
export * from './drops';
export * from './grid-cell';
export * from './plausible-range';
export * from './series';
export * from './units';
