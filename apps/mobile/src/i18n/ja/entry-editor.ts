import type * as en from '../en';
import type { Translation } from '../translation';

export const entryEditor: Translation<typeof en.entryEditor> = {
  title: '記録の詳細',
};
