import type * as en from '../en';
import type { Translation } from '../translation';

export const diary: Translation<typeof en.diary> = {
  title: '記録',
  empty: 'まだ記録がありません。\n「今日」で顔をタップ。',
  noRecentLogs: '過去{{dayCount}}日間の記録はありません',
  addPastLog: '過去の記録を追加',
  importLogs: 'ほかのアプリから取り込む',
  olderKept: '以前の記録も残っています',
  olderKeptMessage: 'ここには過去{{dayCount}}日分を表示します。それより前の記録もレポートには反映されます。',
  dropDay: '気圧低下日',
  noPressure: '気圧データなし',
  barometer: '気圧計 {{pressure}}',
  addedLater: 'あとから追加',
  imported: '取り込み',
  pending: '同期待ち',
  rejected: 'この端末にのみ保存',
  warningSign: '危険なサイン',
  editHint: 'この記録を編集します',
  deleted: '記録を削除しました',
  restoreFailed: '記録を元に戻せませんでした。端末の空き容量を確認してください。',
  context: {
    before: '前の6時間：{{change}}',
    after: '後の6時間：{{change}}',
    down: '{{amount}}低下',
    up: '{{amount}}上昇',
    steady: '変化なし',
  },
};
