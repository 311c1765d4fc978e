import type * as en from '../en';
import type { Translation } from '../translation';

export const monthlyReview: Translation<typeof en.monthlyReview> = {
  title: '月のふり返り',
};
