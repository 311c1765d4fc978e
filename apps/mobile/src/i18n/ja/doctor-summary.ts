import type * as en from '../en';
import type { Translation } from '../translation';

export const doctorSummary: Translation<typeof en.doctorSummary> = {
  title: '受診用サマリー',
};
