export * from './csv-cells';
export * from './entries-csv';
export * from './export-period';
export * from './pdf-content';
export * from './pdf-request';
