export const report = {
  title: 'Report',
  daysTitle: 'Day by day',
};
