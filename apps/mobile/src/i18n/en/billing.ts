export const billing = {
  title: 'Pressure Log Pro',
};
