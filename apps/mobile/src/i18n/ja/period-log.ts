import type * as en from '../en';
import type { Translation } from '../translation';

export const periodLog: Translation<typeof en.periodLog> = {
  title: '生理の記録',
};
