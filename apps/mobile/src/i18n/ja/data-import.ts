import type * as en from '../en';
import type { Translation } from '../translation';

export const dataImport: Translation<typeof en.dataImport> = {
  title: '記録の取り込み',
};
