import type * as en from '../en';
import type { Translation } from '../translation';

export const diary: Translation<typeof en.diary> = {
  title: '記録',
};
