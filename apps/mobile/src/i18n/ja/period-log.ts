import type * as en from '../en';
import type { Translation } from '../translation';

export const periodLog: Translation<typeof en.periodLog> = {
  title: '生理の記録',
  privacy: '日付はこの端末にだけ保存されます。サーバーやクラウドのバックアップに送られることはありません。',
  empty: '生理の記録はまだありません',
  emptyMessage: '始まった日を記録しましょう。終了日はあとから追加できます。',
  add: '生理を記録',
  edit: '生理の記録を編集',
  addEndDate: '終了日を追加',
  startDate: '開始日',
  endDate: '終了日',
  status: '終わりましたか？',
  ongoing: '継続中',
  ended: '終了',
  noEndDate: '終了日なし',
  dayCount_other: '{{count}}日間',
  deleted: '生理の記録を削除しました',
  errors: {
    startInFuture: '開始日に未来の日付は選べません。',
    endInFuture: '終了日に未来の日付は選べません。',
    endBeforeStart: '終了日は開始日以降にしてください。',
    overlap: '記録済みの生理と日付が重なっています。',
  },
};
