import type * as en from '../en';
import type { Translation } from '../translation';

export const alerts: Translation<typeof en.alerts> = {
  title: '通知',
  channels: { audible: '気圧の通知', silent: '夜間の直前通知（音なし）' },
  denied: {
    message: '通知がオフになっています。',
    action: 'オンにする',
    hint: '端末の設定を開きます',
    openManually: '端末の設定を開き、このアプリの通知を許可してください。',
  },
  sensitivity: {
    title: '感度',
    low: '低',
    medium: '中',
    high: '高',
    threshold: '6時間で{{threshold}}以上の低下',
  },
  frequency: {
    week_other: '過去{{days}}日間では週に約{{count}}日通知',
    month_other: '過去{{days}}日間では月に約{{count}}日通知',
    total_other: '過去{{days}}日間では合計{{count}}日通知',
    none: '過去{{days}}日間では通知なし',
  },
  custom: {
    title: '自分でしきい値を決める',
    subtitle: '感度の代わりに、低下の大きさを指定します',
    decrease: 'しきい値を下げる',
    increase: 'しきい値を上げる',
  },
  ownLogs: {
    title: '自分の記録に合わせる',
    subtitle: '気圧低下日に不調が多い場合は、毎回通知します',
    status: {
      higher:
        '気圧低下日は不調の割合が高かったため、毎日の自然な低下も含め、6時間で{{threshold}}以上の低下をすべて通知します。',
      lower: '気圧低下日は不調の割合が低かったため、{{fallback}}で通知します。',
      notClearlyDifferent: '気圧低下日にはっきりした差はなかったため、{{fallback}}で通知します。',
      noResult: 'まだ集計の結果が出ていないため、{{fallback}}で通知します。',
    },
    fallback: { sensitivity: '選んだ感度（{{threshold}}）', custom: '自分で決めたしきい値（{{threshold}}）' },
  },
  otherPhone: {
    message: '現在は、ほかの端末で選んだ{{threshold}}で通知しています。',
    action: 'この端末の設定を使う',
  },
  tideFilter: {
    title: '毎日の自然な低下は通知しない',
    subtitle: '気圧は毎日ほぼ同じ時間帯に下がります。それより明らかに大きい低下だけを通知します。',
  },
  times: {
    title: '通知の時刻',
    eveningTime: '前日の夜',
    morningTime: '当日の朝',
    footer: '低下が予想されるときだけ届きます。時刻は端末のタイムゾーンに従います。',
  },
  headsUp: {
    title: '直前通知',
    subtitle: '現在地で気圧が下がり始める前に、もう一度お知らせします',
    leadTime: '何時間前に知らせるか',
    hours_other: '{{count}}時間',
    footer: '{{startTime}}〜{{endTime}}の直前通知は音を鳴らしません。',
  },
  locations: { title: '地点ごとの通知', subtitle: 'オンとオフを切り替えます' },
  card: {
    title: '通知と記録',
    empty: '通知はまだありません。最初の通知のあと、通知があった日の体調と予報の当たり具合がここに表示されます。',
    offline: '接続できるようになると、通知の履歴がここに表示されます。',
    failed: '通知の履歴を読み込めませんでした。',
    alertDays: '通知があった日',
    otherDays: 'その他の日',
    comparisonNote: '通知を使い始めてからの最大90日間です。ほかの地点の通知は含みません。',
    comparisonPending: '記録を始めたあとに通知の対象日を過ぎると、その他の日との比較が表示されます。',
    verificationTitle: '予報の当たり具合',
    hits_other: '的中',
    falseAlarms_other: '空振り',
    missedDrops_other: '見逃し',
    verificationNote:
      '更新後の低下がしきい値に達した通知が「的中」、現在のしきい値に達したのに通知がなかった低下が「見逃し」です。',
    outcome: { hit: '的中', falseAlarm: '空振り', open: '未確定' },
    forecast: { evening: '前夜の通知時の予報', morning: '朝の通知時の予報', headsUp: '直前通知時の予報' },
    updated: '更新後の予報',
    noData: 'データなし',
    removedLocation: '削除した地点',
    showEarlier: '以前の通知を表示',
  },
};
