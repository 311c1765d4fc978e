import { EMAIL_CODE_DIGIT_COUNT, EMAIL_CODE_LIFETIME_MINUTES } from '@pressure-log/core/accounts';
import type { Language } from '@pressure-log/core/settings';

const en = {
  title: 'Delete your Pressure Log account',
  consequences:
    'This permanently deletes your logs, locations, settings, alert history and email address from our server. Phones that use the account erase their copy the next time they connect. It cannot be undone.',
  subscription:
    'If you subscribe to Pro, billing continues until you cancel the subscription in the App Store or Google Play.',
  anonymous:
    'Never linked an email? In the app, open Settings, then Account and sync, then Delete account. An account without an email is also deleted after two years without use.',
  emailLabel: 'Email address',
  sendCode: 'Send code',
  codeSent: `We sent a code to this address. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  codeLabel: `${EMAIL_CODE_DIGIT_COUNT}-digit code`,
  deleteAccount: 'Delete account',
  restart: 'Start again',
  deleted: 'Your account and its data have been deleted.',
  notFound: 'No account uses this email address, so there was nothing to delete.',
  otherLanguage: '日本語',
  errors: {
    email_invalid: 'Enter an email address, such as name@example.com.',
    email_unavailable: 'We could not send the email. Check the address, or try again later.',
    email_limit_exceeded: 'Too many tries for this address. Try again in an hour.',
    code_incorrect: 'That code is not right. Check the latest email and try again.',
    code_expired: 'That code no longer works. Start again to get a new one.',
  },
};

export type DeletionPageTexts = typeof en;

export const DELETION_PAGE_TEXTS: Record<Language, DeletionPageTexts> = {
  en,
  ja: {
    title: '気圧ログのアカウントを削除',
    consequences:
      '記録、地点、設定、通知の履歴、メールアドレスをサーバーから完全に削除します。このアカウントを使っている端末のデータも、次に接続したときに消去されます。元に戻すことはできません。',
    subscription: 'Proをご利用の場合、App StoreまたはGoogle Playで解約するまで請求は続きます。',
    anonymous:
      'メールアドレスを登録していない場合は、アプリの「設定」→「アカウントと同期」→「アカウントを削除」から削除できます。メールアドレスのないアカウントは、2年間使われないと自動的に削除されます。',
    emailLabel: 'メールアドレス',
    sendCode: 'コードを送信',
    codeSent: `このアドレスにコードを送信しました。${EMAIL_CODE_LIFETIME_MINUTES}分間有効です。`,
    codeLabel: `${EMAIL_CODE_DIGIT_COUNT}桁のコード`,
    deleteAccount: 'アカウントを削除',
    restart: '最初からやり直す',
    deleted: 'アカウントとそのデータを削除しました。',
    notFound: 'このメールアドレスのアカウントはないため、削除するものはありませんでした。',
    otherLanguage: 'English',
    errors: {
      email_invalid: 'name@example.com のような形式で入力してください。',
      email_unavailable: 'メールを送信できませんでした。アドレスを確認するか、しばらくしてからお試しください。',
      email_limit_exceeded: 'このアドレスでの試行回数が上限に達しました。1時間後にお試しください。',
      code_incorrect: 'コードが違います。最新のメールを確認してください。',
      code_expired: 'このコードは使えなくなりました。最初からやり直してください。',
    },
  },
};
