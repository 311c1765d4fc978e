import type * as en from '../en';
import type { Translation } from '../translation';

export const report: Translation<typeof en.report> = {
  title: 'レポート',
  daysTitle: '日ごとの内訳',
};
