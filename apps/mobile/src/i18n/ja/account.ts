import type * as en from '../en';
import type { Translation } from '../translation';

export const account: Translation<typeof en.account> = {
  title: 'アカウントと同期',
};
