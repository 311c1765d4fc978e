import type * as en from '../en';
import type { Translation } from '../translation';

export const companions: Translation<typeof en.companions> = {
  nextDrop: '{{weekday}}曜 {{time}}から{{drop}}低下',
  currentDrop: '{{weekday}}曜 {{time}}まで{{drop}}低下',
  noDrop: 'この先24時間、急な低下なし',
  dailyDip: '毎日の自然な低下のみ',
  updated: '{{date}} {{time}} 更新',
};
