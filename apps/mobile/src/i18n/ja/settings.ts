import type * as en from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
  title: '設定',
  aboutTitle: 'このアプリについて',
};
