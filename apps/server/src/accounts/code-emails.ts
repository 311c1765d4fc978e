import { EMAIL_CODE_LIFETIME_MINUTES } from '@pressure-log/core/accounts';
import type { Language } from '@pressure-log/core/settings';
import type { Email } from './mailer';

export type CodePurpose = 'link' | 'delete';

type EmailTexts = Record<CodePurpose, { subject: string; instruction: string }> & { notes: [string, string] };

const EMAIL_TEXTS: Record<Language, EmailTexts> = {
  en: {
    link: {
      subject: 'Your Pressure Log sign-in code',
      instruction: 'Enter this code in Pressure Log to link your email or sign in:',
    },
    delete: {
      subject: 'Your code to delete your Pressure Log account',
      instruction: 'Enter this code on the deletion page to permanently delete your Pressure Log account and its logs:',
    },
    notes: [
      `The code works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ],
  },
  ja: {
    link: {
      subject: '気圧ログのサインインコード',
      instruction: 'メールアドレスの登録またはサインインのために、アプリで次のコードを入力してください。',
    },
    delete: {
      subject: '気圧ログのアカウント削除コード',
      instruction: '気圧ログのアカウントと記録を完全に削除するには、削除ページで次のコードを入力してください。',
    },
    notes: [
      `コードは${EMAIL_CODE_LIFETIME_MINUTES}分間有効です。ほかの人には教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ],
  },
};

export function composeCodeEmail(purpose: CodePurpose, language: Language, code: string): Omit<Email, 'to'> {
  const texts = EMAIL_TEXTS[language];
  const { subject, instruction } = texts[purpose];
  return { subject, text: `${instruction}\n\n${code}\n\n${texts.notes.join('\n')}\n` };
}
