export const today = {
  title: 'Today',
  question: 'How do you feel?',
  addDetails: 'Add details',
};
