export const monthlyReview = {
  title: 'Monthly review',
};
