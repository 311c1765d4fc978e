export const periodLog = {
  title: 'Period log',
};
