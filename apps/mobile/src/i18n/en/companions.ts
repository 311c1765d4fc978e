export const companions = {
  title: 'Pressure',
};
