import type * as en from '../en';
import type { Translation } from '../translation';

export const common: Translation<typeof en.common> = {
  appName: '気圧ログ',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  loading: '読み込み中…',
  retry: 'もう一度試す',
  save: '保存',
  undo: '取り消す',
  today: '今日',
  yesterday: '昨日',
  pro: 'Pro',
  currentLocation: '現在地',
  dateRange: '{{start}}〜{{end}}',
  listSeparator: '、',
  saveFailed: '変更を保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  screenError: { title: 'この画面を表示できませんでした', message: '保存済みの記録に影響はありません。' },
  storageError: {
    title: '記録を開けませんでした',
    message:
      '記録は変更も削除もされていません。もう一度お試しください。続く場合は、端末を再起動し、アプリを更新してください。',
  },
};
