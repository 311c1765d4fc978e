import type * as en from '../en';
import type { Translation } from '../translation';

export const graph: Translation<typeof en.graph> = {
  title: 'グラフ',
  now: '現在',
  earlier: '前へ',
  later: '次へ',
  rangeLabel: '表示する日数',
  days_other: '{{count}}日',
  dateTime: '{{date}} {{time}}',
  marker: '{{date}} {{time}}の記録：{{face}}',
  noValue: 'この時間のデータはありません',
  noValues: 'この期間の気圧データはありません。',
  loggedElsewhere: '離れた場所での記録は、グラフの下端に表示されます。',
  gestureHint: 'ドラッグで移動・ピンチで拡大・長押しで値を表示',
  proTitle: '{{dayCount}}日前までさかのぼる',
  legend: { drop: '6時間で{{size}}以上低下', unwellEntry: '不調', otherEntry: 'その他' },
  statistics: {
    lowest: '最低',
    highest: '最高',
    largestDrop: '6時間の最大低下',
    noDrop: '急な低下なし',
    unwellLogs: '不調の記録',
    noLogs: '記録なし',
    share: '{{entryCount}}件中{{unwellCount}}件',
  },
  summary: {
    hours: '{{start}}から{{hourCount}}時間の気圧グラフ。',
    days: '{{start}}から{{dayCount}}日間の気圧グラフ。',
    extremes: '最低{{lowest}}、最高{{highest}}。',
    drops_other: '気圧低下は{{count}}回。最大は{{start}}からの{{size}}。',
    logs_other: '記録は{{count}}件、うち不調は{{unwellCount}}件。',
  },
};
