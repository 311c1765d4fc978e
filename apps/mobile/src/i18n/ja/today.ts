import type * as en from '../en';
import type { Translation } from '../translation';

export const today: Translation<typeof en.today> = {
  title: '今日',
  question: '今の体調は？',
  yesterdayQuestion: '昨日はどうでしたか？',
  logged: '記録済み',
  logFailed: '記録を保存できませんでした。端末の空き容量を確認して、もう一度タップしてください。',
  addDetails: '詳細を追加',
  hours: '{{hourCount}}時間',
  days: '{{dayCount}}日間',
  showSpan: '{{span}}を表示',
  outlook: {
    drop: '{{day}}の{{start}}〜{{end}}に、気圧が{{size}}下がります',
    ongoingDrop: '気圧が低下中です\n{{start}}〜{{end}}で{{size}}',
    noDrop: 'この先{{span}}、急な気圧低下はない見込みです',
    noUnusualDrop: 'この先{{span}}、いつもと違う気圧低下はない見込みです',
    noFurtherDrop: 'この先{{span}}、再び急に下がることはない見込みです',
    earlierDrop: '今日の{{start}}〜{{end}}に{{size}}下がりました。',
    overnightDrop: '昨夜の{{start}}〜{{end}}に{{size}}下がりました。',
    unknown: 'この先数時間の予報がありません',
    dailyDip: '{{day}}の{{start}}〜{{end}}の{{size}}は、毎日の自然な低下です。',
    today: '今日',
    tomorrow: '明日',
    onDate: '{{date}}',
  },
  localTime: '時刻は現地時間です（現在 {{weekday}}曜 {{time}}）。',
  surfacePressure: '現在の気圧（現地気圧）',
  seaLevel: '海面気圧では約{{pressure}}',
  trend: { falling: '低下中', steady: '安定', rising: '上昇中', change: '{{hourCount}}時間で{{change}}' },
  updated: '{{time}} 更新',
  offline: 'オフライン',
  outOfDate: '古い予報です',
  states: {
    loading: '予報を取得しています…',
    noLocation: {
      title: '地点が未設定です',
      message: '地点を選ぶと予報が表示されます。今すぐ記録もできます。気圧はあとから追加されます。',
    },
    offline: {
      title: 'オフラインです',
      message: '接続が戻ると予報が表示されます。このまま記録もできます。気圧はあとから追加されます。',
    },
    preparing: {
      title: '予報を準備しています',
      message: '準備ができしだい表示されます。今すぐ記録もできます。気圧はあとから追加されます。',
    },
    failed: {
      title: '予報を取得できませんでした',
      message: '自動で再試行します。このまま記録もできます。気圧はあとから追加されます。',
    },
  },
};
