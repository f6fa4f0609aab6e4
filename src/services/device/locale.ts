import { findBestLanguageTag, getCurrencies } from 'react-native-localize';
import { isCurrencyCode } from '../../domain/currency';
import { LANGUAGES } from '../../domain/language';
import type { Locale } from '../system';

export const locale: Locale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  getCurrency: () => getCurrencies().find(isCurrencyCode) ?? 'THB',
};
