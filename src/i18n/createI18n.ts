import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './locales/en';
import { th } from './locales/th';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/**
 * Returns an instance that is ready at once. Hermes has no `Intl.PluralRules`,
 * so there i18next selects `_one` for a count of 1 in Thai too.
 */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, th },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
