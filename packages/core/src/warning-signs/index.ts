export * from './emergency-number';
export * from './warning-signs';
