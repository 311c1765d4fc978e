import type * as en from '../en';
import type { Translation } from '../translation';

export const today: Translation<typeof en.today> = {
  title: '今日',
  question: '今の体調は？',
  addDetails: '詳細を追加',
};
