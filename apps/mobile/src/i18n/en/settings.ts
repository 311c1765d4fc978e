export const settings = {
  title: 'Settings',
  aboutTitle: 'About',
};
