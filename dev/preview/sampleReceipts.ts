import type { Language } from '../../src/domain/language';

export const SAMPLE_RECEIPT_URIS: Record<Language, string> = {
  en: '/receipts/english.jpg',
  th: '/receipts/thai.jpg',
};
