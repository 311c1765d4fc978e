import type * as en from '../en';
import type { Translation } from '../translation';

export const locations: Translation<typeof en.locations> = {
  title: '地点',
  searchTitle: '地点を検索',
};
