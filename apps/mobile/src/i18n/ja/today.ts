import type * as en from '../en';
import type { Translation } from '../translation';

export const today: Translation<typeof en.today> = {
  title: '今日',
};
