export * from './account';
export * from './email-link';
