import type * as en from '../en';
import type { Translation } from '../translation';

export const warning: Translation<typeof en.warning> = {
  title: '危険なサイン',
};
