export const warning = {
  title: 'Warning signs',
};
