export * from './api-error';
export * from './primitives';
