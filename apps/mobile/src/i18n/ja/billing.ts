import type * as en from '../en';
import type { Translation } from '../translation';

export const billing: Translation<typeof en.billing> = {
  title: '気圧ログ Pro',
};
