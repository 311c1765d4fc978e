export const account = {
  title: 'Account and sync',
};
