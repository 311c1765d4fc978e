import type * as en from '../en';
import type { Translation } from '../translation';

export const backup: Translation<typeof en.backup> = {
  title: 'バックアップと復元',
  create: {
    title: 'バックアップ',
    contents_other: '{{count, number}}件の記録と、地点、設定を1つのファイルに保存します。',
    privacy: 'ファイルにパスワードはかかりません。ほかの人に見られない場所に保管してください。',
    action: 'バックアップを保存',
    failed: 'バックアップを保存できませんでした。空き容量を確認して、もう一度お試しください。',
  },
  deviceOnly: {
    title: '一緒に保存するもの',
    readings: '気圧計の測定値',
    hint: 'この端末にだけ保存されている記録です。ほかの端末へはバックアップでのみ移せます。',
  },
  restore: {
    title: '復元',
    hint: 'バックアップの内容をこの端末に追加します。今ある記録は消えません。',
    choose: 'バックアップを選ぶ',
    question: 'このバックアップを復元しますか？',
    summary_other: '{{date}}に保存された{{count, number}}件の記録です。その後に追加・編集した内容はそのまま残ります。',
    confirm: '復元する',
    done: '復元しました',
    added_other: '{{count, number}}件の記録を追加しました。',
    nothingAdded: '記録はすべて、すでにこの端末にありました。',
    skippedLocations_other: '登録できる上限に達したため、{{count}}地点は追加していません。',
  },
  errors: {
    tooLarge: 'ファイルが上限の{{megabytes}}MBを超えています。データは変更していません。',
    notBackup:
      '気圧ログのバックアップではありません。データは変更していません。CSVファイルには「記録の取り込み」をお使いください。',
    damaged: 'バックアップが壊れているか、途中で切れています。データは変更していません。別のコピーをお試しください。',
    newerVersion:
      '新しいバージョンの気圧ログで作られたバックアップです。データは変更していません。アプリを更新してからお試しください。',
    failed:
      '復元を完了できませんでした。ファイルがダウンロード済みか、空き容量があるかを確認して、もう一度お試しください。',
  },
};
