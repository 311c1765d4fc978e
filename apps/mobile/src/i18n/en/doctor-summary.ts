export const doctorSummary = {
  title: 'Doctor summary',
};
