import type { Language } from '../../src/domain/language';

export const THEMES = ['light', 'dark'] as const;
export const SIZES = ['390', '320'] as const;

export const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
};

export interface Variant {
  language: Language;
  theme: (typeof THEMES)[number];
  size: (typeof SIZES)[number];
}

export interface Screenshot extends Variant {
  name: string;
  path: string;
}

export function formatVariant({ language, theme, size }: Variant): string {
  return `${language}-${theme}-${size}`;
}
