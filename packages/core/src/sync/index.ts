export * from './merge';
export * from './record';
