import type * as en from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {
  title: '設定',
  alertsSection: '気圧の通知',
  unit: '気圧の単位',
  loggingSection: '記録に追加する項目',
  loggingFooter: '気圧計の測定値、ヘルスケアデータ、生理の日付がサーバーに送られることはありません。',
  tags: 'タグ',
  tagsHint: 'ストレス、食事、カフェイン、生活への支障など',
  barometer: '端末の気圧計',
  barometerHint: '記録するときに1回だけ測ります',
  barometerUnavailable: '測定できませんでした。この端末に気圧計がないか、モーションへのアクセスがオフになっています。',
  periodLogHint: '開始日と終了日だけを記録します',
  periodDates: '生理の日付',
  dataSection: 'データ',
  aboutTitle: 'このアプリについて',
  aboutHint: '医療上の注意、プライバシー、データの出典',
  medicalNoticeTitle: '医療上の注意',
  privacyTitle: 'プライバシー',
  privacy: {
    logs: {
      title: '記録は端末に保存されます',
      message:
        'サーバーにコピーを保存するのは、同意いただいた場合だけです。同意を取り消すとコピーは削除されます。PDFはサーバーで作成しますが、保存はしません。',
    },
    deviceOnly: {
      title: '送信しないデータ',
      message:
        '気圧計の測定値と生理の日付は、ご自身でバックアップファイルに含めない限り、この端末の外に出ません。ヘルスケアデータは表示するときに読み取るだけで、保存しません。',
    },
    location: {
      title: '正確な位置は受け取りません',
      message:
        '位置は約25km単位に丸めてから送信します。通知を届けるため、丸めた地点、通知の設定、言語、時刻の表示形式、タイムゾーンをサーバーに保存します。',
    },
    advertising: {
      title: '広告も追跡もありません',
      message: '名前やメールアドレスは不要です。メールアドレスを登録した場合も、サインインにだけ使います。',
    },
    deletion: {
      title: 'いつでも削除できます',
      message: '記録もアカウントも、「設定」からいつでも削除できます。',
    },
  },
  creditsTitle: 'データの出典',
  credits: {
    noaa: {
      title: 'NOAA（米国海洋大気庁）',
      message:
        '気圧はNOAAの全球予報モデル（GFS）をもとに算出しています。NOAAの元データそのものではなく、NOAAが本アプリを推奨するものでもありません。',
    },
    ecmwf: {
      title: 'ECMWF（欧州中期予報センター）',
      message:
        'This service is based on data and products of the European Centre for Medium-Range Weather Forecasts (ECMWF). 出典：www.ecmwf.int。CC BY 4.0で公開されたデータを、1時間ごとに補間し、丸めて使用しています。ECMWFは、データの誤りや欠落、提供状況、利用によって生じた損失や損害について、一切の責任を負いません。',
    },
    geoNames: { title: 'GeoNames', message: '地名は、CC BY 4.0で公開されているGeoNamesから抜粋しています。' },
    licence: { title: 'クリエイティブ・コモンズ 表示 4.0', message: 'creativecommons.org/licenses/by/4.0' },
  },
  linkFailed: 'リンクを開けませんでした：{{url}}',
};
