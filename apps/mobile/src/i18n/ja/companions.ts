import type * as en from '../en';
import type { Translation } from '../translation';

export const companions: Translation<typeof en.companions> = {
  trend: { falling: '下降中', steady: '安定', rising: '上昇中' },
  nextDrop: '{{weekday}}曜 {{time}}から {{drop}} 低下',
  currentDrop: '{{weekday}}曜 {{time}}まで {{drop}} 低下',
  noDrop: '24時間以内の低下なし',
  dailyDip: 'いつもの日変化のみ',
  updated: '{{date}} {{time}} 更新',
};
