export const dataExport = {
  title: 'Export',
};
