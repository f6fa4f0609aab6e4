import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';

/** Returns the interface language, which follows the language in the store. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'th' ? 'th' : 'en';
}
