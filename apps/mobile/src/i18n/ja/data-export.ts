import type * as en from '../en';
import type { Translation } from '../translation';

export const dataExport: Translation<typeof en.dataExport> = {
  title: '書き出し',
  period: '期間',
  presets: { month: '30日', quarter: '90日', year: '1年', all: 'すべて' },
  startDate: '開始日',
  endDate: '終了日',
  periodErrors: {
    tooEarly: '1970年以降の日付を選んでください。',
    inFuture: '今日までの日付を選んでください。',
    reversed: '終了日までの日付を選んでください。',
  },
  format: '形式',
  formats: {
    pdf: {
      description: '受診用。概要、集計、気圧のグラフ、記録の一覧',
      privacy: 'サーバーで作成しますが、保存はしません。メモも含まれます。',
    },
    csv: {
      description: 'Excelなどの表計算アプリ用。記録1件につき1行',
      privacy: 'この端末で作成するので、オフラインでも使えます。メモとおおよその位置も含まれます。',
    },
  },
  entryCount_other: 'この期間の記録は{{count, number}}件です',
  noEntries: 'この期間の記録はありません',
  preparing: 'ファイルを作成しています…',
  actions: { openFile: '開く', shareFile: '共有' },
  offline: 'PDFの作成には接続が必要です。CSVはオフラインでも書き出せます。',
  consent: {
    title: 'PDFを作るために記録を送信しますか？',
    message:
      '記録はこの端末にだけ保存されています。PDFを作るため、この期間の記録を一度だけサーバーに送ります。記録もPDFもサーバーには保存されません。',
    confirmLabel: '送信してPDFを作成',
  },
  failures: {
    tooLarge: '1つのPDFには収まりません。期間を短くするか、CSVで書き出してください。',
    proRequired: 'Proの有効期間が終了しています。PDFを作成するには、「設定」から更新してください。',
    pdfFailed: 'PDFを作成できませんでした。接続を確認してもう一度試すか、CSVで書き出してください。',
    openFile: 'この端末ではファイルを開けませんでした。「共有」から保存するか、ほかのアプリに送ってください。',
    shareFile: 'ファイルを共有できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  },
};
