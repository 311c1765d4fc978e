export const dataImport = {
  title: 'Import a diary',
};
