import type * as en from '../en';
import type { Translation } from '../translation';

export const graph: Translation<typeof en.graph> = {
  title: 'グラフ',
};
