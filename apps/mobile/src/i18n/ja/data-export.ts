import type * as en from '../en';
import type { Translation } from '../translation';

export const dataExport: Translation<typeof en.dataExport> = {
  title: '書き出し',
};
