import type * as en from '../en';
import type { Translation } from '../translation';

export const companions: Translation<typeof en.companions> = {
  title: '気圧',
};
