import type * as en from '../en';
import type { Translation } from '../translation';

export const monthlyReview: Translation<typeof en.monthlyReview> = {
  title: '月のふり返り',
  proMessage: '好きな月をカレンダーで見て、前の月と比べられます',
  previousYear: '前の年',
  previousMonth: '前の月',
  nextMonth: '次の月',
  nextYear: '次の年',
  headline_other: '記録した{{count}}日のうち、不調は{{unwellCount}}日でした。',
  empty: 'この月の記録はありません。',
  calendar: {
    face: 'その日いちばんつらい記録',
    period: '生理',
    noLog: '記録なし',
    undetermined_other: '気圧データのない日が{{count}}日あり、その日の気圧低下は表示できません。',
  },
  totals: {
    title: '前の月との比較',
    periodDays: '生理の日',
    previous: '前の月は{{dayCount}}日',
    partial: '今月はまだ途中です（{{dayCount}}日中{{elapsedCount}}日目）。',
    actualDates: 'ここでは、不調の日を実際の日付で数えています。',
  },
  symptoms: '多かった症状',
  tags: '多かったタグ',
  health: {
    title: 'ヘルスケアデータ',
    hint: '睡眠・心拍・頭痛の記録を月のふり返り（Pro）に表示します。保存も送信もしません。',
    cardTitle: '睡眠と心拍',
    off: 'ヘルスケアデータはオフです',
    offMessage: 'オンにすると、不調の日とその他の日の睡眠や心拍を比べられます。',
    noAccessMessage:
      'この月のデータを読み取れませんでした。ヘルスケアアプリで気圧ログのアクセス許可を確認してください。',
    turnOn: 'ヘルスケアデータをオンにする',
    denied: 'アクセスが許可されませんでした。ヘルスケアアプリの設定から許可できます。',
    unavailable: 'この端末ではヘルスケアデータを利用できません。',
    failed: 'ヘルスケアデータを読み取れませんでした。',
    unwellDays: '不調の日',
    sleep: '睡眠時間',
    heartRateVariability: '心拍変動（{{method}}）',
    restingHeartRate: '安静時心拍数',
    duration: '{{hours}}時間{{minutes}}分',
    milliseconds: '{{value}}ミリ秒',
    beatsPerMinute: '{{value}}拍/分',
    noValue: 'データなし',
    average_other: '{{count}}日間の平均',
    note: 'ヘルスケアデータはこの端末で読み取るだけで、保存も送信もしません。',
    headacheTitle: '頭痛と気圧',
    headacheOn: '{{dayCount}}日中{{headacheCount}}日に頭痛',
    noDays: 'この月はありません',
    headacheSources:
      '頭痛は、ヘルスケアアプリとこのアプリの記録から数えています。1か月だけでは、関係があるかどうかはわかりません。',
    headacheLogsOnly:
      'ヘルスケアアプリに頭痛の項目がないため、このアプリの記録から数えています。1か月だけでは、関係があるかどうかはわかりません。',
  },
};
