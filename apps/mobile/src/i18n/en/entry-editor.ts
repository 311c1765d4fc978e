export const entryEditor = {
  title: 'Log details',
};
