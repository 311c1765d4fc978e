import type * as en from '../en';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof en.onboarding> = {
  title: 'ようこそ',
  continue: '続ける',
  consentTitle: '記録をサーバーに保存する',
};
