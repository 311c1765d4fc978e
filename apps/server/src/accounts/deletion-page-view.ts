import type { Language } from '@pressure-log/core/settings';
import escapeHtml from 'lodash/escape.js';
import { DELETION_PAGE_TEXTS, type DeletionPageTexts } from './deletion-page-texts';

export interface DeletionPageState {
  step: 'email' | 'code' | 'deleted' | 'notFound';
  email: string;
  errorCode?: keyof DeletionPageTexts['errors'];
}

const STYLES = `
  :root { color-scheme: light dark; --background: #F1F3F1; --surface: #FDFDFC; --text: #17201D; --accent: #0A6657; --danger: #A82A24 }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0B0F0E; --surface: #171D1B; --text: #DCE3E0; --accent: #72C7B1; --danger: #EF9890 }
  }
  body { max-width: 32rem; margin: auto; padding: 1rem; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { font-size: 1.75rem; line-height: 1.25 }
  form { display: grid; gap: .75rem; margin: 1.5rem 0; padding: 1rem; border-radius: 18px; background: var(--surface) }
  form p { margin: 0 }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: .5rem .75rem; border: 1px solid #7C8783; border-radius: 12px; background: none; color: inherit; font: inherit }
  button { border: 0; background: var(--accent); color: var(--surface); cursor: pointer }
  button.destructive { background: var(--danger) }
  label, button { font-weight: 600 }
  a { display: inline-block; padding: .75rem 0; color: var(--accent) }
  [role=alert] { color: var(--danger) }
`;

function renderStep({ step, email, errorCode }: DeletionPageState, language: Language): string {
  const texts = DELETION_PAGE_TEXTS[language];
  const error = errorCode === undefined ? '' : `<p role="alert">${texts.errors[errorCode]}</p>`;
  const introduction = `<p>${texts.consequences}</p><p>${texts.subscription}</p>`;
  switch (step) {
    case 'email':
      return `${introduction}
        <form method="post">
          <label for="email">${texts.emailLabel}</label>
          <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
          ${error}
          <button>${texts.sendCode}</button>
        </form>
        <p>${texts.anonymous}</p>
        <a href="?language=${language === 'en' ? 'ja' : 'en'}">${texts.otherLanguage}</a>`;
    case 'code':
      return `${introduction}
        <form method="post">
          <p><strong>${escapeHtml(email)}</strong><br>${texts.codeSent}</p>
          <input name="email" type="hidden" value="${escapeHtml(email)}">
          <label for="code">${texts.codeLabel}</label>
          <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
          ${error}
          <button class="destructive">${texts.deleteAccount}</button>
        </form>
        <a href="?language=${language}">${texts.restart}</a>`;
    case 'deleted':
      return `<p role="status"><strong>${texts.deleted}</strong></p><p>${texts.subscription}</p>`;
    case 'notFound':
      return `<p role="status"><strong>${texts.notFound}</strong></p><p>${texts.anonymous}</p>`;
  }
}

export function renderDeletionPage(state: DeletionPageState, language: Language): string {
  const { title } = DELETION_PAGE_TEXTS[language];
  return `<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLES}</style>
      <main><h1>${title}</h1>${renderStep(state, language)}</main>
    </html>`;
}
