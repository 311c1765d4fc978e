// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@pressure-log/core/settings';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as ja from './ja';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first supported language among BCP 47 tags, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.flatMap((tag) => LANGUAGES.filter((language) => tag.split('-')[0] === language))[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja satisfies Translation<typeof en> } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
