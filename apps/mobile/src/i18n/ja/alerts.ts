import type * as en from '../en';
import type { Translation } from '../translation';

export const alerts: Translation<typeof en.alerts> = {
  title: '通知',
};
