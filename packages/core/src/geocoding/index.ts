export * from './geocoding-schemas';
