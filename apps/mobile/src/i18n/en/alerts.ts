export const alerts = {
  title: 'Notifications',
};
