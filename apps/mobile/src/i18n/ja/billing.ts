import type * as en from '../en';
import type { Translation } from '../translation';
import { legal } from './legal';

export const billing: Translation<typeof en.billing> = {
  title: '気圧ログ Pro',
  activeTitle: 'Proをご利用中です',
  stores: { 'app-store': 'App Store', 'google-play': 'Google Play' },
  status: {
    free: '長期の予報、月のふり返り、書き出し',
    activeUntil: '有効です。現在の期間は{{date}}までです。',
    awaitingRenewal: '有効です。更新を確認するにはインターネットに接続してください。',
  },
  features: {
    forecast: '{{forecastDays}}日予報と過去{{graphHistoryDays}}日のグラフ',
    diary: 'すべての記録と、その前後の気圧',
    review: '月のふり返りと、より詳しい集計',
    alerts: '通知のしきい値を調整、最大{{locationCount}}地点',
    exports: '好きな期間をPDF・CSVで書き出し',
    widget: 'ウィジェットの24時間グラフ',
  },
  introduction: '記録、通知、集計、安全に関わる機能はずっと無料です。Proでは次の機能が加わります。',
  choosePlan: 'プランを選ぶ',
  plans: {
    yearly: { title: '年額プラン {{price}}', price: '年額{{price}}' },
    weekly: { title: '週額プラン {{price}}', price: '週額{{price}}' },
  },
  trial: {
    day_other: '{{count}}日間無料',
    week_other: '{{count}}週間無料',
    month_other: '{{count}}か月無料',
    year_other: '{{count}}年間無料',
  },
  trialThenPrice: '{{trial}}、その後は{{price}}',
  renewal: {
    trial:
      '無料体験が終わると、{{price}}で自動更新されます。請求を止めるには、体験または期間が終わる24時間前までに{{store}}で解約してください。',
    paid: '本日お支払いが発生し、その後は{{price}}で自動更新されます。更新を止めるには、期間が終わる24時間前までに{{store}}で解約してください。',
  },
  startTrial: '無料体験を始める',
  subscribe: '購入する',
  restore: '購入を復元',
  loadingPlans: '価格を読み込んでいます…',
  offline: { title: 'オフラインです', message: '価格の表示や購入の復元には、インターネット接続が必要です。' },
  plansFailed: {
    title: '価格を読み込めませんでした',
    message: 'この端末でストアにサインインしているか確認してください。',
  },
  outcomes: {
    pending: '購入は承認またはお支払い待ちです。完了すると自動でProが有効になります。',
    cancelled: '購入をキャンセルしました。料金は発生していません。',
    suspended: 'サブスクリプションが一時停止中か、前回のお支払いが完了していません。ストアで再開するとProに戻ります。',
    unconfirmed:
      '購入は完了しましたが、Proはまだ有効になっていません。再購入は不要です。「購入を復元」をタップしてください。次回の起動時にも自動で再試行します。',
    nothingToRestore: '有効なサブスクリプションが見つかりません。購入時と同じストアのアカウントか確認してください。',
    serverUnavailable: '現在Proを購入できません。料金は発生していません。しばらくしてからお試しください。',
    purchaseFailed: '購入できませんでした。ストアのお支払い方法を確認して、もう一度お試しください。',
    restoreFailed: '購入を復元できませんでした。接続を確認して、もう一度お試しください。',
  },
  manage: {
    title: 'サブスクリプションを管理',
    subtitle: 'プランの変更や解約は{{store}}で行えます',
    footer: 'Proが終了しても、記録と地点はすべて残ります。',
    failed: 'ページを開けませんでした。{{store}}のサブスクリプション（定期購入）を開いてください。',
  },
  legal,
};
