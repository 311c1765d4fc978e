export * from './blocks';
export * from './medication-counter';
export * from './medication-groups';
