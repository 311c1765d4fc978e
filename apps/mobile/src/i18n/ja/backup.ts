import type * as en from '../en';
import type { Translation } from '../translation';

export const backup: Translation<typeof en.backup> = {
  title: 'バックアップと復元',
};
