import type { TextStyle } from 'react-native';

/** PostScript names of the files in `assets/fonts`. */
const FONTS = {
  bold: { latin: 'Sora-Bold', thai: 'Anuphan-Bold' },
  heading: { latin: 'Sora-SemiBold', thai: 'Anuphan-SemiBold' },
  strong: { latin: 'Figtree-SemiBold', thai: 'Anuphan-SemiBold' },
  regular: { latin: 'Figtree-Regular', thai: 'Anuphan-Regular' },
  mono: { latin: 'SplineSansMono-Medium', thai: 'Anuphan-SemiBold' },
};

interface TypeSpec {
  font: keyof typeof FONTS;
  fontSize: number;
  lineHeight: number;
  /** Letter spacing of Latin text, in ems. */
  tracking?: number;
}

const MONO = { font: 'mono', tracking: -0.03 } as const;

/** The advance of one character of an amount, in ems. */
export const MONO_CHARACTER_WIDTH = 0.6 + MONO.tracking;

export const TYPE_SCALE = {
  largeTitle: { font: 'bold', fontSize: 26, lineHeight: 34, tracking: -0.02 },
  title: { font: 'bold', fontSize: 20, lineHeight: 28, tracking: -0.01 },
  heading: { font: 'heading', fontSize: 16, lineHeight: 24 },
  button: { font: 'strong', fontSize: 16, lineHeight: 22 },
  body: { font: 'regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { font: 'strong', fontSize: 15, lineHeight: 22 },
  note: { font: 'regular', fontSize: 14, lineHeight: 20 },
  label: { font: 'strong', fontSize: 14, lineHeight: 20 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { font: 'strong', fontSize: 13, lineHeight: 18 },
  small: { font: 'regular', fontSize: 12, lineHeight: 16 },
  smallStrong: { font: 'strong', fontSize: 12, lineHeight: 16 },
  tab: { font: 'strong', fontSize: 11, lineHeight: 16 },
  amountLarge: { ...MONO, fontSize: 34, lineHeight: 42 },
  amountMedium: { ...MONO, fontSize: 20, lineHeight: 26 },
  amount: { ...MONO, fontSize: 15, lineHeight: 22 },
  amountSmall: { ...MONO, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TypeSpec>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** The Thai block without ฿, which also appears in English text. */
const THAI_CHARACTER = /[\u0e01-\u0e3a\u0e40-\u0e5b]/;
/** In ems. Leaves room for stacked marks such as those of ที่ and ญู. */
const THAI_LINE_HEIGHT = 1.54;

export function getThaiFontFamily(variant: TextVariant): string {
  return FONTS[TYPE_SCALE[variant].font].thai;
}

/** Returns the font for the script of `text`. Anuphan also covers the Latin in mixed text. */
export function getFontStyle(
  variant: TextVariant,
  text: string,
  fontScale: number = 1,
): TextStyle {
  const spec: TypeSpec = TYPE_SCALE[variant];
  const { font, tracking = 0 } = spec;
  const fontSize = spec.fontSize * fontScale;
  return THAI_CHARACTER.test(text)
    ? {
        fontFamily: FONTS[font].thai,
        fontSize,
        lineHeight: Math.round(fontSize * THAI_LINE_HEIGHT),
      }
    : {
        fontFamily: FONTS[font].latin,
        fontSize,
        lineHeight: Math.round(spec.lineHeight * fontScale),
        letterSpacing: fontSize * tracking,
      };
}
