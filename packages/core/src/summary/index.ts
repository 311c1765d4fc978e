export * from './calendar';
export * from './doctor-summary';
export * from './range-summary';
