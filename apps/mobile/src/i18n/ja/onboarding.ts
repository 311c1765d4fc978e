import type * as en from '../en';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof en.onboarding> = {
  title: 'ようこそ',
};
