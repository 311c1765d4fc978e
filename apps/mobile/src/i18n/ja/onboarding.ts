import type * as en from '../en';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof en.onboarding> = {
  tagline: '天気で体調がゆらぐあなたに。',
  features: {
    alerts: '気圧が下がる前にお知らせ',
    logging: '体調をワンタップで記録',
    counts: '気圧が下がる日に不調が多いかを確認',
  },
  consentTitle: '記録をサーバーに保存する',
  consentMessage:
    '記録は健康に関する情報です。オンにすると、バックアップと同期のための保存に同意したことになります。オフならこの端末だけに残ります。「設定」でいつでも変更できます。',
  locationReason: '次に、予報のため位置情報の許可をお願いします。送信されるのはおおよその地域だけです。',
  continue: '続ける',
  routes: { Import: '記録を取り込む', Account: 'データ引き継ぎ' },
};
